import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { createMessage, fetchMessages } from '../../api/messages';
import { updateDraft } from '../../stores/createDraftStore';
import { queryGroups } from '../../stores/queryGroups';
import { removeSentText } from '../../utils/messages/messageDraft';
import { useAccount } from '../account/useAccount';
import { useMutation } from '../useMutation';
import { usePagedQuery } from '../usePagedQuery';
import { useServices } from '../useRuntime';

/** A resource's messages, newest first. While it is on screen they raise no notification. */
export function useThread(resourceId) {
  const { deliveryStore } = useAccount();
  useFocusEffect(
    useCallback(() => {
      deliveryStore.setState({ visibleThreadId: resourceId });
      return () => deliveryStore.setState({ visibleThreadId: null });
    }, [deliveryStore, resourceId]),
  );

  return usePagedQuery({
    key: [queryGroups.messages, resourceId],
    loadPage: (http, cursor) => fetchMessages(http, { resourceId, cursor }),
  });
}

/** The thread's unsent text and its setter, in the manner of `useState`. It survives a restart. */
export function useDraft(resourceId) {
  const { draftStore } = useAccount();
  const draftText = useStore(draftStore, (drafts) => drafts[resourceId]?.text ?? '');
  return [draftText, (text) => updateDraft(draftStore, resourceId, { text })];
}

function insertMessage(cache, message) {
  cache.updateGroup(queryGroups.messages, (data, [, resourceId]) => {
    const [firstPage, ...olderPages] = data.pages;
    // A socket event can load the message before the response to its own request arrives.
    const isNewest = firstPage.items.every(({ id }) => id < message.id);
    if (resourceId !== message.resourceId || !isNewest) return data;
    return { pages: [{ ...firstPage, items: [message, ...firstPage.items] }, ...olderPages] };
  });
}

/** `run(body)` posts a message, and removes it from the draft once the server confirms it. */
export function useSendMessage(resourceId) {
  const { http, cache, draftStore } = useAccount();
  const { createUuid } = useServices();
  const getDraft = () => draftStore.getState()[resourceId];

  // Unlike useIdempotentWrite, this stores the key with the draft, which outlives the screen.
  function getIdempotencyKey(body) {
    if (getDraft().attempt?.body !== body) {
      updateDraft(draftStore, resourceId, { attempt: { body, idempotencyKey: createUuid() } });
    }
    return getDraft().attempt.idempotencyKey;
  }

  return useMutation(async (body) => {
    try {
      const message = await createMessage(http, { resourceId, body }, getIdempotencyKey(body));
      const text = removeSentText(getDraft().text, body);
      updateDraft(draftStore, resourceId, { text, attempt: null });
      insertMessage(cache, message);
      return message;
    } finally {
      // After a failure too: the message may have been stored, or the resource may be gone.
      cache.invalidateQuery([queryGroups.messages, resourceId]);
    }
  });
}
