import { Button, Screen, Text, useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Columns } from '../../../components/Columns';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { StoreRequestDialog } from '../StoreRequestDialog';
import { Benefits } from './components/Benefits';
import { PaywallHeading } from './components/PaywallHeading';
import { PaywallLinks } from './components/PaywallLinks';
import { PlanPicker } from './components/PlanPicker';
import { PurchaseSuccess } from './components/PurchaseSuccess';
import { paywallMessages as messages, PLAN_MESSAGES } from './paywall.messages';
import { usePaywall } from './usePaywall';

export function Paywall({ onContinue }: { onContinue: () => void }): ReactElement {
  const model = usePaywall();
  const { isLandscape, isLargeText } = useLayout();
  const { selectedProduct, storeRequest, productsState } = model;
  if (model.isComplete) return <PurchaseSuccess onContinue={onContinue} />;

  // Large terms would cover the plans as a footer, so they then follow the plans.
  const checkout = selectedProduct && (
    <>
      <Text variant="caption" color="reading" align="center">
        {PLAN_MESSAGES[selectedProduct.plan].terms(selectedProduct.displayPrice)}
      </Text>
      <Button
        label={PLAN_MESSAGES[selectedProduct.plan].action}
        onPress={() => storeRequest.onPurchase(selectedProduct.productId)}
      />
    </>
  );

  return (
    <>
      <Screen
        width={isLandscape ? 'page' : 'column'}
        glow="violet"
        header={<ScreenHeader kind="close" title={messages.header} />}
        footer={!isLargeText && checkout}
      >
        <Columns isLandscapeOnly leading={<PaywallHeading hasStoreError={productsState.status === 'failed'} />}>
          <PlanPicker model={model} />
          {isLargeText && checkout}
          <PaywallLinks onRestore={storeRequest.onRestore} />
          <Benefits />
        </Columns>
      </Screen>
      <StoreRequestDialog request={storeRequest} />
    </>
  );
}
