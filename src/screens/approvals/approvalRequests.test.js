import { groupIntoRequests, listReviewFlags } from './approvalRequests';

const NOW = Date.parse('2027-02-03T10:30:00Z');

/** A row from 10:00 to 11:00 UTC on day `id` of February. */
function createRow(id, overrides) {
  return {
    id,
    seriesId: null,
    start: `2027-02-0${id}T10:00:00Z`,
    end: `2027-02-0${id}T11:00:00Z`,
    conflict: null,
    overlappingPendingCount: 0,
    ...overrides,
  };
}

describe('groupIntoRequests', () => {
  const groupIds = (rows, hasMore) =>
    groupIntoRequests(rows, hasMore).map(({ reservations }) => reservations.map(({ id }) => id));
  const rows = [createRow(7), createRow(3, { seriesId: 7 }), createRow(2, { seriesId: 7 })];

  test('makes one request of a series, sorted by start', () => {
    expect(groupIds(rows, false)).toEqual([[7], [2, 3]]);
  });

  test('leaves out a series that may continue on the next page', () => {
    expect(groupIds(rows, true)).toEqual([[7]]);
  });
});

describe('listReviewFlags', () => {
  const conflict = { code: 'overlaps_approved' };

  test.each([
    [2, [{ type: 'ended' }]],
    [3, [{ type: 'started' }]],
    [4, []],
  ])('on 3 February, a request for day %d has the flags %j', (day, expectedFlags) => {
    expect(listReviewFlags([createRow(day)], NOW)).toEqual(expectedFlags);
  });

  test('puts a conflict before an overlap with other requests', () => {
    const row = createRow(4, { conflict, overlappingPendingCount: 2 });
    expect(listReviewFlags([row], NOW)).toEqual([
      { type: 'conflict', conflict },
      { type: 'overlapsPending', count: 2 },
    ]);
  });

  test('counts the affected dates of a series', () => {
    const rows = [createRow(1), createRow(4, { conflict }), createRow(5, { conflict })];
    expect(listReviewFlags(rows, NOW)).toEqual([
      { type: 'conflictDates', count: 2 },
      { type: 'endedDates', count: 1 },
    ]);
  });
});
