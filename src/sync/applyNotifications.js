import { applyUnreadCount, insertNotifications } from '../queries/notifications';
import { queryGroups } from '../queries/queryGroups';
import { applyReportedStatus } from '../queries/reservationCopies';

/** The status that a notification reports for one reservation, or undefined. */
function getReportedStatus({ type, params = {} }) {
  // The notification of a series does not name the dates that it concerns.
  if (params.occurrenceCount > 1) return undefined;
  return type === 'reservation_no_show' ? 'cancelled' : params.status;
}

/** Writes delivered notifications to the cache, so that an offline phone shows what it announced. */
export function applyNotifications(cache, { items, unreadCount }) {
  insertNotifications(cache, items);
  if (unreadCount === undefined) cache.invalidateGroups(queryGroups.unreadCount);
  else applyUnreadCount(cache, unreadCount, items.filter(({ readAt }) => !readAt).length);

  for (const item of items) {
    const status = getReportedStatus(item);
    if (!status) continue;
    applyReportedStatus(cache, {
      reservationId: item.refId,
      status,
      ...(status === 'rejected' && { rejectReason: item.params.reason }),
    });
  }
}
