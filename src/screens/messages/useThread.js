import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { createMessage } from '../../api/messages';
import { useAccount } from '../../hooks/account/useAccount';
import { useMutation } from '../../hooks/useMutation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useServices } from '../../hooks/useRuntime';
import { createThreadQuery, insertMessage } from '../../queries/messages';
import { queryGroups } from '../../queries/queryGroups';
import { updateDraft } from '../../stores/createDraftStore';
import { removeSentText } from './messageDraft';

/** A resource's messages, newest first. While it is on screen they raise no notification. */
export function useThread(resourceId) {
  const { deliveryStore } = useAccount();
  useFocusEffect(
    useCallback(() => {
      deliveryStore.setState({ visibleThreadId: resourceId });
      return () => deliveryStore.setState({ visibleThreadId: null });
    }, [deliveryStore, resourceId]),
  );

  return usePagedQuery(createThreadQuery(resourceId));
}

/** The thread's unsent text and its setter, in the manner of `useState`. It survives a restart. */
export function useDraft(resourceId) {
  const { draftStore } = useAccount();
  const draftText = useStore(draftStore, (drafts) => drafts[resourceId]?.text ?? '');
  return [draftText, (text) => updateDraft(draftStore, resourceId, { text })];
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
