import { isInGroup } from '../stores/createQueryCache';
import { queryGroups, scheduleGroups } from './queryGroups';

const listPagedRows = ({ pages }) => pages.flatMap((page) => page.items);

/** For each group that holds reservations, the function that lists those of one result. */
const ROW_READERS = Object.entries({
  [queryGroups.reservation]: (reservation) => [reservation],
  [queryGroups.series]: (series) => series.items,
  [queryGroups.approvals]: listPagedRows,
  [queryGroups.reservations]: listPagedRows,
});

/** The cached copy of a reservation with the highest version. `entries` is the cache's state. */
export function findCachedReservation(entries, reservationId) {
  let latest;
  for (const [id, { data }] of Object.entries(entries)) {
    const listRows = data && ROW_READERS.find(([group]) => isInGroup(id, group))?.[1];
    const copy = listRows && listRows(data).find((row) => row.id === reservationId);
    if (copy && (!latest || copy.version > latest.version)) latest = copy;
  }
  return latest;
}

/** The entries of the cache's state that hold a loaded list of reservations. */
export function selectListEntries(entries) {
  return Object.fromEntries(
    Object.entries(entries).filter(
      ([id, { data }]) => data && isInGroup(id, queryGroups.reservations),
    ),
  );
}

/** The lists in the result of `selectListEntries`, oldest response first. */
export function readCachedLists(listEntries) {
  return Object.entries(listEntries)
    .map(([id, { data, updatedAt }]) => ({
      key: JSON.parse(id),
      rows: listPagedRows(data),
      hasMore: Boolean(data.pages.at(-1).nextCursor),
      updatedAt,
    }))
    .sort((a, b) => a.updatedAt - b.updatedAt);
}

/** Writes the results of a write over their cached copies, and reloads what depends on them. */
export function applyReservations(cache, reservations) {
  const reservationsById = new Map(reservations.map((row) => [row.id, row]));
  const patchRow = (row) =>
    reservationsById.has(row.id) ? { ...row, ...reservationsById.get(row.id) } : row;

  cache.updateGroup(queryGroups.reservation, patchRow);
  cache.updateGroup(queryGroups.series, (series) => ({
    ...series,
    items: series.items.map(patchRow),
  }));
  cache.updateItems(queryGroups.reservations, (rows) => rows.map(patchRow));
  cache.updateItems(queryGroups.approvals, (rows) =>
    rows.map(patchRow).filter(({ status }) => status === 'pending'),
  );
  cache.invalidateGroups(...scheduleGroups);
}

export function applyReservation(cache, reservation) {
  applyReservations(cache, [reservation]);
}
