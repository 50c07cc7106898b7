import { DEFAULT_FILTERS, findMonthCount, getWindowEnd, widenFilters } from './reservationFilters';

const NOW = Date.parse('2027-01-31T10:00+02:00');
const createReservation = (start) => ({ resourceId: 1, start });

describe('getWindowEnd', () => {
  test('clamps one month from 31 January to 28 February', () => {
    expect(getWindowEnd(NOW, 1)).toBe(Date.parse('2027-02-28T10:00+02:00'));
  });

  test('keeps the local time across a DST change', () => {
    expect(getWindowEnd(NOW, 2)).toBe(Date.parse('2027-03-31T10:00+03:00'));
  });
});

describe('findMonthCount', () => {
  test.each([
    ['2027-02-28T09:59+02:00', 1],
    ['2027-02-28T10:00+02:00', 2],
    ['2027-03-02T10:00+02:00', 2],
    ['2027-04-30T09:59+03:00', 3],
    ['2027-04-30T10:00+03:00', undefined],
  ])('a start at %s needs a window of %s', (start, expectedMonthCount) => {
    expect(findMonthCount(createReservation(start), NOW)).toBe(expectedMonthCount);
  });
});

describe('widenFilters', () => {
  const nearReservation = createReservation('2027-02-01T10:00+02:00');

  test('turns Mine on and widens the window to hold the reservation', () => {
    const filters = widenFilters(DEFAULT_FILTERS, createReservation('2027-03-02T10:00+02:00'), NOW);
    expect(filters).toEqual({ resourceId: null, isMine: true, monthCount: 2 });
  });

  test('keeps filters that already show the reservation', () => {
    const filters = { resourceId: 1, isMine: true, monthCount: 3 };
    expect(widenFilters(filters, nearReservation, NOW)).toEqual(filters);
  });

  test('clears the filter of another resource', () => {
    const filters = widenFilters({ ...DEFAULT_FILTERS, resourceId: 2 }, nearReservation, NOW);
    expect(filters.resourceId).toBeNull();
  });
});
