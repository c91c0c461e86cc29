import { Callout, colors, ListGroup, ListRow, MediaRow, spacing, Text } from '@orbitling/ui';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { PlanetIcon } from 'phosphor-react-native/src/icons/Planet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Mascot } from '../../../components/Mascot';
import { findPlan } from '../../../platform/billing/purchases.rules';
import { useAppNavigation } from '../../../platform/useAppNavigation';
import { STORE } from '../../access/access.constants';
import { accessMessages } from '../../access/access.messages';
import { hasRedundantSubscription } from '../../access/access.rules';
import { PlanArtwork } from '../../access/PlanArtwork';
import { useEntitlement } from '../../access/useEntitlement';
import { useEntitlementSummary } from '../../access/useEntitlementSummary';
import { useExternalLinks } from '../../parent-gate/useExternalLinks';
import { settingsMessages as messages } from '../settings.messages';

const ARTWORK_SIZE = 76;

export function PlanSection({ onRestore }: { onRestore: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { openUrl } = useExternalLinks();
  const entitlement = useEntitlement();
  const { title, detail } = useEntitlementSummary();
  const { status, productId, hasRenewingSubscription } = entitlement;
  const plan = findPlan(productId);
  // A lapsed subscription may be on hold for a failed payment, which the store's page can fix.
  const canManageSubscription = status === 'subscribed' || status === 'lapsed' || hasRenewingSubscription;
  const mascot = <Mascot pose={status === 'trial' ? 'wave' : 'sleep'} size={ARTWORK_SIZE} />;
  const artwork = plan ? <PlanArtwork plan={plan} size={ARTWORK_SIZE} /> : mascot;

  return (
    <>
      <ListGroup>
        <MediaRow accessible leading={artwork} style={styles.summary}>
          <Text variant="title">{title}</Text>
          <Text variant="caption" color="reading">
            {detail}
          </Text>
        </MediaRow>
        {status !== 'lifetime' && (
          <ListRow
            icon={PlanetIcon}
            iconColor="primary"
            title={status === 'subscribed' ? messages.switchToLifetime : messages.seePlans}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {canManageSubscription && (
          <ListRow
            icon={CreditCardIcon}
            iconColor="success"
            title={accessMessages.manageSubscription}
            onPress={() => openUrl(STORE.subscriptionsUrl)}
          />
        )}
        <ListRow icon={ArrowClockwiseIcon} title={accessMessages.restore} onPress={onRestore} />
      </ListGroup>
      {hasRedundantSubscription(entitlement) && <Callout color="primary" text={accessMessages.stillSubscribed} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { padding: spacing.x4, backgroundColor: colors.background.feature },
});
