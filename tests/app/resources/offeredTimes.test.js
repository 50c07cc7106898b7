// A property test: on random schedules and rules, the server accepts every time that the app offers.
import dayjs from 'dayjs';

import { createAvailabilityQuery, createSuggestionsQuery } from '../../../src/queries/availability';
import { resourcesQuery } from '../../../src/queries/resources';
import { getDefaultSlot } from '../../../src/screens/reservations/defaultInterval';
import { getSlotLimits } from '../../../src/utils/resources/availability';
import { createSlotInGap, findFreeGaps } from '../../../src/utils/resources/freeGaps';
import { toInterval } from '../../../src/utils/time/timeRanges';
import { addDays } from '../../../src/utils/time/wallClock';
import { createTeam, setUpServer } from '../../support';

const server = setUpServer();

const SEEDS = Array.from({ length: 12 }, (_, index) => index + 1);
// The four days from this Friday hold the end of a week and a change of the clocks.
const FIRST_DATE = '2027-03-26';
const DAY_COUNT = 4;
const BOOKING_COUNT = 8;
const OPENING_HOURS = [
  [],
  [{ opensAt: '08:00', closesAt: '18:00', weekdays: [1, 2, 3, 4, 5] }],
  [
    { opensAt: '06:10', closesAt: '06:50' },
    { opensAt: '19:00', closesAt: '24:00' },
  ],
];

/** Returns `pickValue(values)`, whose choices depend only on `seed` (the Park-Miller generator). */
function createPicker(seed) {
  let state = seed * 7919;
  return function pickValue(values) {
    state = (state * 48271) % 2147483647;
    return values[state % values.length];
  };
}

function pickInterval(pickValue, minutes) {
  const start = dayjs(addDays(FIRST_DATE, pickValue([0, 1, 2, 3])))
    .hour(pickValue([0, 6, 9, 10, 12, 14, 16, 19, 23]))
    .minute(pickValue([0, 20, 30]));
  return toInterval({ start, end: start.add(minutes, 'minute') });
}

/** The rules refuse some of the random requests, which leaves a schedule that they allow. */
function ignoreRefusal(error) {
  if (!/failed: (409|422)/.test(error.message)) throw error;
}

async function createRandomSchedule(pickValue) {
  const minMinutes = pickValue([15, 30]);
  await server.setTime(`${FIRST_DATE}T${pickValue(['00:05', '09:41', '21:58'])}`);
  await server.setSetting('min_minutes', minMinutes);
  await server.setSetting('allow_overlap_pending', pickValue([true, false]));
  await server.setSetting('time_zone', pickValue(['Europe/Bucharest', 'America/New_York']));
  const team = await createTeam(server, {
    maxBookingMinutes: pickValue([45, 120, 600]),
    openingHours: pickValue(OPENING_HOURS),
    bufferMinutes: pickValue([0, 20]),
    maxAdvanceDays: pickValue([null, 2]),
    weeklyQuotaMinutes: pickValue([null, 50, 90, 150]),
  });

  await server
    .createBlackout({ resource: team.resource, ...pickInterval(pickValue, 200) })
    .catch(ignoreRefusal);
  for (let index = 0; index < BOOKING_COUNT; index += 1) {
    await team
      .createReservation({
        ...pickInterval(pickValue, pickValue([30, 45, 90])),
        user: pickValue([team.ana, team.radu]),
        status: pickValue(['pending', 'approved']),
      })
      .catch(ignoreRefusal);
  }
  return { api: team.ana.api, resourceId: team.resource.id, minMinutes };
}

/** The intervals of the gaps, the form's defaults and the suggestions, as the screens derive them. */
async function listOfferedIntervals({ api, resourceId, minMinutes }, pickValue) {
  const loadItems = async (query) => (await query.load(api)).items;
  const [resource] = await loadItems(resourcesQuery);
  const dayCount = 14;
  const [availability] = await loadItems(
    createAvailabilityQuery({ date: FIRST_DATE, dayCount, resourceId }),
  );
  const options = { availability, limits: getSlotLimits(resource, minMinutes), now: Date.now() };

  const dates = Array.from({ length: DAY_COUNT }, (_, index) => addDays(FIRST_DATE, index));
  const gaps = dates.flatMap((date) => findFreeGaps({ date, ...options }));
  const gapSlots = gaps.flatMap((gap) => [gap.slot, createSlotInGap(gap, gap.end)]);
  // Without any free time, the form opens on the usual time and warns of it.
  const searchEnd = addDays(FIRST_DATE, dayCount);
  const defaultSlots =
    gaps.length > 0 ? [getDefaultSlot({ params: {}, searchEnd, ...options })] : [];
  const suggestions = await loadItems(
    createSuggestionsQuery({ resourceId, ...pickInterval(pickValue, 30) }),
  );
  return [...gapSlots, ...defaultSlots, ...suggestions].map(toInterval);
}

/** The server's refusals of `intervals`. Each accepted request is cancelled before the next. */
async function listRefusals({ api, resourceId }, intervals) {
  const refusals = [];
  for (const interval of intervals) {
    await api.post('/reservations', { resourceId, ...interval }).then(
      ({ id }) => api.post(`/reservations/${id}/cancel`, {}),
      ({ message }) => refusals.push({ interval, message }),
    );
  }
  return refusals;
}

test.each(SEEDS)('the server accepts every offered time of random schedule %i', async (seed) => {
  const pickValue = createPicker(seed);
  const schedule = await createRandomSchedule(pickValue);

  const intervals = await listOfferedIntervals(schedule, pickValue);

  expect(intervals).not.toEqual([]);
  expect(await listRefusals(schedule, intervals)).toEqual([]);
});
