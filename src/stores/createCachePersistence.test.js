import { createMemoryStorage } from '../../tests/support/createMemoryStorage';
import { createAccountStorage } from './accountStorage';
import {
  createCachePersistence,
  MAX_RECORD_LENGTH,
  MAX_TOTAL_LENGTH,
} from './createCachePersistence';

const SESSION = { baseUrl: 'https://example.test', userId: 1 };

let storage;
beforeEach(() => {
  storage = createMemoryStorage();
});

function openPersistence(session = SESSION, signal = new AbortController().signal) {
  return createCachePersistence(createAccountStorage(storage, session, signal));
}

function createRecord(textLength, updatedAt = 1) {
  return { data: { text: 'x'.repeat(textLength) }, updatedAt };
}

function replaceStoredValues(replace) {
  storage.items.forEach((value, key) => storage.items.set(key, replace(value)));
}

test('a saved record loads after a restart', async () => {
  await openPersistence().saveRecord('a', createRecord(3));

  expect(await openPersistence().loadRecords()).toMatchObject([{ id: 'a', data: { text: 'xxx' } }]);
});

test.each([
  ['user', { ...SESSION, userId: 2 }],
  ['server', { ...SESSION, baseUrl: 'https://example.test/other' }],
])('another %s does not load the record', async (_, session) => {
  await openPersistence().saveRecord('a', createRecord(3));

  expect(await openPersistence(session).loadRecords()).toEqual([]);
});

test.each([
  ['truncated', (value) => value.slice(0, 10)],
  ['of another format version', (value) => value.replace('"version":1', '"version":0')],
])('a record that is %s is removed', async (_, replace) => {
  await openPersistence().saveRecord('a', createRecord(3));
  replaceStoredValues(replace);

  await openPersistence().loadRecords();

  expect(storage.items.size).toBe(0);
});

test('the oldest record is evicted beyond the total limit', async () => {
  const persistence = openPersistence();
  for (const [index, id] of ['a', 'b', 'c', 'd', 'e'].entries()) {
    await persistence.saveRecord(id, createRecord(MAX_TOTAL_LENGTH / 5, index));
  }

  const records = await openPersistence().loadRecords();

  expect(records.map(({ id }) => id)).toEqual(['b', 'c', 'd', 'e']);
});

test('a long list keeps the pages that fit in one record', async () => {
  const page = { items: ['x'.repeat(MAX_RECORD_LENGTH * 0.4)] };
  await openPersistence().saveRecord('a', { data: { pages: [page, page, page] }, updatedAt: 1 });

  const [record] = await openPersistence().loadRecords();

  expect(record.data.pages).toHaveLength(2);
});

test('nothing is saved after the session ended', async () => {
  const abortController = new AbortController();
  const persistence = openPersistence(SESSION, abortController.signal);
  abortController.abort();

  await persistence.saveRecord('a', createRecord(3));

  expect(storage.items.size).toBe(0);
});
