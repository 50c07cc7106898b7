import { fetchNewNotifications } from '../api/notifications';

export const POLL_INTERVAL_MS = 60_000;

/**
 * @typedef {object} NotificationSource
 * @property {(lastId: ?number, onItems: Function) => void} start Calls `onItems(items, options)`
 *   with the notifications above `lastId`, in ascending order and once each. When `lastId` is null,
 *   a call with `options.isFirstSync` reports the newest existing one, if any.
 *   `options.unreadCount` is the server's count, when the source knows it.
 * @property {() => void} stop
 */

/**
 * Polls on `start`, every 60 seconds, and on each poll request. `onPollStart()` precedes each poll,
 * and `onUnreadCount(count)` follows one that found no notification.
 * @returns {NotificationSource}
 */
export function createPollingSource({ http, subscribeToPollRequests, onPollStart, onUnreadCount }) {
  let stopPolling = () => {};

  function start(initialLastId, onItems) {
    let lastId = initialLastId;
    let isStopped = false;
    let isPolling = false;
    let isPollRequested = false;

    async function pollOnce() {
      onPollStart?.();
      const { items, unreadCount, isFirstSync } = await fetchNewNotifications(http, lastId);
      if (isStopped) return;
      lastId = items.at(-1)?.id ?? lastId ?? 0;
      if (items.length > 0 || isFirstSync) await onItems(items, { isFirstSync, unreadCount });
      else onUnreadCount(unreadCount);
    }

    // A request during a poll runs after it: that poll's response may predate the request's cause.
    async function requestPoll() {
      isPollRequested = true;
      if (isPolling) return;
      isPolling = true;
      while (isPollRequested && !isStopped) {
        isPollRequested = false;
        // The HTTP client records the failure, and the next poll repeats the attempt.
        await pollOnce().catch(() => {});
      }
      isPolling = false;
    }

    stopPolling();
    const timer = setInterval(requestPoll, POLL_INTERVAL_MS);
    const unsubscribe = subscribeToPollRequests(requestPoll);
    stopPolling = () => {
      isStopped = true;
      clearInterval(timer);
      unsubscribe();
    };
    requestPoll();
  }

  return { start, stop: () => stopPolling() };
}
