import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../key-value-storage.types';
import { encodeRecord } from './record-codec.rules';
import {
  loadRecord,
  preserveUnreadableText,
  saveWithCopy,
  SUFFIX_SEPARATOR,
  type LoadedRecord,
} from './record-storage';
import type { RecordDefinition, RecordProblem } from './record.types';

type RecordStoreState = {
  /** Increases with every change, so that subscribers read again. */
  revision: number;
  /** Problems that the user has not been told about yet. */
  problems: RecordProblem[];
};

/** All persisted state. A record is loaded on its first read and then served from memory. */
export class RecordStore {
  readonly state = createStore<RecordStoreState>(() => ({ revision: 0, problems: [] }));
  private readonly storage: KeyValueStorage;
  private readonly loadedRecords = new Map<string, LoadedRecord<unknown>>();
  private readonly unsavedTexts = new Map<string, string>();
  private keys: Set<string> | undefined;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  read<Value>(definition: RecordDefinition<Value>): Value {
    return this.getLoadedRecord(definition).value;
  }

  /** Never throws: a value that cannot be saved stays in memory, is reported, and is retried with the next write. */
  write<Value>(definition: RecordDefinition<Value>, value: Value): void {
    const record = this.getLoadedRecord(definition);
    const text = encodeRecord(definition, value);
    record.value = value;
    this.getKeySet().add(definition.key);
    if (definition.isCache) {
      this.saveCache(definition.key, text);
    } else if (record.problemKind !== 'newer') {
      this.unsavedTexts.set(definition.key, text);
      this.saveChanges();
    }
    this.notifySubscribers();
  }

  /** Returns whether everything is saved. */
  saveChanges(): boolean {
    for (const [key, text] of this.unsavedTexts) {
      try {
        this.saveRecord(key, text);
        this.unsavedTexts.delete(key);
      } catch {
        this.reportProblem({ key, kind: 'unsaved' });
        return false;
      }
    }
    return true;
  }

  getKeys(): string[] {
    return [...this.getKeySet()];
  }

  /** Also removes the second copies and preserved unreadable texts of the matching records. */
  removeWhere(isMatch: (key: string) => boolean): void {
    for (const storedKey of this.storage.getKeys()) {
      if (isMatch(toRecordKey(storedKey))) this.storage.removeKey(storedKey);
    }
    for (const key of this.getKeys().filter(isMatch)) {
      this.getKeySet().delete(key);
      this.loadedRecords.delete(key);
      this.unsavedTexts.delete(key);
    }
    this.notifySubscribers();
  }

  dismissProblems(kind: RecordProblem['kind']): void {
    this.state.setState(({ problems }) => ({ problems: problems.filter((problem) => problem.kind !== kind) }));
  }

  private getLoadedRecord<Value>(definition: RecordDefinition<Value>): LoadedRecord<Value> {
    // A key has one definition, so the cached value has that definition's type.
    const cachedRecord = this.loadedRecords.get(definition.key) as LoadedRecord<Value> | undefined;
    if (cachedRecord) return cachedRecord;

    const record = loadRecord(this.storage, definition);
    this.loadedRecords.set(definition.key, record);
    if (record.unreadableText !== undefined)
      this.unsavedTexts.set(definition.key, encodeRecord(definition, record.value));
    const kind = record.problemKind;
    // The first read can happen during a render, where React forbids updating another component.
    if (kind) void Promise.resolve().then(() => this.reportProblem({ key: definition.key, kind }));
    return record;
  }

  private getKeySet(): Set<string> {
    this.keys ??= new Set(this.storage.getKeys().map(toRecordKey));
    return this.keys;
  }

  private saveRecord(key: string, text: string): void {
    const record = this.loadedRecords.get(key);
    if (record?.unreadableText !== undefined) {
      preserveUnreadableText(this.storage, key, record.unreadableText);
      record.unreadableText = undefined;
    }
    saveWithCopy(this.storage, key, text);
  }

  private saveCache(key: string, text: string): void {
    try {
      this.storage.setString(key, text);
    } catch {
      // The value is served from memory, and fetched again after a restart.
    }
  }

  private reportProblem(problem: RecordProblem): void {
    this.state.setState(({ problems }) => ({ problems: [...problems, problem] }));
  }

  private notifySubscribers(): void {
    this.state.setState(({ revision }) => ({ revision: revision + 1 }));
  }
}

function toRecordKey(storedKey: string): string {
  const separatorIndex = storedKey.indexOf(SUFFIX_SEPARATOR);
  return separatorIndex === -1 ? storedKey : storedKey.slice(0, separatorIndex);
}
