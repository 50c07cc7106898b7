// A reservation has copies in several cached results. These functions keep them equal.
import { listPageItems, mergePages } from '../stores/queryPages';
import { compareByStart } from '../utils/reservations/reservationFilters';
import { isActive, isPending } from '../utils/reservations/statuses';
import { queryGroups } from './queryGroups';
import { patchDayBars } from './reservationIntervals';
import { patchLists, patchRow, patchRows } from './reservationLists';
import { invalidateReviews, patchAssessments, patchQueue } from './reservationReviews';
import { invalidateRuleResults, patchRuleResults } from './reservationRules';
import { invalidateSearches } from './reservationSearches';

/** For each group that holds reservations, the function that lists those of one result. */
const ROW_READERS = {
  [queryGroups.reservation]: (reservation) => [reservation],
  [queryGroups.series]: (series) => series.items,
  [queryGroups.approvals]: listPageItems,
  [queryGroups.reservations]: listPageItems,
};

/** The cached copy of a reservation with the highest version. `entries` is the cache's state. */
export function findCachedReservation(entries, reservationId) {
  let latest;
  for (const { key, data } of Object.values(entries)) {
    const copy = data && ROW_READERS[key[0]]?.(data).find((row) => row.id === reservationId);
    if (copy && (!latest || copy.version > latest.version)) latest = copy;
  }
  return latest;
}

/** The entries of the cache's state that hold a loaded list of reservations. */
export function selectListEntries(entries) {
  return Object.fromEntries(
    Object.entries(entries).filter(
      ([, { key, data }]) => data && key[0] === queryGroups.reservations,
    ),
  );
}

/** The lists in the result of `selectListEntries`, oldest response first. */
export function readCachedLists(listEntries) {
  return Object.values(listEntries)
    .map(({ key, data, updatedAt }) => ({
      key,
      rows: mergePages(data),
      hasMore: Boolean(data.pages.at(-1).nextCursor),
      updatedAt,
    }))
    .sort((a, b) => a.updatedAt - b.updatedAt);
}

/**
 * @typedef {object} ReservationChange
 * @property {object[]} rows The reservations as the server has them now.
 * @property {number[]} removedIds The reservations that the user may no longer see.
 */

function patchCopies(cache, change, detailRows = change.rows) {
  cache.updateGroup(queryGroups.reservation, (detail) => patchRow(detail, detailRows));
  cache.updateGroup(queryGroups.series, (series, [, seriesId]) => {
    const items = patchRows(series.items, change).sort(compareByStart);
    const isChanged =
      change.rows.some((row) => row.seriesId === seriesId) || items.length < series.items.length;
    return isChanged ? { ...series, items } : series;
  });
  patchLists(cache, change);
  patchQueue(cache, change);
  patchDayBars(cache, change);
}

/** A detail holds the history, which a row of a list or of a write does not bring. */
function invalidateDetails(cache, rows, removedIds) {
  cache.invalidateMatching(
    queryGroups.reservation,
    ({ key: [, id], data }) =>
      removedIds.includes(id) ||
      rows.some((row) => row.id === id && !row.history && !(data?.version >= row.version)),
  );
}

/**
 * Applies the results of a write or of an event to every cached copy, and invalidates only the
 * results that cannot be derived from them.
 * @param {object} [computed] What the server computed after the change: the `approvalPage` of
 *   `fetchApprovalChanges`, or the `ruleResults` of `fetchRuleResults`.
 */
export function applyReservations(cache, reservations, removedIds = [], computed = {}) {
  const { approvalPage, ruleResults } = computed;
  const findCopy = (id) => findCachedReservation(cache.store.getState(), id);
  // The response to a write can arrive after the event of a later change.
  const detailRows = reservations.filter(({ id, version }) => !(findCopy(id)?.version > version));
  const rows = detailRows.map(({ history, competingRequests, ...row }) => row);
  const change = { rows, removedIds };
  // A moved or removed reservation also affects the time that it held before.
  const previousRows = [...rows.map(({ id }) => id), ...removedIds].map(findCopy).filter(Boolean);

  invalidateDetails(cache, detailRows, removedIds);
  invalidateReviews(cache, change, previousRows, approvalPage?.items);
  invalidateRuleResults(cache, change, ruleResults?.key);
  invalidateSearches(cache, change, previousRows);
  patchCopies(cache, change, detailRows);
  if (approvalPage) patchAssessments(cache, change, approvalPage);
  if (ruleResults) patchRuleResults(cache, ruleResults);
}

export function applyReservation(cache, reservation) {
  applyReservations(cache, [reservation]);
}

/** Shows a status that a notification reports, so that it holds even if no request succeeds. */
export function applyReportedStatus(cache, { reservationId, ...changes }) {
  const copy = findCachedReservation(cache.store.getState(), reservationId);
  // A status only moves forward, so a late notification cannot revive a final one.
  if (!copy || !isActive(copy) || isPending(changes) || copy.status === changes.status) return;
  const { history, ...row } = copy;
  patchCopies(cache, { rows: [{ ...row, ...changes }], removedIds: [] });
}
