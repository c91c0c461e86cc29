import type { RecordDefinition } from '../records/record.types';
import { BILLING_KEY_PREFIX } from './billing.constants';
import { entitlementCacheSchema, type EntitlementCache } from './entitlement.schema';

/** Null until the first launch. */
export const ENTITLEMENT_RECORD: RecordDefinition<EntitlementCache | null> = {
  key: `${BILLING_KEY_PREFIX}entitlement`,
  schema: entitlementCacheSchema.nullable(),
  initialValue: null,
};
