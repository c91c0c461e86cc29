import { Button, Screen, Stack, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StateArtwork } from '../../../components/StateArtwork';
import { StoreRequestDialog } from '../StoreRequestDialog';
import { Benefits } from './components/Benefits';
import { PaywallLinks } from './components/PaywallLinks';
import { PlanPicker } from './components/PlanPicker';
import { PurchaseSuccess } from './components/PurchaseSuccess';
import { StatusPill } from './components/StatusPill';
import { paywallMessages as messages, PLAN_MESSAGES } from './paywall.messages';
import { usePaywall } from './usePaywall';

export function Paywall({ onContinue }: { onContinue: () => void }): ReactElement {
  const model = usePaywall();
  const { isCompact, isLandscape } = useLayout();
  const { selectedProduct, storeRequest, productsState } = model;
  if (model.isComplete) return <PurchaseSuccess onContinue={onContinue} />;

  const hasIntroduction = !isCompact && productsState.status !== 'failed';
  return (
    <>
      <Screen
        glow="violet"
        header={<ScreenHeader kind="close" title={messages.header} />}
        footer={
          selectedProduct && (
            <>
              <Text variant="caption" color="reading" align="center" maxFontSizeMultiplier={1.4}>
                {PLAN_MESSAGES[selectedProduct.plan].terms(selectedProduct.displayPrice)}
              </Text>
              <Button
                label={PLAN_MESSAGES[selectedProduct.plan].action}
                onPress={() => storeRequest.onPurchase(selectedProduct.productId)}
              />
            </>
          )
        }
      >
        <Stack gap="x1_5" align="center">
          {hasIntroduction && (
            <>
              {!isLandscape && <StateArtwork name="family" />}
              <Text variant="display" role="heading" align="center">
                {messages.title}
              </Text>
              <Text color="reading" align="center">
                {messages.summary}
              </Text>
            </>
          )}
          <StatusPill />
        </Stack>
        <PlanPicker model={model} />
        <PaywallLinks onRestore={storeRequest.onRestore} />
        <Benefits />
      </Screen>
      <StoreRequestDialog request={storeRequest} />
    </>
  );
}
