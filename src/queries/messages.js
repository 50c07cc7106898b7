import { MAX_PAGE_SIZE } from '../api/createHttpClient';
import { fetchMessages } from '../api/messages';
import { queryGroups } from './queryGroups';

// New messages join the first page, so a thread that is never reloaded would grow without end.
const MAX_FIRST_PAGE_LENGTH = 1000;

function mergeMessages(messages, newMessages) {
  const messagesById = new Map([...messages, ...newMessages].map((item) => [item.id, item]));
  return [...messagesById.values()].sort((a, b) => b.id - a.id);
}

function updateFirstPage({ pages: [firstPage, ...olderPages] }, getChanges) {
  return { pages: [{ ...firstPage, ...getChanges(firstPage) }, ...olderPages] };
}

/**
 * A resource's messages, newest first. The first page's `syncedId` is the id up to which none is
 * missing. The user's own reply can lie above it until the messages before that reply have loaded.
 */
export function createThreadQuery(resourceId) {
  async function loadPage(http, cursor) {
    const page = await fetchMessages(http, { resourceId, cursor });
    return { ...page, syncedId: page.items[0]?.id ?? 0 };
  }

  async function loadChanges(http, data) {
    const loadNewestPage = async () => ({ pages: [await loadPage(http)] });
    const { syncedId, items: loadedItems } = data.pages[0];
    if (syncedId === undefined || loadedItems.length > MAX_FIRST_PAGE_LENGTH) {
      return loadNewestPage();
    }

    const params = { resourceId, afterId: syncedId, limit: MAX_PAGE_SIZE };
    const { items, nextCursor, ...subscriptionFields } = await fetchMessages(http, params);
    if (nextCursor) return loadNewestPage();
    return updateFirstPage(data, () => ({
      ...subscriptionFields,
      items: mergeMessages(loadedItems, items),
      syncedId: items.at(-1)?.id ?? syncedId,
    }));
  }

  return { key: [queryGroups.messages, resourceId], loadPage, loadChanges };
}

function updateThread(cache, resourceId, getChanges) {
  cache.updateGroup(queryGroups.messages, (data, [, threadId]) =>
    threadId === resourceId ? updateFirstPage(data, getChanges) : data,
  );
}

export function invalidateThread(cache, resourceId) {
  cache.invalidateQuery(createThreadQuery(resourceId).key);
}

export function insertMessage(cache, message) {
  updateThread(cache, message.resourceId, ({ items }) => ({
    items: mergeMessages(items, [message]),
  }));
}

/** @param {'following' | 'muted'} subscription */
export function applySubscription(cache, resourceId, subscription) {
  updateThread(cache, resourceId, () => ({
    subscription,
    isRecipient: subscription === 'following',
  }));
}
