import { toIntervalInput } from '../time/intervalInput';
import {
  createReservationSchema,
  toReservationBody,
  validateReservationInterval,
} from './reservationInput';

const limits = { minMinutes: 15, maxMinutes: 120 };
const createInput = (date, startTime, endTime) => ({
  startDate: date,
  startTime,
  endDate: date,
  endTime,
});

test.each([
  ['2027-01-11', '10:00', '10:14', 'duration_below_minimum'],
  ['2027-01-11', '10:00', '10:15', undefined],
  ['2027-01-11', '10:00', '12:00', undefined],
  ['2027-01-11', '10:00', '12:01', 'duration_above_maximum'],
  ['2027-03-28', '02:30', '05:30', undefined],
  ['2027-10-31', '02:30', '04:30', 'duration_above_maximum'],
])('with limits of 15 and 120 minutes, %s %s–%s has the error %s', (date, start, end, expected) => {
  expect(validateReservationInterval(createInput(date, start, end), limits).end?.code).toBe(
    expected,
  );
});

describe('createReservationSchema', () => {
  const schema = createReservationSchema(() => limits);
  const values = {
    resourceId: 1,
    interval: createInput('2027-01-11', '10:00', '11:00'),
    description: '',
  };

  test('counts the description in code points', () => {
    expect(schema.safeParse({ ...values, description: '🙂'.repeat(500) }).success).toBe(true);
  });

  test('refuses a description of 501 characters', () => {
    expect(schema.safeParse({ ...values, description: 'a'.repeat(501) }).success).toBe(false);
  });
});

test('toReservationBody sends UTC instants, and null for an empty description', () => {
  const interval = toIntervalInput('2027-01-11T10:00', '2027-01-11T11:00');
  expect(toReservationBody({ interval, description: '' })).toEqual({
    start: '2027-01-11T08:00:00.000Z',
    end: '2027-01-11T09:00:00.000Z',
    description: null,
  });
});
