import { createTestCache } from '../../tests/support/createTestCache';
import { getQueryId } from '../stores/createQueryEntries';
import { applyReservation, applyReservations, findCachedReservation } from './reservationCopies';

function buildRow(id, day, values) {
  const [start, end] = [`2099-01-${day}T10:00:00Z`, `2099-01-${day}T11:00:00Z`];
  return { id, resourceId: 7, userId: 1, version: 1, status: 'pending', start, end, ...values };
}

const PENDING = buildRow(1, 12, { seriesId: 3 });
const APPROVED = { ...PENDING, version: 2, status: 'approved' };
const LIST_KEY = ['reservations', 'upcoming', { resourceId: null, userId: null }];
const PROFILE = [['profile'], { user: { id: 9, assignedResourceIds: [7] } }];

const createPages = (...items) => ({ pages: [{ items, nextCursor: null }] });

function createCache(...results) {
  const cache = createTestCache();
  for (const [key, data] of results) cache.setData(key, data);
  return cache;
}

const isStale = (cache, key) => cache.getEntry(getQueryId(key)).isStale;
const listPageIds = (cache, key) =>
  cache.getData(key).pages.map(({ items }) => items.map(({ id }) => id));

test.each([
  ['a list', LIST_KEY, createPages(PENDING), createPages(APPROVED)],
  ['a series', ['series', 3], { items: [PENDING] }, { items: [APPROVED] }],
  ['the detail', ['reservation', 1], { ...PENDING, history: [] }, { ...APPROVED, history: [] }],
])('a change updates the copy in %s', (_, key, data, expectedData) => {
  const cache = createCache([key, data]);
  applyReservation(cache, APPROVED);
  expect(cache.getData(key)).toEqual(expectedData);
});

describe('a list of two pages with more to load', () => {
  let cache;
  beforeEach(() => {
    const pages = [
      { items: [PENDING, buildRow(2, 14)], nextCursor: 'a' },
      { items: [buildRow(3, 16), buildRow(4, 18)], nextCursor: 'b' },
    ];
    cache = createCache([LIST_KEY, { pages }]);
  });

  // prettier-ignore
  test.each([
    ['inserts a new row by its start', buildRow(5, 17), [[1, 2], [3, 5, 4]]],
    ['moves an edited row', buildRow(1, 17, { version: 2 }), [[2], [3, 1, 4]]],
    ['leaves a later row to its own page', buildRow(5, 20), [[1, 2], [3, 4]]],
    ['ignores an earlier version', buildRow(1, 17, { version: 0 }), [[1, 2], [3, 4]]],
  ])('%s', (_, row, expectedIds) => {
    applyReservation(cache, row);
    expect(listPageIds(cache, LIST_KEY)).toEqual(expectedIds);
  });

  test('loses a row that the user may no longer see', () => {
    applyReservations(cache, [], [2]);
    expect(listPageIds(cache, LIST_KEY)).toEqual([[1], [3, 4]]);
  });

  test('is not reloaded', () => {
    applyReservation(cache, APPROVED);
    expect(isStale(cache, LIST_KEY)).toBe(false);
  });
});

test("the user's list does not gain another user's row", () => {
  const key = ['reservations', 'upcoming', { resourceId: null, userId: 2 }];
  const cache = createCache([key, createPages()]);
  applyReservation(cache, PENDING);
  expect(listPageIds(cache, key)).toEqual([[]]);
});

test("the past list gains the user's started reservation, newest first", () => {
  const buildPastRow = (id, year) =>
    buildRow(id, 12, {
      userId: 9,
      start: `${year}-01-12T10:00:00Z`,
      end: `${year}-01-12T11:00:00Z`,
    });
  const key = ['reservations', 'past'];
  const cache = createCache(PROFILE, [
    key,
    createPages(buildPastRow(1, 2022), buildPastRow(2, 2020)),
  ]);
  applyReservations(cache, [buildPastRow(3, 2021), buildRow(4, 12, { userId: 9 })]);
  expect(listPageIds(cache, key)).toEqual([[1, 3, 2]]);
});

test.each([
  ['is reloaded for a review at its time', APPROVED, true],
  ['is not reloaded for a new request on another day', buildRow(2, 20), false],
  ['is reloaded for an edit that leaves its time', buildRow(1, 20, { version: 2 }), true],
  ['is reloaded for an edit from an unknown time', buildRow(2, 20, { version: 2 }), true],
])('a search for free resources %s', (_, changedRow, expectedIsStale) => {
  const key = ['freeResources', { start: PENDING.start, end: PENDING.end }];
  const cache = createCache([key, { items: [] }], [LIST_KEY, createPages(PENDING)]);
  applyReservation(cache, changedRow);
  expect(isStale(cache, key)).toBe(expectedIsStale);
});

describe('the approval queue', () => {
  const KEY = ['approvals'];

  test('loses a reviewed row', () => {
    const cache = createCache([KEY, createPages(PENDING, buildRow(2, 20))]);
    applyReservation(cache, APPROVED);
    expect(listPageIds(cache, KEY)).toEqual([[2]]);
  });

  test.each([
    ['is reloaded for a new request', buildRow(3, 25), buildRow(2, 20), true],
    ['is not reloaded for a review far from the requests', APPROVED, buildRow(2, 20), false],
  ])('%s', (_, changedRow, otherRequest, expectedIsStale) => {
    const cache = createCache(PROFILE, [KEY, createPages(PENDING, otherRequest)]);
    applyReservation(cache, changedRow);
    expect(isStale(cache, KEY)).toBe(expectedIsStale);
  });

  test('counts an assessed new request, but leaves it to its page', () => {
    const pages = [{ items: [PENDING], nextCursor: 'a', waitingCount: 5 }];
    const cache = createCache(PROFILE, [KEY, { pages }]);
    const request = buildRow(9, 25);
    applyReservations(cache, [request], [], {
      approvalPage: { items: [request], waitingCount: 6 },
    });
    expect(cache.getData(KEY).pages).toEqual([{ ...pages[0], waitingCount: 6 }]);
  });

  test("lists new requests in the server's order, not by their start", () => {
    const cache = createCache(PROFILE, [KEY, createPages(PENDING)]);
    const [olderRequest, newerRequest] = [buildRow(2, 25), buildRow(3, 20)];
    applyReservations(cache, [newerRequest, olderRequest], [], {
      approvalPage: { items: [olderRequest, newerRequest], waitingCount: 3 },
    });
    expect(listPageIds(cache, KEY)).toEqual([[1, 2, 3]]);
  });

  test('has only the requests next to a review marked as outdated', () => {
    const cache = createCache(PROFILE, [
      KEY,
      createPages(PENDING, buildRow(2, 12), buildRow(3, 20)),
    ]);
    applyReservation(cache, APPROVED);
    const { items } = cache.getData(KEY).pages[0];
    expect(items.filter(({ outdatedAt }) => outdatedAt)).toMatchObject([{ id: 2 }]);
  });
});

describe('the day bars', () => {
  const KEY = ['availability', null, '2099-01-12', 1];
  const interval = { reservationId: 1, start: PENDING.start, end: PENDING.end };
  const DAY_BARS = [KEY, { items: [{ resourceId: 7, approved: [], pending: [interval] }] }];
  const buildResources = (rules) => [['resources'], { items: [{ id: 7, rules }] }];

  test('draw a request as approved once it is', () => {
    const cache = createCache(DAY_BARS);
    applyReservation(cache, APPROVED);
    expect(cache.getData(KEY).items).toMatchObject([{ approved: [interval], pending: [] }]);
  });

  test('ignore an earlier version', () => {
    const cache = createCache(DAY_BARS, [LIST_KEY, createPages(PENDING)]);
    applyReservation(cache, APPROVED);
    applyReservation(cache, PENDING);
    expect(cache.getData(KEY).items).toMatchObject([{ approved: [interval], pending: [] }]);
  });

  test.each([
    ['are not reloaded without a buffer', 0, false],
    ['are reloaded with a buffer', 15, true],
  ])('%s', (_, bufferMinutes, expectedIsStale) => {
    const cache = createCache(DAY_BARS, buildResources({ bufferMinutes }));
    applyReservation(cache, APPROVED);
    expect(isStale(cache, KEY)).toBe(expectedIsStale);
  });
});

describe('findCachedReservation', () => {
  test('returns the copy with the highest version', () => {
    const cache = createCache(
      [['approvals'], createPages(PENDING)],
      [['series', 3], { items: [APPROVED] }],
      [LIST_KEY, createPages(PENDING)],
    );
    expect(findCachedReservation(cache.store.getState(), 1)).toBe(APPROVED);
  });

  test('ignores a message with the same id', () => {
    const cache = createCache([['messages', 1], createPages({ id: 1 })]);
    expect(findCachedReservation(cache.store.getState(), 1)).toBeUndefined();
  });
});
