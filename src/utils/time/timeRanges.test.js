import { countMinutes, getDayRange, mergeRanges, subtractRanges } from './timeRanges';

const toRanges = (...pairs) => pairs.map(([start, end]) => ({ start, end }));

test('mergeRanges joins unsorted ranges that touch or contain each other', () => {
  expect(mergeRanges(toRanges([8, 9], [3, 5], [0, 3], [1, 2]))).toEqual(toRanges([0, 5], [8, 9]));
});

test('subtractRanges returns the parts between the excluded ranges', () => {
  const parts = subtractRanges({ start: 0, end: 10 }, toRanges([2, 4], [3, 5], [7, 12]));
  expect(parts).toEqual(toRanges([0, 2], [5, 7]));
});

test('subtractRanges ignores excluded ranges outside the range', () => {
  const parts = subtractRanges({ start: 4, end: 6 }, toRanges([0, 2], [8, 9]));
  expect(parts).toEqual(toRanges([4, 6]));
});

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('the day %s lasts %i hours', (date, expectedHours) => {
  expect(countMinutes(getDayRange(date))).toBe(expectedHours * 60);
});
