import { useState } from 'react';
import type { Plan, Product } from '../../../platform/billing.types';
import { useEntitlement } from '../useEntitlement';
import { useStoreRequest, type StoreRequest } from '../useStoreRequest';
import { useProducts, type ProductsState } from './useProducts';

export type PaywallModel = {
  /** A purchase, restore or approval has arrived since the Paywall opened. */
  isComplete: boolean;
  isSubscriber: boolean;
  productsState: ProductsState;
  offeredProducts: Product[];
  selectedProduct: Product | undefined;
  storeRequest: StoreRequest;
  onSelectPlan: (plan: Plan) => void;
  onRetry: () => void;
};

export function usePaywall(): PaywallModel {
  const { status, productId } = useEntitlement();
  const { state: productsState, onRetry } = useProducts();
  const storeRequest = useStoreRequest();
  const [initialProductId] = useState(productId);
  const [selectedPlan, setSelectedPlan] = useState<Plan>('yearly');
  const isSubscriber = status === 'subscribed';
  const products = productsState.status === 'loaded' ? productsState.products : [];
  // Google Play would bill a second subscription beside the first.
  const offeredProducts = products.filter(({ plan }) => !isSubscriber || plan === 'lifetime');

  return {
    isComplete: status === 'lifetime' || (isSubscriber && productId !== initialProductId),
    isSubscriber,
    productsState,
    offeredProducts,
    selectedProduct: offeredProducts.find(({ plan }) => plan === selectedPlan) ?? offeredProducts[0],
    storeRequest,
    onSelectPlan: setSelectedPlan,
    onRetry,
  };
}
