import { toIntervalInput } from '../../utils/time/intervalInput';
import { toInterval } from '../../utils/time/timeRanges';
import { getDefaultSlot, getRebookingTimes } from './defaultInterval';

const now = Date.parse('2027-01-11T09:30');
const createInterval = (start, end) => toInterval({ start, end });

function getInterval({ params = {}, limits, ...intervals } = {}) {
  const { start, end } = getDefaultSlot({
    params,
    limits: { minMinutes: 15, maxMinutes: 120, bufferMinutes: 0, isAlwaysOpen: true, ...limits },
    availability: { approved: [], pending: [], closed: [], ...intervals },
    searchEnd: '2027-01-20',
    now,
  });
  return toIntervalInput(start, end);
}

describe('getDefaultSlot', () => {
  test('is an hour from the next quarter hour on a free resource', () => {
    expect(getInterval()).toMatchObject({ startTime: '09:45', endTime: '10:45' });
  });

  test('is shortened to the maximum', () => {
    expect(getInterval({ limits: { minMinutes: 15, maxMinutes: 30 } }).endTime).toBe('10:15');
  });

  test('is extended to the minimum', () => {
    expect(getInterval({ limits: { minMinutes: 90, maxMinutes: 120 } }).endTime).toBe('11:15');
  });

  test('passes over a gap that is too short for a flexible time of a given length', () => {
    const interval = getInterval({
      params: { ...createInterval('2027-01-11T09:45', '2027-01-11T10:45'), isTimeFlexible: true },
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

  test('moves to the next week when the quota is used up', () => {
    const week = createInterval('2027-01-11T00:00', '2027-01-18T00:00');
    const interval = getInterval({ quotaWeeks: [{ ...week, remainingMinutes: 0 }] });
    expect(interval).toMatchObject({ startDate: '2027-01-18', startTime: '08:00' });
  });

  test('keeps a chosen time that is longer than the maximum', () => {
    const params = createInterval('2027-01-12T10:00', '2027-01-12T13:00');
    expect(getInterval({ params })).toMatchObject({ startTime: '10:00', endTime: '13:00' });
  });

  test('is the rest of a chosen time that has begun', () => {
    const params = createInterval('2027-01-11T09:00', '2027-01-11T11:00');
    expect(getInterval({ params })).toMatchObject({ startTime: '09:31', endTime: '11:00' });
  });

  test('stays at the preferred time when nothing is free', () => {
    const interval = getInterval({
      closed: [createInterval('2027-01-11T00:00', '2027-01-20T00:00')],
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
