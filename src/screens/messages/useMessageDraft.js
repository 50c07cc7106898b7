import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createMessage } from '../../api/messages';
import { useAccount } from '../../hooks/account/useAccount';
import { useMutation } from '../../hooks/useMutation';
import { useServices } from '../../hooks/useRuntime';
import { insertMessage, invalidateThread } from '../../queries/messages';
import { isSocketOpen } from '../../stores/createDeliveryStore';
import { updateDraft } from '../../stores/createDraftStore';
import { findReusedKeyError } from '../../utils/findReusedKeyError';
import { useLatestCallback } from '../../utils/useLatestCallback';
import { isAttemptDelivered, removeSentText } from './messageDraft';

const EMPTY_DRAFT = { text: '', attempt: null };

/**
 * The thread's unsent `text`, which survives a restart, and the mutation `sending`, whose
 * `run(body)` posts it. A send without a response keeps its idempotency key until the thread or the
 * server shows its outcome, or the text is cleared. `isEarlierTextDelivered` means that such a send
 * arrived, and that the user has changed the text since.
 * @param {object} thread The result of `useThread`.
 * @param {() => void} onDelivered Called once for each message that is known to have arrived.
 */
export function useMessageDraft(resourceId, thread, onDelivered) {
  const { http, cache, deliveryStore, draftStore, session } = useAccount();
  const { createUuid } = useServices();
  const selectDraft = (drafts) => drafts[resourceId] ?? EMPTY_DRAFT;
  const { text, attempt } = useStore(draftStore, selectDraft);
  const [isEarlierTextDelivered, setIsEarlierTextDelivered] = useState(false);

  const getDraft = () => selectDraft(draftStore.getState());
  const changeDraft = (changes) => updateDraft(draftStore, resourceId, changes);
  const reportDelivery = useLatestCallback(onDelivered);

  function finishAttempt({ remainingText, isTextChanged }) {
    changeDraft({ text: remainingText, attempt: null });
    setIsEarlierTextDelivered(isTextChanged);
    reportDelivery();
  }

  const sending = useMutation(async (body) => {
    const firstAttempt = { idempotencyKey: createUuid(), afterId: thread.firstPage?.syncedId };
    const newAttempt = { ...(getDraft().attempt ?? firstAttempt), body };
    changeDraft({ attempt: newAttempt });
    setIsEarlierTextDelivered(false);
    try {
      const message = await createMessage(http, { resourceId, body }, newAttempt.idempotencyKey);
      insertMessage(cache, message);
      // The socket's event, if one can arrive, loads the messages that precede this one.
      if (!isSocketOpen(deliveryStore)) invalidateThread(cache, resourceId);
      finishAttempt({ remainingText: removeSentText(getDraft().text, body), isTextChanged: false });
    } catch (error) {
      // The message may have been stored, or the resource may be gone.
      invalidateThread(cache, resourceId);
      if (!findReusedKeyError(error)) throw error;
      finishAttempt({ remainingText: getDraft().text, isTextChanged: true });
    }
  });

  const isDelivered =
    !sending.isPending && isAttemptDelivered(attempt, thread.items, session.userId);
  const finishDeliveredAttempt = useLatestCallback(() => {
    const isTextChanged = text.trim() !== attempt.body;
    sending.clearError();
    finishAttempt({ remainingText: isTextChanged ? text : '', isTextChanged });
  });
  useEffect(() => {
    if (isDelivered) finishDeliveredAttempt();
  }, [isDelivered, finishDeliveredAttempt]);

  function setText(newText) {
    const isCleared = newText.trim() === '';
    // After a clear, the same words are a new message and must not replay the earlier send.
    changeDraft(isCleared ? { text: newText, attempt: null } : { text: newText });
    if (isCleared) setIsEarlierTextDelivered(false);
    sending.clearError();
  }

  return { text, setText, sending, isEarlierTextDelivered };
}
