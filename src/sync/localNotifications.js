import { createTaskQueue } from '../utils/createTaskQueue';
import { describeNotification } from '../utils/notifications/describeNotification';
import { getNotificationSubject } from '../utils/notifications/notificationSubject';

const CURSOR_NAME = 'lastNotificationId';
const SUMMARY_ID = 'notification-summary';
export const MAX_SEPARATE_COUNT = 5;

// The app and the background poll can deliver at the same time.
const enqueueTask = createTaskQueue();

function getLocalNotificationId(notificationId) {
  return `notification-${notificationId}`;
}

/** What a local notification carries, for the tap that opens it and for its dismissal. */
export function toLocalData(notification) {
  return { notificationId: notification.id, ...getNotificationSubject(notification) };
}

/** The id of the newest notification that this phone has handled; null before the first sync. */
export async function readCursor(account) {
  return JSON.parse(await account.storage.getItem(CURSOR_NAME));
}

function buildLocalNotifications(items, formatters) {
  if (items.length > MAX_SEPARATE_COUNT) {
    const title = formatters.t('inbox.summaryTitle', { count: items.length });
    const latestTitle = describeNotification(items.at(-1), formatters).title;
    const body = formatters.t('inbox.summaryBody', { latestTitle });
    return [{ id: SUMMARY_ID, title, body, data: {} }];
  }
  return items.map((item) => {
    const { title, details } = describeNotification(item, formatters);
    const data = toLocalData(item);
    return { id: getLocalNotificationId(item.id), title, body: details.join('\n'), data };
  });
}

/**
 * Raises local notifications for the unread `items` above the stored cursor, then moves the cursor
 * past all of them. Items for which `isSilent(item)` is true only move the cursor.
 */
export function raiseNotifications({ runtime, account, items, isSilent }) {
  const { notifications } = runtime.services;
  return enqueueTask(async () => {
    const cursor = (await readCursor(account)) ?? 0;
    const newItems = items.filter((item) => item.id > cursor && !item.readAt && !isSilent(item));

    if (newItems.length > 0 && (await notifications.getPermission()) === 'granted') {
      for (const notification of buildLocalNotifications(newItems, runtime.getFormatters())) {
        if (!account.signal.aborted) await notifications.present(notification);
      }
    }
    await account.storage.setItem(CURSOR_NAME, String(Math.max(cursor, items.at(-1)?.id ?? 0)));
  });
}

/** Removes from the notification centre those for whose `toLocalData` `isDismissed` is true. */
export async function dismissNotifications(notifications, { isDismissed, includesSummary }) {
  const presented = await notifications.listPresented().catch(() => []);
  const dismissals = presented
    .filter(({ id, data }) => (id === SUMMARY_ID ? includesSummary : isDismissed(data ?? {})))
    .map(({ id }) => notifications.dismiss(id));
  await Promise.allSettled(dismissals);
}
