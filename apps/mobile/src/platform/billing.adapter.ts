import { storeBillingModule } from '../../modules/store-billing';
import type { Billing } from './billing.types';
import { createStoreBilling } from './billing/billing.service';
import { RecordStore } from './records/record.store';
import type { Services } from './services.types';

export function createBilling({
  storage,
  clock,
  networkInfo,
}: Pick<Services, 'storage' | 'clock' | 'networkInfo'>): Billing {
  return createStoreBilling({ store: storeBillingModule, records: new RecordStore(storage), clock, networkInfo });
}
