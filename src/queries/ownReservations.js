import { MAX_SAVED_PAGE_COUNT } from '../stores/createCachePersistence';
import { createUpcomingQuery } from './reservations';

/** The user's upcoming reservations, with every page that the device can save. */
export function createOwnReservationsQuery(userId) {
  return { ...createUpcomingQuery({ userId }), minPageCount: MAX_SAVED_PAGE_COUNT };
}
