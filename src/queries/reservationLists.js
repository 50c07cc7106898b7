// How a ReservationChange updates the paged lists of reservations.
import { mergePages, updatePages } from '../stores/queryPages';
import {
  compareByStart,
  matchesScope,
  startsBefore,
} from '../utils/reservations/reservationFilters';
import { isActive } from '../utils/reservations/statuses';
import { getCachedUser } from './profile';
import { queryGroups } from './queryGroups';
import { PAST, RESOURCE_DAYS, UPCOMING } from './reservations';

/** For each kind of sorted list: its order, and whether a row belongs in it, given its key. */
const LIST_RULES = {
  [UPCOMING]: (scope) => ({ compare: compareByStart, isListed: (row) => matchesScope(row, scope) }),
  [RESOURCE_DAYS]: (resourceId) => ({
    compare: compareByStart,
    isListed: (row) => row.resourceId === resourceId && isActive(row),
  }),
  [PAST]: (_, userId) => ({
    compare: (a, b) => compareByStart(b, a),
    isListed: (row) => row.userId === userId && startsBefore(row, Date.now()),
  }),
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
function findPageIndex(pages, row, compare) {
  return pages.findIndex(
    ({ items, nextCursor }) => !nextCursor || (items.length > 0 && compare(row, items.at(-1)) <= 0),
  );
}

function patchSortedList(data, { rows, removedIds }, { compare, isListed }) {
  const copiesById = new Map(mergePages(data).map((copy) => [copy.id, copy]));
  const replacedIds = new Set([...rows.map(({ id }) => id), ...removedIds]);
  const listedRows = rows
    .map((row) => patchRow(copiesById.get(row.id) ?? row, [row]))
    .filter(isListed);

  return updatePages(data, (items, pageIndex) =>
    [
      ...items.filter(({ id }) => !replacedIds.has(id)),
      ...listedRows.filter((row) => findPageIndex(data.pages, row, compare) === pageIndex),
    ].sort(compare),
  );
}

/** A list without rules, that of a blackout, cannot gain a row. */
export function patchLists(cache, change) {
  const userId = getCachedUser(cache)?.id;
  cache.updateGroup(queryGroups.reservations, (data, [, kind, parameter]) =>
    LIST_RULES[kind]
      ? patchSortedList(data, change, LIST_RULES[kind](parameter, userId))
      : updatePages(data, (items) => patchRows(items, change)),
  );
}
