import { DEFAULT_RECURRENCE, toApiRecurrence, toggleWeekday } from './recurrence';

const convertRecurrence = (changes, startDate = '2027-01-13') =>
  toApiRecurrence({ ...DEFAULT_RECURRENCE, ...changes }, startDate);

test('a weekly recurrence defaults to the weekday of the start date', () => {
  expect(convertRecurrence({ frequency: 'weekly' }).weekdays).toEqual([3]);
});

test('a weekly recurrence includes a start date that was changed after its weekdays', () => {
  const recurrence = convertRecurrence({ frequency: 'weekly', extraWeekdays: [4] }, '2027-01-15');
  expect(recurrence.weekdays).toEqual([4, 5]);
});

test('a daily recurrence omits the weekdays that were chosen earlier', () => {
  expect(convertRecurrence({ frequency: 'daily', extraWeekdays: [1] }).weekdays).toBeUndefined();
});

test.each([
  ['nthWeekday', '2027-02-09', { weekOfMonth: 2, weekdays: [2] }],
  ['lastWeekday', '2027-02-26', { weekOfMonth: -1, weekdays: [5] }],
  ['nthWeekday', '2027-01-29', { weekOfMonth: -1, weekdays: [5] }],
  ['lastWeekday', '2027-02-09', { weekOfMonth: 2, weekdays: [2] }],
  ['dayOfMonth', '2027-02-09', {}],
])('monthlyMode=%s from %s repeats on %j', (monthlyMode, startDate, expectedDays) => {
  expect(convertRecurrence({ frequency: 'monthly', monthlyMode }, startDate)).toEqual({
    frequency: 'monthly',
    interval: 1,
    occurrenceCount: 4,
    ...expectedDays,
  });
});

test('an end date replaces the number of dates', () => {
  expect(convertRecurrence({ frequency: 'daily', untilDate: '2027-01-20' })).toEqual({
    frequency: 'daily',
    interval: 1,
    untilDate: '2027-01-20',
  });
});

test.each([
  [[3], 1, [3, 1]],
  [[1, 3], 1, [3]],
])('toggleWeekday(%j, %i) is %j', (weekdays, weekday, expected) => {
  expect(toggleWeekday(weekdays, weekday)).toEqual(expected);
});
