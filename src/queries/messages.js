import { fetchMessages } from '../api/messages';
import { queryGroups } from './queryGroups';

/** A resource's messages, newest first. */
export function createThreadQuery(resourceId) {
  return {
    key: [queryGroups.messages, resourceId],
    loadPage: (http, cursor) => fetchMessages(http, { resourceId, cursor }),
  };
}

export function insertMessage(cache, message) {
  cache.updateGroup(queryGroups.messages, (data, [, resourceId]) => {
    const [firstPage, ...olderPages] = data.pages;
    // A socket event can load the message before the response to its own request arrives.
    const isNewest = firstPage.items.every(({ id }) => id < message.id);
    if (resourceId !== message.resourceId || !isNewest) return data;
    return { pages: [{ ...firstPage, items: [message, ...firstPage.items] }, ...olderPages] };
  });
}
