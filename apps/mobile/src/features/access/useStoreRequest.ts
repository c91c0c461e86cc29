import { useRef, useState } from 'react';
import type { StoreFailure } from '../../platform/billing.types';
import { getStoreFailure } from '../../platform/billing/store-error.rules';
import { useServices } from '../../platform/useServices';
import { useParentGate } from '../parent-gate/useParentGate';

export type StoreRequestStatus =
  'waiting' | 'pending' | 'restored' | 'nothing-owned' | Exclude<StoreFailure, 'cancelled'>;

export type StoreRequest = {
  /** Null while there is nothing to tell the user. A completed purchase shows through the entitlement. */
  status: StoreRequestStatus | null;
  onPurchase: (productId: string) => Promise<void>;
  onRestore: () => Promise<void>;
  /** While `waiting`, this only stops waiting: a purchase that completes later still unlocks the app. */
  onDismiss: () => void;
};

export function useStoreRequest(): StoreRequest {
  const { billing } = useServices();
  const passParentGate = useParentGate();
  const [status, setStatus] = useState<StoreRequestStatus | null>(null);
  const activeRequestRef = useRef<Promise<unknown> | null>(null);

  async function runRequest(sendRequest: () => Promise<StoreRequestStatus | 'purchased' | 'cancelled'>): Promise<void> {
    if (activeRequestRef.current) return;
    const request = sendRequest().catch(getStoreFailure);
    activeRequestRef.current = request;
    setStatus('waiting');
    const result = await request;
    if (activeRequestRef.current !== request) return;
    activeRequestRef.current = null;
    setStatus(result === 'purchased' || result === 'cancelled' ? null : result);
  }

  return {
    status,
    onPurchase: async (productId) => {
      if (await passParentGate({ isAlwaysAsked: true })) await runRequest(() => billing.purchase(productId));
    },
    onRestore: () => runRequest(async () => ((await billing.restore()).length > 0 ? 'restored' : 'nothing-owned')),
    onDismiss: () => {
      activeRequestRef.current = null;
      setStatus(null);
    },
  };
}
