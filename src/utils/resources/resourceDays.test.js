import {
  chooseSlot,
  getEmptyDayReason,
  listDayEntries,
  listLoadedDays,
  splitAvailabilityByDay,
} from './resourceDays';

const today = '2027-01-11';
const now = Date.parse(`${today}T09:30`);
const limits = { minMinutes: 15, maxMinutes: 120, bufferMinutes: 0, isAlwaysOpen: true };

function createReservation(start, end, status = 'approved') {
  return { id: Date.parse(start), start, end, status };
}

/** Three days from `today`. */
function listDays({ closed = [], quotaWeeks = [], ...options } = {}) {
  return listLoadedDays({
    dailyAvailability: splitAvailabilityByDay(
      { approved: [], pending: [], closed, quotaWeeks },
      today,
      3,
    ),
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
  expect(getEmptyDayReason(day, limits)).toBe(expectedReason);
});

test('a day in a week without quota is empty for reason=quotaUsed', () => {
  const quotaWeeks = [{ start: `${today}T00:00`, end: '2027-01-18T00:00', remainingMinutes: 0 }];
  const [day] = listDays({ quotaWeeks });
  expect(getEmptyDayReason(day, limits)).toBe('quotaUsed');
});

test('the slot for a closed day is on the next open one', () => {
  const closed = [{ start: '2027-01-12T00:00', end: '2027-01-13T00:00', kind: 'blackout' }];
  const slot = chooseSlot({ date: '2027-01-12', days: listDays({ closed }), limits, now });
  expect(slot.start).toBe(Date.parse('2027-01-13T08:00'));
});

test('a day that is not loaded has no slot', () => {
  expect(chooseSlot({ date: '2027-06-01', days: listDays(), limits, now })).toBeUndefined();
});
