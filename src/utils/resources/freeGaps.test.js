import { toTimeString } from '../time/wallClock';
import { findFreeGaps, getSlotLimits } from './freeGaps';

const date = '2027-01-11';
const formatRange = ({ start, end }) => `${toTimeString(start)}-${toTimeString(end)}`;

/** `busy` holds ranges such as "10:00-11:00". */
function findGaps({ busy = [], now = '2027-01-10T12:00', ...limits }) {
  return findFreeGaps({
    date,
    now: Date.parse(now),
    limits: { minMinutes: 15, maxMinutes: 120, isAlwaysOpen: true, ...limits },
    unavailableIntervals: busy.map((range) => {
      const [start, end] = range.split('-');
      return { start: `${date}T${start}`, end: `${date}T${end}` };
    }),
  });
}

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

test('a resource that is always open hides its night gaps behind a daytime gap', () => {
  expect(listGaps({ busy: ['07:00-12:00', '14:00-21:00'] })).toEqual(['12:00-14:00']);
});

test('a resource that is always open offers the night when its daytime is over', () => {
  expect(listSlots({ now: `${date}T21:00` })).toEqual(['21:15-22:15']);
});

test('a resource with opening hours offers its first open hour, however early', () => {
  expect(listSlots({ isAlwaysOpen: false, busy: ['00:00-06:00'] })).toEqual(['06:00-07:00']);
});

test('a weekly quota below the maximum limits the slot', () => {
  const resource = { maxBookingMinutes: 120, rules: { weeklyQuotaMinutes: 45, openingHours: [] } };
  expect(getSlotLimits(resource, 15).maxMinutes).toBe(45);
});
