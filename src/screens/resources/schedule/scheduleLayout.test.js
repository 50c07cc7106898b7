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

describe('the rows of a lane', () => {
  const createInterval = (start, end) => ({
    start: `2027-01-12T${start}`,
    end: `2027-01-12T${end}`,
  });

  function listRequestRows({ approved = [], pending }) {
    const segments = listLaneSegments({
      date: '2027-01-12',
      axis: DAYTIME_AXIS,
      availability: { ...createAvailability(approved), pending },
      limits,
      now: Date.parse('2027-01-11T09:30'),
    });
    return segments.filter(({ type }) => type === 'pending').map(({ rowIndex }) => rowIndex);
  }

  test('requests with identical times get a row each', () => {
    const request = createInterval('11:00', '12:00');
    expect(listRequestRows({ pending: [request, request, request] })).toEqual([0, 1, 2]);
  });

  test('a request lies below an approved reservation that overlaps it', () => {
    const approved = [createInterval('12:00', '14:00')];
    expect(listRequestRows({ approved, pending: [createInterval('11:00', '13:00')] })).toEqual([1]);
  });

  test('a request that starts when another ends shares its row', () => {
    const pending = [
      createInterval('11:00', '12:00'),
      createInterval('11:30', '13:00'),
      createInterval('12:00', '13:00'),
    ];
    expect(listRequestRows({ pending })).toEqual([0, 1, 0]);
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
