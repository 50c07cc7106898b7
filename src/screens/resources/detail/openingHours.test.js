import { groupOpeningHours } from './openingHours';

const createPeriods = (weekdays, opensAt, closesAt) =>
  weekdays.map((weekday) => ({ weekday, opensAt, closesAt }));
const listWeekdayRanges = (openingHours) =>
  groupOpeningHours(openingHours).map((group) => [group.firstWeekday, group.lastWeekday]);

test('consecutive weekdays are grouped while their hours are equal', () => {
  const openingHours = [
    ...createPeriods([1, 2, 3, 4, 5], '08:00', '18:00'),
    ...createPeriods([6], '10:00', '14:00'),
  ];
  expect(listWeekdayRanges(openingHours)).toEqual([
    [1, 5],
    [6, 6],
  ]);
});

test('a closed day splits a group', () => {
  expect(listWeekdayRanges(createPeriods([1, 3], '08:00', '18:00'))).toEqual([
    [1, 1],
    [3, 3],
  ]);
});

test('a day keeps each of its periods', () => {
  const openingHours = [
    ...createPeriods([1], '08:00', '12:00'),
    ...createPeriods([1], '13:00', '17:00'),
  ];
  expect(groupOpeningHours(openingHours)[0].periods).toHaveLength(2);
});
