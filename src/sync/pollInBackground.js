import { fetchNewNotifications } from '../api/notifications';
import { remindersQuery } from '../queries/reminders';
import { getQueryId } from '../stores/createQueryCache';
import { createRuntime } from './createRuntime';
import { raiseNotifications, readCursor } from './localNotifications';
import { reconcileReminders } from './reminders';

/** One run of the background task: raises new notifications, and updates badge and reminders. */
export async function pollInBackground(services) {
  const runtime = createRuntime(services);
  await runtime.restore();
  const { account } = runtime.sessionManager.store.getState();
  if (!account) return;

  const [{ items, unreadCount, isFirstSync }, upcoming] = await Promise.all([
    fetchNewNotifications(account.http, await readCursor(account)),
    remindersQuery.load(account.http),
  ]);
  // The open app has its own runtime, so a sign-out there does not abort these requests.
  if (!(await runtime.sessionManager.isSessionStored(account.session))) return;

  await raiseNotifications({ runtime, account, items, isSilent: () => isFirstSync });
  await services.notifications.setBadgeCount(unreadCount);
  // Cached, because an offline launch would otherwise restore the reminders of an older list.
  await account.cache.fetchQuery(getQueryId(remindersQuery.key), async () => upcoming);
  await reconcileReminders({ runtime, account, reservations: upcoming.items });
}
