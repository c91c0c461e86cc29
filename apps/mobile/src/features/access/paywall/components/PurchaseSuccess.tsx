import { Button, Callout, Screen, StateView, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Mascot } from '../../../../components/Mascot';
import { useExternalLinks } from '../../../parent-gate/useExternalLinks';
import { STORE } from '../../access.constants';
import { accessMessages } from '../../access.messages';
import { hasRedundantSubscription } from '../../access.rules';
import { useEntitlement } from '../../useEntitlement';
import { paywallMessages as messages } from '../paywall.messages';

export function PurchaseSuccess({ onContinue }: { onContinue: () => void }): ReactElement {
  const entitlement = useEntitlement();
  const { openUrl } = useExternalLinks();
  const { isCompact } = useLayout();
  return (
    <Screen glow="violet" hasConfetti footer={<Button label={messages.continue} onPress={onContinue} />}>
      <StateView
        artwork={<Mascot pose="cheer" size={isCompact ? 160 : 240} />}
        title={messages.successTitle}
        description={messages.successText}
      />
      {hasRedundantSubscription(entitlement) && (
        <>
          <Callout color="primary" text={accessMessages.stillSubscribed} />
          <Button
            variant="secondary"
            label={accessMessages.manageSubscription}
            onPress={() => openUrl(STORE.subscriptionsUrl)}
          />
        </>
      )}
    </Screen>
  );
}
