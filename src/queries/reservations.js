import dayjs from 'dayjs';

import { MAX_PAGE_SIZE } from '../api/createHttpClient';
import { fetchExtensions, fetchReservation, fetchReservations } from '../api/reservations';
import { ACTIVE_STATUSES } from '../utils/reservations/statuses';
import { queryGroups } from './queryGroups';

// The second element of a list's key.
export const UPCOMING = 'upcoming';
export const PAST = 'past';
export const RESOURCE_DAYS = 'resourceDays';

const PAGE_SIZE = 100;

/** One reservation with its history. */
export function createReservationQuery(reservationId) {
  return {
    key: [queryGroups.reservation, reservationId],
    load: (http) => fetchReservation(http, reservationId),
  };
}

/** The intervals by which the owner can extend a reservation. */
export function createExtensionsQuery(reservationId) {
  return {
    key: [queryGroups.suggestions, 'extensions', reservationId],
    isPersistent: false,
    load: (http) => fetchExtensions(http, reservationId),
  };
}

/** The reservations that have not ended. `userId` is the signed-in user's, or null for everyone's. */
export function createUpcomingQuery({ resourceId = null, userId = null } = {}) {
  return {
    key: [queryGroups.reservations, UPCOMING, { resourceId, userId }],
    loadPage: (http, cursor) =>
      fetchReservations(http, {
        from: new Date().toISOString(),
        resourceId: resourceId ?? undefined,
        mine: userId ? true : undefined,
        limit: PAGE_SIZE,
        cursor,
      }),
  };
}

/** The user's reservations that have started, newest first. */
export const pastReservationsQuery = {
  key: [queryGroups.reservations, PAST],
  loadPage: (http, cursor) =>
    fetchReservations(http, {
      to: new Date().toISOString(),
      mine: true,
      order: 'desc',
      limit: PAGE_SIZE,
      cursor,
    }),
};

/** One resource's pending and approved reservations, from the start of today. */
export function createResourceReservationsQuery(resourceId) {
  return {
    key: [queryGroups.reservations, RESOURCE_DAYS, resourceId],
    loadPage: (http, cursor) =>
      fetchReservations(http, {
        resourceId,
        from: dayjs().startOf('day').toISOString(),
        status: ACTIVE_STATUSES,
        limit: MAX_PAGE_SIZE,
        cursor,
      }),
  };
}
