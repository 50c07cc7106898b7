// How a ReservationChange updates the paged lists of reservations.
import { mergePages, updatePages } from '../stores/queryPages';
import { compareByStart, matchesScope } from '../utils/reservations/reservationFilters';
import { isActive } from '../utils/reservations/statuses';
import { queryGroups } from './queryGroups';
import { UPCOMING } from './reservations';

/** For each kind of list that is sorted by start: whether a row belongs in it, given its key. */
const ROW_FILTERS = {
  [UPCOMING]: (row, scope) => matchesScope(row, scope),
  resourceDays: (row, resourceId) => row.resourceId === resourceId && isActive(row),
};

/** `copy` with the values of its row among `rows`, unless that row is older. */
export function patchRow(copy, rows) {
  const row = rows.find(({ id }) => id === copy.id);
  return row && row.version >= copy.version ? { ...copy, ...row } : copy;
}

export function patchRows(copies, { rows, removedIds }) {
  return copies.filter(({ id }) => !removedIds.includes(id)).map((copy) => patchRow(copy, rows));
}

/** The index of the page on which the server would list `row`; -1 when that page is not loaded. */
function findPageIndex(pages, row) {
  return pages.findIndex(
    ({ items, nextCursor }) =>
      !nextCursor || (items.length > 0 && compareByStart(row, items.at(-1)) <= 0),
  );
}

function patchSortedList(data, { rows, removedIds }, isListed) {
  const copiesById = new Map(mergePages(data).map((copy) => [copy.id, copy]));
  const replacedIds = new Set([...rows.map(({ id }) => id), ...removedIds]);
  const listedRows = rows
    .map((row) => patchRow(copiesById.get(row.id) ?? row, [row]))
    .filter(isListed);

  return updatePages(data, (items, pageIndex) =>
    [
      ...items.filter(({ id }) => !replacedIds.has(id)),
      ...listedRows.filter((row) => findPageIndex(data.pages, row) === pageIndex),
    ].sort(compareByStart),
  );
}

export function patchLists(cache, change) {
  cache.updateGroup(queryGroups.reservations, (data, [, kind, parameter]) =>
    ROW_FILTERS[kind]
      ? patchSortedList(data, change, (row) => ROW_FILTERS[kind](row, parameter))
      : updatePages(data, (items) => patchRows(items, change)),
  );
}

/** The other lists hold reservations that have started, and may lack one that just did. */
export function invalidateLists(cache, { rows }) {
  const startedRows = rows.filter(({ start }) => Date.parse(start) <= Date.now());
  cache.invalidateMatching(
    queryGroups.reservations,
    ({ key: [, kind] }) => !ROW_FILTERS[kind] && startedRows.length > 0,
  );
}
