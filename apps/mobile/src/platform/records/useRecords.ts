import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRequiredContext } from '../useRequiredContext';
import type { RecordStore } from './record.store';
import type { RecordDefinition } from './record.types';

export const RecordsContext = createContext<RecordStore | null>(null);

export function useRecords(): RecordStore {
  return useRequiredContext(RecordsContext, 'RecordsContext');
}

/** The record's value. The component renders again when it is written. */
export function useRecord<Value>(definition: RecordDefinition<Value>): Value {
  const records = useRecords();
  return useStore(records.state, () => records.read(definition));
}

/** A value derived from records. The component renders again when it changes by shallow comparison. */
export function useRecordSelector<Value>(selectValue: (records: RecordStore) => Value): Value {
  const records = useRecords();
  return useStore(
    records.state,
    useShallow(() => selectValue(records)),
  );
}
