import { listDurationOptions } from './durationLimits';

test.each([
  [15, 45, [15, 30, 45]],
  [15, 120, [30, 60, 90, 120]],
  [60, 120, [60, 90, 120]],
  [15, 480, [60, 120, 240, 480]],
  [15, 4320, [60, 240, 1440, 4320]],
])('the duration options from %i to %i minutes are %j', (minMinutes, maxMinutes, expected) => {
  expect(listDurationOptions({ minMinutes, maxMinutes })).toEqual(expected);
});
