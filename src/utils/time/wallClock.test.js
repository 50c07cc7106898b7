import { countDaysBetween, getFold, getIsoWeekday, parseWallClock } from './wallClock';

describe('parseWallClock', () => {
  test('uses the UTC offset of the given date', () => {
    expect(parseWallClock('2027-03-29', '09:00').toISOString()).toBe('2027-03-29T06:00:00.000Z');
  });

  test('returns null for a time that DST skips', () => {
    expect(parseWallClock('2027-03-28', '03:30')).toBeNull();
  });

  test.each([
    [0, '2027-10-31T00:30:00.000Z'],
    [1, '2027-10-31T01:30:00.000Z'],
  ])('resolves a repeated time with fold=%i to %s', (fold, expected) => {
    expect(parseWallClock('2027-10-31', '03:30', fold).toISOString()).toBe(expected);
  });

  test('ignores fold for a time that is not repeated', () => {
    expect(parseWallClock('2027-10-31', '02:30', 1).toISOString()).toBe('2027-10-30T23:30:00.000Z');
  });
});

test.each([
  ['2027-10-31T00:30:00Z', 0],
  ['2027-10-31T01:30:00Z', 1],
  ['2027-01-11T10:00:45Z', 0],
])('getFold of %s is %i', (instant, expected) => {
  expect(getFold(instant)).toBe(expected);
});

test('getIsoWeekday numbers Sunday 7', () => {
  expect(getIsoWeekday('2027-01-10')).toBe(7);
});

test('countDaysBetween counts a 23-hour day as one day', () => {
  expect(countDaysBetween('2027-03-28T12:00', '2027-03-29T00:30')).toBe(1);
});
