import { toTimeString } from '../time/wallClock';
import { findFirstSlot, findFreeGaps } from './freeGaps';

const date = '2027-01-11';
const formatRange = ({ start, end }) => `${toTimeString(start)}-${toTimeString(end)}`;

function parseRange(range) {
  const [start, end] = range.split('-');
  return { start: `${date}T${start}`, end: `${date}T${end}` };
}

/** `busy` and `pending` hold ranges such as "10:00-11:00". */
function createOptions({
  busy = [],
  pending = [],
  remainingMinutes,
  now = '2027-01-10T12:00',
  ...limits
}) {
  const week = { start: `${date}T00:00`, end: '2027-01-18T00:00', remainingMinutes };
  return {
    date,
    now: Date.parse(now),
    limits: { minMinutes: 15, maxMinutes: 120, bufferMinutes: 0, isAlwaysOpen: true, ...limits },
    availability: {
      approved: busy.map(parseRange),
      pending: pending.map(parseRange),
      closed: [],
      quotaWeeks: remainingMinutes === undefined ? [] : [week],
    },
  };
}

const findGaps = (options) => findFreeGaps(createOptions(options));
const listGaps = (options) => findGaps(options).map(formatRange);
const listSlots = (options) => findGaps(options).map(({ slot }) => formatRange(slot));

test('gaps lie between the unavailable intervals', () => {
  expect(listGaps({ busy: ['10:00-11:00', '13:00-14:30'] })).toEqual([
    '00:00-10:00',
    '11:00-13:00',
    '14:30-00:00',
  ]);
});

test('a gap shorter than the minimum is left out', () => {
  expect(listGaps({ busy: ['00:00-11:00', '11:14-12:00'] })).toEqual(['12:00-00:00']);
});

test("today's first slot leaves time to save", () => {
  expect(listSlots({ now: `${date}T09:28` })).toEqual(['09:45-10:45']);
});

test('a slot ends with a gap that is shorter than an hour', () => {
  expect(listSlots({ busy: ['00:00-11:00', '11:20-24:00'] })).toEqual(['11:00-11:20']);
});

test('a slot is no longer than the maximum', () => {
  expect(listSlots({ maxMinutes: 30 })).toEqual(['08:00-08:30']);
});

test('a slot is no shorter than the minimum', () => {
  expect(listSlots({ minMinutes: 90 })).toEqual(['08:00-09:30']);
});

test('a maximum below the minimum leaves no gap', () => {
  expect(listGaps({ minMinutes: 60, maxMinutes: 30 })).toEqual([]);
});

test('a resource that is always open offers its morning and evening beside a daytime gap', () => {
  expect(listSlots({ busy: ['08:00-12:00', '13:00-20:00'] })).toEqual([
    '07:00-08:00',
    '12:00-13:00',
    '20:00-21:00',
  ]);
});

test('the first slot of a day is in its daytime, although the night before is free', () => {
  expect(formatRange(findFirstSlot(createOptions({ busy: ['08:00-12:00'] })))).toBe('12:00-13:00');
});

test('a resource that is always open offers the night when its daytime is over', () => {
  expect(listSlots({ now: `${date}T21:00` })).toEqual(['21:15-22:15']);
});

test('a resource with opening hours offers its first open hour, however early', () => {
  expect(listSlots({ isAlwaysOpen: false, busy: ['00:00-06:00'] })).toEqual(['06:00-07:00']);
});

test('gaps keep the buffer from a pending request', () => {
  expect(listGaps({ pending: ['10:00-11:00'], bufferMinutes: 15 })).toEqual([
    '00:00-09:45',
    '11:15-00:00',
  ]);
});

test('a slot is no longer than the quota that is left', () => {
  expect(listSlots({ remainingMinutes: 45 })).toEqual(['08:00-08:45']);
});

test('less quota than the minimum leaves no gap', () => {
  expect(listGaps({ remainingMinutes: 10 })).toEqual([]);
});
