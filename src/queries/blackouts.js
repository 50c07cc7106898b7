import { fetchBlackout, fetchBlackouts } from '../api/blackouts';
import { compareByStart } from '../utils/reservations/reservationFilters';
import { queryGroups } from './queryGroups';

/** A resource's current and future blackouts. */
export function createBlackoutsQuery(resourceId) {
  return {
    key: [queryGroups.blackouts, resourceId],
    load: (http) => fetchBlackouts(http, resourceId),
  };
}

/** `unlistedCount` is the number of reservations beyond the server's limit for that list. */
function toAffectedPage({ affectedReservations, affectedCount, ...blackout }) {
  const unlistedCount = affectedCount - affectedReservations.length;
  return { blackout, unlistedCount, items: affectedReservations, nextCursor: null };
}

/** A blackout's reservations as a list of one page, so that it follows their changes. */
export function createAffectedQuery(resourceId, blackoutId) {
  return {
    key: [queryGroups.reservations, 'blackout', blackoutId],
    loadPage: async (http) => toAffectedPage(await fetchBlackout(http, resourceId, blackoutId)),
  };
}

function updateBlackouts(cache, resourceId, update) {
  cache.updateGroup(queryGroups.blackouts, (list, [, listResourceId]) =>
    listResourceId === resourceId ? { ...list, items: update(list.items) } : list,
  );
}

/** Stores the response to a create: in the resource's list, and as its affected reservations. */
export function insertBlackout(cache, createdBlackout) {
  const page = toAffectedPage(createdBlackout);
  const { blackout } = page;
  cache.setData(createAffectedQuery(blackout.resourceId, blackout.id).key, { pages: [page] });
  updateBlackouts(cache, blackout.resourceId, (blackouts) =>
    [...blackouts.filter(({ id }) => id !== blackout.id), blackout].sort(compareByStart),
  );
}

export function removeBlackout(cache, blackout) {
  updateBlackouts(cache, blackout.resourceId, (blackouts) =>
    blackouts.filter(({ id }) => id !== blackout.id),
  );
}
