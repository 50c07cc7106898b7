import { DEFAULT_RECURRENCE, toApiRecurrence, toggleWeekday } from './recurrence';

test('a weekly recurrence defaults to the weekday of the start date', () => {
  const recurrence = { ...DEFAULT_RECURRENCE, frequency: 'weekly' };
  expect(toApiRecurrence(recurrence, '2027-01-13').weekdays).toEqual([3]);
});

test('a daily recurrence omits the weekdays that were chosen earlier', () => {
  const recurrence = { ...DEFAULT_RECURRENCE, frequency: 'daily', weekdays: [1, 3] };
  expect(toApiRecurrence(recurrence, '2027-01-13').weekdays).toBeUndefined();
});

test.each([
  [[3], 1, [1, 3]],
  [[1, 3], 1, [3]],
  [[3], 3, [3]],
])('toggleWeekday(%j, %i) is %j', (weekdays, weekday, expected) => {
  expect(toggleWeekday(weekdays, weekday)).toEqual(expected);
});
