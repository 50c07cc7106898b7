import { toInterval } from '../time/timeRanges';
import { getDefaultInterval, getPreferredSlot, getRebookingTimes } from './defaultInterval';

const now = Date.parse('2027-01-11T09:30');
const createInterval = (start, end) => toInterval({ start, end });

function getInterval({ limits = { minMinutes: 15, maxMinutes: 120 }, ...intervals } = {}) {
  return getDefaultInterval({
    preferredSlot: getPreferredSlot({}, now),
    limits,
    availability: { approved: [], pending: [], closed: [], ...intervals },
    searchEnd: '2027-01-13',
  });
}

describe('getDefaultInterval', () => {
  test('is an hour from the next quarter hour on a free resource', () => {
    expect(getInterval()).toMatchObject({ startTime: '09:45', endTime: '10:45' });
  });

  test('is shortened to the maximum', () => {
    expect(getInterval({ limits: { minMinutes: 15, maxMinutes: 30 } }).endTime).toBe('10:15');
  });

  test('is extended to the minimum', () => {
    expect(getInterval({ limits: { minMinutes: 90, maxMinutes: 120 } }).endTime).toBe('11:15');
  });

  test('passes over a gap that is too short', () => {
    const interval = getInterval({
      approved: [createInterval('2027-01-11T10:00', '2027-01-11T11:00')],
      pending: [createInterval('2027-01-11T11:30', '2027-01-11T12:00')],
    });
    expect(interval).toMatchObject({ startTime: '12:00', endTime: '13:00' });
  });

  test('moves to the next opening when the resource is closed', () => {
    const interval = getInterval({
      closed: [createInterval('2027-01-11T00:00', '2027-01-12T08:00')],
    });
    expect(interval).toMatchObject({ startDate: '2027-01-12', startTime: '08:00' });
  });

  test('stays at the preferred time when nothing is free', () => {
    const interval = getInterval({
      closed: [createInterval('2027-01-11T00:00', '2027-01-13T00:00')],
    });
    expect(interval).toMatchObject({ startDate: '2027-01-11', startTime: '09:45' });
  });
});

test.each([
  ['2027-01-20T14:00', '2027-01-20T15:30', '2027-01-20T14:00', '2027-01-20T15:30'],
  ['2027-01-04T14:00', '2027-01-04T15:30', '2027-01-11T14:00', '2027-01-11T15:30'],
  ['2027-01-04T09:00', '2027-01-05T10:00', '2027-01-12T09:00', '2027-01-13T10:00'],
])('getRebookingTimes turns %s–%s into %s–%s', (start, end, expectedStart, expectedEnd) => {
  expect(getRebookingTimes(createInterval(start, end), now)).toEqual(
    createInterval(expectedStart, expectedEnd),
  );
});
