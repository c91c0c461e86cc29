import { BILLING_KEY_PREFIX } from '../../platform/billing/billing.constants';
import type { RecordStore } from '../../platform/records/record.store';
import { SETTINGS_RECORD, type Settings } from './settings.repository';

export function updateSettings(records: RecordStore, changes: Partial<Settings>): void {
  records.write(SETTINGS_RECORD, { ...records.read(SETTINGS_RECORD), ...changes });
}

/** Keeps the purchase and the trial clock. */
export function deleteAllData(records: RecordStore): void {
  records.removeWhere((key) => !key.startsWith(BILLING_KEY_PREFIX));
}
