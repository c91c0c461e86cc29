import { Callout, Stack, StateView } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { commonMessages } from '../../../../components/common.messages';
import { STORE_REQUEST_MESSAGES } from '../../access.messages';
import { StoreArtwork } from '../../components/StoreArtwork';
import { paywallMessages as messages } from '../paywall.messages';
import type { PaywallModel } from '../usePaywall';
import { LoadingPlans } from './LoadingPlans';
import { PlanOption } from './PlanOption';

export function PlanPicker({ model }: { model: PaywallModel }): ReactElement {
  const { productsState } = model;
  if (productsState.status === 'loading') return <LoadingPlans />;
  if (productsState.status === 'failed') {
    return (
      <StateView
        {...STORE_REQUEST_MESSAGES[productsState.failure]}
        artwork={<StoreArtwork status={productsState.failure} />}
        action={{ label: commonMessages.tryAgain, onPress: model.onRetry }}
      />
    );
  }
  return (
    <>
      <Stack role="radiogroup" aria-label={messages.plans} gap="x2">
        {model.offeredProducts.map((product) => (
          <PlanOption
            key={product.productId}
            product={product}
            isSelected={product === model.selectedProduct}
            onSelect={() => model.onSelectPlan(product.plan)}
          />
        ))}
      </Stack>
      {model.isSubscriber && <Callout text={messages.subscriberNote} />}
    </>
  );
}
