import { fetchNewNotifications } from '../api/notifications';
import { createOwnReservationsQuery } from '../queries/ownReservations';
import { applyReservations } from '../queries/reservationCopies';
import { mergePages } from '../stores/queryPages';
import { applyNotifications } from './applyNotifications';
import { getRuntime } from './createRuntime';
import { raiseNotifications, readCursor } from './localNotifications';
import { reconcileReminders } from './reminders';

/** One run of the background task: raises new notifications, and updates badge and reminders. */
export async function pollInBackground(services) {
  const runtime = getRuntime(services);
  await runtime.restore();
  const { account } = runtime.sessionManager.store.getState();
  if (!account) return;

  const { http, cache, session } = account;
  const ownQuery = createOwnReservationsQuery(session.userId);
  const [{ items, unreadCount, isFirstSync }] = await Promise.all([
    fetchNewNotifications(http, await readCursor(account)),
    cache.fetchQuery(ownQuery),
  ]);

  applyNotifications(cache, { items: isFirstSync ? [] : items, unreadCount });
  await raiseNotifications({ runtime, account, items, isSilent: () => isFirstSync });
  if (!account.signal.aborted) await services.notifications.setBadgeCount(unreadCount);

  const ownData = cache.getData(ownQuery.key);
  if (!ownData) return;
  const reservations = mergePages(ownData);
  // The other saved lists hold copies of the reservations that the notifications report.
  if (items.length > 0) applyReservations(cache, reservations);
  await reconcileReminders({ runtime, account, reservations });
}
