import { fetchReservations } from '../api/reservations';
import { queryGroups } from './queryGroups';

// iOS keeps at most 64 scheduled notifications for an app.
export const MAX_REMINDER_COUNT = 60;

/** The user's next approved reservations, by start. The limit allows for those in progress. */
export const remindersQuery = {
  key: [queryGroups.reminders],
  load: (http) =>
    fetchReservations(http, {
      mine: true,
      status: 'approved',
      from: new Date().toISOString(),
      limit: 2 * MAX_REMINDER_COUNT,
    }),
};
