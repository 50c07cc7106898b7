import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { setSubscription } from '../../api/messages';
import { useAccount } from '../../hooks/account/useAccount';
import { useMutation } from '../../hooks/useMutation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { applySubscription, createThreadQuery } from '../../queries/messages';
import { requestPoll } from '../../stores/createDeliveryStore';

/** A resource's messages, newest first. While it is on screen they raise no notification. */
export function useThread(resourceId) {
  const { deliveryStore } = useAccount();
  useFocusEffect(
    useCallback(() => {
      deliveryStore.setState({ visibleThreadId: resourceId });
      return () => {
        deliveryStore.setState({ visibleThreadId: null });
        // The notifications of this thread were not polled while it was on screen.
        requestPoll(deliveryStore);
      };
    }, [deliveryStore, resourceId]),
  );

  return usePagedQuery(createThreadQuery(resourceId));
}

/** `run('following' | 'muted')` sets whether the thread's messages notify the user. */
export function useSubscriptionChange(resourceId) {
  const { http, cache } = useAccount();
  return useMutation(async (state) => {
    await setSubscription(http, resourceId, state);
    applySubscription(cache, resourceId, state);
  });
}
