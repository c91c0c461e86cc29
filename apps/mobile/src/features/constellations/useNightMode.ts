import { useRecord, useRecords } from '../../platform/records/useRecords';
import { NIGHT_MODE_RECORD } from './constellations.repository';

export function useNightMode(): { isOn: boolean; onToggle: () => void } {
  const records = useRecords();
  const isOn = useRecord(NIGHT_MODE_RECORD);
  return { isOn, onToggle: () => records.write(NIGHT_MODE_RECORD, !isOn) };
}
