import { useRecord } from '../../platform/records/useRecords';
import { SETTINGS_RECORD, type Settings } from './settings.repository';

export function usePreferences(): Settings {
  return useRecord(SETTINGS_RECORD);
}
