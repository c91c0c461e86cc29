import { useEffect, useState } from 'react';
import type { Product, StoreFailure } from '../../../platform/billing.types';
import { getStoreFailure } from '../../../platform/billing/store-error.rules';
import { useServices } from '../../../platform/useServices';

export type ProductsState =
  | { status: 'loading' }
  | { status: 'loaded'; products: Product[] }
  | { status: 'failed'; failure: Exclude<StoreFailure, 'cancelled'> };

function toFailedState(error: unknown): ProductsState {
  const failure = getStoreFailure(error);
  return { status: 'failed', failure: failure === 'cancelled' ? 'failed' : failure };
}

export function useProducts(): { state: ProductsState; onRetry: () => void } {
  const { billing } = useServices();
  const [state, setState] = useState<ProductsState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') return;
    billing.getProducts().then(
      (products) => setState({ status: 'loaded', products }),
      (error) => setState(toFailedState(error)),
    );
  }, [billing, state.status]);

  return { state, onRetry: () => setState({ status: 'loading' }) };
}
