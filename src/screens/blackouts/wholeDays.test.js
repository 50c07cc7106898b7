import { widenToWholeDays } from './wholeDays';

test.each([
  ['part of one day', '2027-01-12', '12:00', '2027-01-13'],
  ['part of three days', '2027-01-14', '12:00', '2027-01-15'],
  ['an end at midnight', '2027-01-15', '00:00', '2027-01-15'],
  ['an end before the start', '2027-01-12', '00:00', '2027-01-13'],
])('%s is widened to whole days', (_, endDate, endTime, expectedEndDate) => {
  const input = { startDate: '2027-01-12', startTime: '09:00', endDate, endTime };

  expect(widenToWholeDays(input)).toMatchObject({
    startDate: '2027-01-12',
    startTime: '00:00',
    endDate: expectedEndDate,
    endTime: '00:00',
  });
});
