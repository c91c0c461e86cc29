import type { KeyValueStorage } from '../key-value-storage.types';
import { decodeRecord } from './record-codec.rules';
import type { RecordDefinition, RecordProblem } from './record.types';

export const SUFFIX_SEPARATOR = '#';

export type LoadedRecord<Value> = {
  value: Value;
  problemKind?: RecordProblem['kind'];
  /** Stored text that failed to decode. It is moved aside before the key is written again. */
  unreadableText?: string;
};

function getCopyKey(key: string): string {
  return `${key}${SUFFIX_SEPARATOR}copy`;
}

export function loadRecord<Value>(storage: KeyValueStorage, definition: RecordDefinition<Value>): LoadedRecord<Value> {
  const { key, initialValue, isCache } = definition;
  const text = storage.getString(key) ?? storage.getString(getCopyKey(key));
  if (text === undefined) return { value: initialValue };

  const result = decodeRecord(definition, text);
  if (result.status === 'valid') return { value: result.value };
  if (isCache) return { value: initialValue };
  if (result.status === 'newer') return { value: initialValue, problemKind: 'newer' };

  const copy = decodeRecord(definition, storage.getString(getCopyKey(key)) ?? '');
  if (copy.status === 'valid') return { value: copy.value, problemKind: 'restored', unreadableText: text };
  return { value: initialValue, problemKind: 'unreadable', unreadableText: text };
}

export function preserveUnreadableText(storage: KeyValueStorage, key: string, text: string): void {
  const prefix = `${key}${SUFFIX_SEPARATOR}unreadable-`;
  const preservedCount = storage.getKeys().filter((storedKey) => storedKey.startsWith(prefix)).length;
  storage.setString(`${prefix}${preservedCount + 1}`, text);
}

export function saveWithCopy(storage: KeyValueStorage, key: string, text: string): void {
  storage.setString(key, text);
  storage.setString(getCopyKey(key), text);
}
