import { createDaytimeInput } from './defaultSlot';

test('in the evening, the default input is the next morning', () => {
  expect(createDaytimeInput(Date.parse('2027-01-11T21:00'))).toMatchObject({
    startDate: '2027-01-12',
    startTime: '08:00',
    endTime: '09:00',
  });
});
