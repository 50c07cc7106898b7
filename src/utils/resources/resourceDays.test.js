import {
  chooseSlot,
  getEmptyDayReason,
  listDayEntries,
  listLoadedDays,
  splitAvailabilityByDay,
} from './resourceDays';

const today = '2027-01-11';
const now = Date.parse(`${today}T09:30`);
const limits = { minMinutes: 15, maxMinutes: 120, isAlwaysOpen: true };

function createReservation(start, end, status = 'approved') {
  return { id: Date.parse(start), start, end, status };
}

/** Three days from `today`. */
function listDays({ closed = [], ...options } = {}) {
  return listLoadedDays({
    dailyAvailability: splitAvailabilityByDay({ approved: [], pending: [], closed }, today, 3),
    reservations: [],
    hasMoreReservations: false,
    today,
    ...options,
  });
}

const listEntryTypes = (day) => listDayEntries(day, limits, now).map(({ type }) => type);

test('the days that the next page of reservations can add to are left out', () => {
  const reservations = [createReservation('2027-01-12T10:00', '2027-01-12T11:00')];
  const days = listDays({ reservations, hasMoreReservations: true });
  expect(days.map(({ date }) => date)).toEqual([today]);
});

test('saved days before today are left out', () => {
  expect(listDays({ today: '2027-01-13' }).map(({ date }) => date)).toEqual(['2027-01-13']);
});

test('a row that was cancelled in the cache is not listed', () => {
  const reservations = [createReservation(`${today}T10:00`, `${today}T11:00`, 'cancelled')];
  expect(listDays({ reservations })[0].reservations).toEqual([]);
});

test('a row that the availability lacks still splits the gap', () => {
  const reservations = [createReservation(`${today}T11:00`, `${today}T12:00`)];
  expect(listEntryTypes(listDays({ reservations })[0])).toEqual(['gap', 'reservation', 'gap']);
});

test('a reservation that has ended is not an entry', () => {
  const reservations = [createReservation(`${today}T08:00`, `${today}T09:30`)];
  expect(listEntryTypes(listDays({ reservations })[0])).toEqual(['gap']);
});

test.each([
  ['hours', 'closed'],
  ['advance_limit', 'notOpenYet'],
  ['buffer', 'noTimeLeft'],
])('a day covered by kind=%s is empty for reason=%s', (kind, expectedReason) => {
  const [day] = listDays({ closed: [{ start: `${today}T00:00`, end: '2027-01-12T00:00', kind }] });
  expect(getEmptyDayReason(day)).toBe(expectedReason);
});

test('the slot of a day that is not loaded is in its morning', () => {
  const slot = chooseSlot({ date: '2027-06-01', limits, now });
  expect(slot.start).toBe(Date.parse('2027-06-01T08:00'));
});

test('today has no slot at the end of the evening', () => {
  const [day] = listDays();
  expect(chooseSlot({ date: today, day, limits, now: Date.parse(`${today}T23:50`) })).toBeNull();
});
