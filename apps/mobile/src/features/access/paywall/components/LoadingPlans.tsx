import { Button, colors, Row, Skeleton, Stack, Text } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { PLANS } from '../../../../platform/billing/billing.constants';
import { useAppNavigation } from '../../../../platform/useAppNavigation';
import { accessMessages } from '../../access.messages';
import { paywallMessages as messages } from '../paywall.messages';
import { PLAN_OPTION_HEIGHT } from './PlanOption';

export function LoadingPlans(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Stack gap="x2">
      {PLANS.map((plan) => (
        <Skeleton key={plan} height={PLAN_OPTION_HEIGHT} />
      ))}
      <Row justify="space-between" isWrapping>
        <Row style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.foreground.primary} />
          <Text color="reading">{messages.loadingPrices}</Text>
        </Row>
        <Button variant="secondary" size="medium" label={accessMessages.cancel} onPress={navigation.goBack} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1 },
});
