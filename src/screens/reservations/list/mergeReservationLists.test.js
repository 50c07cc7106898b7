import { mergeReservationLists } from './mergeReservationLists';

const EVERYONE = { resourceId: null, userId: null };

function createRow(id, overrides) {
  return { id, resourceId: 1, userId: 1, start: `2027-02-0${id}T10:00:00Z`, ...overrides };
}

function createList(rows, overrides) {
  return { scope: EVERYONE, rows, hasMore: false, ...overrides };
}

const mergeIds = (...lists) => mergeReservationLists(lists).map(({ id }) => id);

test('sorts the rows of all lists by start', () => {
  const otherScope = { resourceId: 2, userId: null };
  const otherList = createList([createRow(2, { resourceId: 2 })], { scope: otherScope });
  expect(mergeIds(createList([createRow(1), createRow(3)]), otherList)).toEqual([1, 2, 3]);
});

test('takes a row from the later response', () => {
  const approvedRow = createRow(1, { status: 'approved' });
  const lists = [createList([createRow(1, { status: 'pending' })]), createList([approvedRow])];
  expect(mergeReservationLists(lists)).toEqual([approvedRow]);
});

test('drops a row that a later list covers and lacks', () => {
  expect(mergeIds(createList([createRow(1), createRow(2)]), createList([createRow(2)]))).toEqual([
    2,
  ]);
});

test('keeps a row outside the scope of a later list', () => {
  const otherUserList = createList([], { scope: { resourceId: null, userId: 2 } });
  expect(mergeIds(createList([createRow(1)]), otherUserList)).toEqual([1]);
});

test('keeps a row beyond the loaded pages of a later list', () => {
  const firstPage = createList([createRow(2)], { hasMore: true });
  expect(mergeIds(createList([createRow(1), createRow(3)]), firstPage)).toEqual([2, 3]);
});

test('drops nothing for a later list without a scope', () => {
  const unscopedList = createList([createRow(2)], { scope: null });
  expect(mergeIds(createList([createRow(1)]), unscopedList)).toEqual([1, 2]);
});
