// How a ReservationChange updates the buffers and quotas in the cached availability. Only the
// server computes them.
import { fetchAvailability } from '../api/resources';
import { mergePages, updatePages } from '../stores/queryPages';
import { isWithinDayOf } from '../utils/time/isWithinDayOf';
import { filterOverlapping, getDayRange, toInterval, toTimeRange } from '../utils/time/timeRanges';
import { DAILY } from './availability';
import { getCachedUser } from './profile';
import { queryGroups } from './queryGroups';
import { getWindow, holdsAnyOf, listChangedIds } from './reservationIntervals';
import { getCachedRules } from './resources';

// The longest window that GET /availability takes for one resource is 366 days.
const MAX_DAILY_PAGE_COUNT = 13;

const isDaily = (key) => key[1] === DAILY;
/** Null for the availability of all resources. */
const getResourceId = (key) => (isDaily(key) ? key[2] : key[1]);
const coversResource = (key, resourceId) => [null, resourceId].includes(getResourceId(key));

/** Whether `reservation` counts towards a weekly quota of the signed-in user. */
export function usesOwnQuota(cache, { resourceId, userId }) {
  const hasQuota = Boolean(getCachedRules(cache, resourceId)?.weeklyQuotaMinutes);
  return hasQuota && userId === getCachedUser(cache)?.id;
}

/** Invalidates each availability whose buffers or quota `change` can alter, except `reloadedKey`. */
export function invalidateRuleResults(cache, change, reloadedKey) {
  const hasBuffer = (resourceId) => Boolean(getCachedRules(cache, resourceId)?.bufferMinutes);
  const changedIds = listChangedIds(change);

  function isAffected({ key, data }) {
    const rows = change.rows.filter(({ resourceId }) => coversResource(key, resourceId));
    const isInWindow = (row) => isDaily(key) || isWithinDayOf(toTimeRange(row), getWindow(key));
    const availabilities = (data?.pages ? mergePages(data) : data?.items) ?? [];
    return (
      rows.some(
        (row) => usesOwnQuota(cache, row) || (hasBuffer(row.resourceId) && isInWindow(row)),
      ) ||
      availabilities.some(
        (item) => hasBuffer(item.resourceId ?? getResourceId(key)) && holdsAnyOf(item, changedIds),
      )
    );
  }

  cache.invalidateMatching(
    queryGroups.availability,
    (entry) => entry.key !== reloadedKey && isAffected(entry),
  );
}

/**
 * The `{key, resourceId, range}` of the availability on screen that holds buffers or a quota of
 * `resourceId`, or undefined. One that is loading is left to its own request.
 */
export function findVisibleRuleResults(cache, resourceId) {
  const { bufferMinutes, weeklyQuotaMinutes } = getCachedRules(cache, resourceId) ?? {};
  const entry = cache
    .listActiveEntries(queryGroups.availability)
    .find(({ key, isFetching }) => !isFetching && coversResource(key, resourceId));
  if (!entry || !(bufferMinutes || weeklyQuotaMinutes)) return undefined;

  const { key, data } = entry;
  if (!isDaily(key)) return { key, resourceId, range: getWindow(key) };
  if (data.pages.length > MAX_DAILY_PAGE_COUNT) return undefined;
  const days = mergePages(data).map(({ id }) => getDayRange(id));
  return { key, resourceId, range: { start: days[0].start, end: days.at(-1).end } };
}

/** Requests the reservations `changedIds` together with a result of `findVisibleRuleResults`. */
export async function fetchRuleResults(http, { key, resourceId, range }, changedIds) {
  const { start: from, end: to } = toInterval(range);
  const page = await fetchAvailability(http, { resourceId, from, to, changedId: changedIds });
  return {
    rows: page.changedReservations,
    ruleResults: { key, range, availability: page.items[0] },
  };
}

/** Stores the buffers and quota weeks of `availability`, which covers `range`, in the entry `key`. */
export function patchRuleResults(cache, { key, range, availability }) {
  const isBuffer = ({ kind }) => kind === 'buffer';
  const buffers = availability.closed.filter(isBuffer);
  const patchItem = (item, itemRange) => ({
    ...item,
    closed: [
      ...item.closed.filter((interval) => !isBuffer(interval)),
      ...filterOverlapping(buffers, itemRange),
    ].sort((a, b) => Date.parse(a.start) - Date.parse(b.start)),
    quotaWeeks: filterOverlapping(availability.quotaWeeks, itemRange),
  });

  function patchDay(day) {
    const dayRange = getDayRange(day.id);
    return dayRange.start >= range.start && dayRange.end <= range.end
      ? patchItem(day, dayRange)
      : day;
  }
  const patchResource = (item) =>
    item.resourceId === availability.resourceId ? patchItem(item, range) : item;

  cache.updateGroup(queryGroups.availability, (data, entryKey) => {
    if (entryKey !== key) return data;
    return isDaily(key)
      ? updatePages(data, (days) => days.map(patchDay))
      : { ...data, items: data.items.map(patchResource) };
  });
}
