import { z } from 'zod/v3';
import { createMemoryStorage } from '../../../dev/key-value-storage.fake';
import { RecordStore } from './record.store';

const SCORE = { key: 'profile/mia/score', schema: z.number(), initialValue: 0 };
const TRUNCATED_TEXT = '{"version":1,"da';

let storage;

beforeEach(() => {
  storage = createMemoryStorage();
});

const readAfterRestart = (definition = SCORE) => new RecordStore(storage).read(definition);
const getStoredTexts = () => storage.getKeys().map(storage.getString);

async function getProblemKinds(records) {
  await Promise.resolve();
  return records.state.getState().problems.map(({ kind }) => kind);
}

test('a written value is read after a restart', () => {
  new RecordStore(storage).write(SCORE, 7);

  expect(readAfterRestart()).toBe(7);
});

test('an older version passes through the later migrations in order', () => {
  storage.setString(SCORE.key, '{"version":2,"data":7}');
  const migrations = [(score) => score + 1000, (score) => score * 10, (score) => score + 1];

  expect(readAfterRestart({ ...SCORE, migrations })).toBe(71);
});

test('removing a record removes its copies', () => {
  const records = new RecordStore(storage);
  storage.setString(SCORE.key, TRUNCATED_TEXT);
  records.write(SCORE, 7);

  records.removeWhere((key) => key.startsWith('profile/mia/'));

  expect(storage.getKeys()).toEqual([]);
});

test('a value that fails its schema is reported as unreadable', async () => {
  storage.setString(SCORE.key, '{"version":1,"data":"seven"}');
  const records = new RecordStore(storage);

  records.read(SCORE);

  expect(await getProblemKinds(records)).toEqual(['unreadable']);
});

test('a damaged cache is not reported', async () => {
  storage.setString(SCORE.key, TRUNCATED_TEXT);
  const records = new RecordStore(storage);

  records.read({ ...SCORE, isCache: true });

  expect(await getProblemKinds(records)).toEqual([]);
});

test('a record from a newer version is left untouched by a write', () => {
  storage.setString(SCORE.key, '{"version":2,"data":7}');

  new RecordStore(storage).write(SCORE, 1);

  expect(getStoredTexts()).toEqual(['{"version":2,"data":7}']);
});

describe('a truncated record', () => {
  beforeEach(() => {
    new RecordStore(storage).write(SCORE, 7);
    storage.setString(SCORE.key, TRUNCATED_TEXT);
  });

  test('is read from its copy', () => {
    expect(readAfterRestart()).toBe(7);
  });

  test('is still stored after the next write', () => {
    new RecordStore(storage).write(SCORE, 8);

    expect(getStoredTexts()).toContain(TRUNCATED_TEXT);
  });
});

describe('a write that throws', () => {
  let records;

  beforeEach(() => {
    records = new RecordStore(storage);
    records.write(SCORE, 7);
    jest.spyOn(storage, 'setString').mockImplementationOnce(() => {
      throw new Error('The disk is full');
    });
    records.write(SCORE, 8);
  });

  test('overwrites nothing', () => {
    expect(readAfterRestart()).toBe(7);
  });

  test('is reported', async () => {
    expect(await getProblemKinds(records)).toEqual(['unsaved']);
  });

  test('is saved with the next write of any record', () => {
    records.write({ ...SCORE, key: 'other' }, 1);

    expect(readAfterRestart()).toBe(8);
  });
});
