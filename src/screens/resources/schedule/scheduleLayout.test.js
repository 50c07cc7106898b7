import { toTimeString } from '../../../utils/time/wallClock';
import { computeAxis, getSlotAt, listLaneSegments } from './scheduleLayout';

const DAYTIME_AXIS = { startHour: 8, hourCount: 12 };
const limits = { minMinutes: 15, maxMinutes: 120, bufferMinutes: 0, isAlwaysOpen: true };
const createAvailability = (approved) => ({ approved, pending: [], closed: [] });

describe('computeAxis', () => {
  const getAxis = (approved, currentHour = null) =>
    computeAxis({
      date: '2027-01-12',
      availabilities: [createAvailability(approved)],
      currentHour,
    });

  test('widens for an early reservation', () => {
    const axis = getAxis([{ start: '2027-01-12T06:00', end: '2027-01-12T07:00' }]);
    expect(axis).toEqual({ startHour: 6, hourCount: 16 });
  });

  test('is not stretched by a reservation that runs through the night', () => {
    expect(getAxis([{ start: '2027-01-12T17:00', end: '2027-01-13T09:00' }])).toEqual(DAYTIME_AXIS);
  });

  test('reaches past the current hour in the evening', () => {
    expect(getAxis([], 21)).toEqual({ startHour: 8, hourCount: 16 });
  });
});

describe('the width of a pending request from 11:00 to 17:00', () => {
  function getWidth(laterRequest) {
    const pending = [{ start: '2027-01-12T11:00', end: '2027-01-12T17:00' }, laterRequest];
    const segments = listLaneSegments({
      date: '2027-01-12',
      axis: DAYTIME_AXIS,
      availability: { ...createAvailability([]), pending },
      limits,
      now: Date.parse('2027-01-11T09:30'),
    });
    return segments.find(({ type }) => type === 'pending').width;
  }

  test('ends where a later request covers the rest of it', () => {
    expect(getWidth({ start: '2027-01-12T14:00', end: '2027-01-12T18:00' })).toBe(25);
  });

  test('is whole around a request inside it', () => {
    expect(getWidth({ start: '2027-01-12T14:00', end: '2027-01-12T15:00' })).toBe(50);
  });
});

describe('getSlotAt', () => {
  function getStartTime({ date = '2027-01-12', approved = [], fraction }) {
    const options = { date, axis: DAYTIME_AXIS };
    const availability = createAvailability(approved);
    const now = Date.parse('2027-01-11T09:30');
    const [gap] = listLaneSegments({ ...options, availability, limits, now });
    return toTimeString(getSlotAt({ ...options, gap, fraction }).start);
  }

  test('ends before the next reservation', () => {
    const approved = [{ start: '2027-01-12T12:00', end: '2027-01-12T13:00' }];
    expect(getStartTime({ approved, fraction: 0.99 })).toBe('11:00');
  });

  test('follows the axis on a day on which the clocks change', () => {
    expect(getStartTime({ date: '2027-03-28', fraction: 0.5 })).toBe('14:00');
  });
});
