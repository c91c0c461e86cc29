import type { StoreErrorCode } from '../../../modules/store-billing/store-billing.types';
import type { StoreFailure } from '../billing.types';

const FAILURES_BY_CODE: Record<StoreErrorCode, StoreFailure> = {
  ERR_STORE_CANCELLED: 'cancelled',
  ERR_STORE_UNREACHABLE: 'unreachable',
  ERR_STORE_NOT_ALLOWED: 'not-allowed',
  ERR_STORE_PRODUCT_UNAVAILABLE: 'product-unavailable',
  ERR_STORE_UNVERIFIED: 'unverified',
  ERR_STORE_FAILED: 'failed',
};

export function createStoreError(code: StoreErrorCode, message: string): Error {
  return Object.assign(new Error(message), { code });
}

export function getStoreFailure(error: unknown): StoreFailure {
  const errorCode = error instanceof Error && 'code' in error ? error.code : undefined;
  return Object.entries(FAILURES_BY_CODE).find(([code]) => code === errorCode)?.[1] ?? 'failed';
}
