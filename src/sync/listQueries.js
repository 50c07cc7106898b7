import { fetchNotifications } from '../api/notifications';
import { fetchApprovals, fetchReservations } from '../api/reservations';
import { queryGroups } from '../stores/queryGroups';

export const UPCOMING = 'upcoming';
export const RESERVATIONS_PAGE_SIZE = 100;
// More than the longest series (104), so that every page completes at least one request.
const APPROVALS_PAGE_SIZE = 120;

export const approvalsQuery = {
  key: [queryGroups.approvals],
  loadPage: (http, cursor) => fetchApprovals(http, { limit: APPROVALS_PAGE_SIZE, cursor }),
};

export const notificationsQuery = {
  key: [queryGroups.notifications],
  loadPage: (http, cursor) => fetchNotifications(http, { cursor }),
};

/** The reservations that have not ended. `userId` is the signed-in user's, or null for everyone's. */
export function createUpcomingQuery({ resourceId = null, userId = null } = {}) {
  return {
    key: [queryGroups.reservations, UPCOMING, { resourceId, userId }],
    loadPage: (http, cursor) =>
      fetchReservations(http, {
        from: new Date().toISOString(),
        resourceId: resourceId ?? undefined,
        mine: userId ? true : undefined,
        limit: RESERVATIONS_PAGE_SIZE,
        cursor,
      }),
  };
}
