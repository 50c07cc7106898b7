import { createStore } from 'zustand';

/**
 * What the screens tell notification delivery. `visibleThreadId` is the resource id of the thread
 * on screen. Each increment of `pollRequestCount` asks the notification source for a poll.
 */
export function createDeliveryStore() {
  return createStore(() => ({ visibleThreadId: null, pollRequestCount: 0 }));
}

export function requestPoll(deliveryStore) {
  deliveryStore.setState(({ pollRequestCount }) => ({ pollRequestCount: pollRequestCount + 1 }));
}

export function subscribeToPollRequests(deliveryStore, listener) {
  return deliveryStore.subscribe((state, previousState) => {
    if (state.pollRequestCount !== previousState.pollRequestCount) listener();
  });
}
