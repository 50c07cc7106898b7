import { createStore } from 'zustand';

const NO_ANNOUNCEMENTS = { messageIds: [], reservationIds: [] };

/**
 * What the screens, the socket and notification delivery tell each other. `visibleThreadId` is the
 * resource id of the thread on screen. Each increment of `pollRequestCount` asks the notification
 * source for a poll. `socketOpenedAt` is null unless a socket is known to be open. `announced`
 * holds the ids of the rows whose socket events have been handled since the last poll began.
 */
export function createDeliveryStore() {
  return createStore(() => ({
    visibleThreadId: null,
    pollRequestCount: 0,
    socketOpenedAt: null,
    announced: NO_ANNOUNCEMENTS,
  }));
}

export function requestPoll(deliveryStore) {
  deliveryStore.setState(({ pollRequestCount }) => ({ pollRequestCount: pollRequestCount + 1 }));
}

export function subscribeToPollRequests(deliveryStore, listener) {
  return deliveryStore.subscribe((state, previousState) => {
    if (state.pollRequestCount !== previousState.pollRequestCount) listener();
  });
}

export function isSocketOpen(deliveryStore) {
  return deliveryStore.getState().socketOpenedAt !== null;
}

/** Whether the socket has reported every change since a request that began at `requestTime`. */
export function isCoveredBySocket(deliveryStore, requestTime) {
  return isSocketOpen(deliveryStore) && requestTime > deliveryStore.getState().socketOpenedAt;
}

export function recordAnnouncement(deliveryStore, { messageIds = [], reservationIds = [] }) {
  deliveryStore.setState(({ announced }) => ({
    announced: {
      messageIds: [...announced.messageIds, ...messageIds],
      reservationIds: [...announced.reservationIds, ...reservationIds],
    },
  }));
}

/** Returns the recorded announcements and clears them. */
export function takeAnnouncements(deliveryStore) {
  const { announced } = deliveryStore.getState();
  deliveryStore.setState({ announced: NO_ANNOUNCEMENTS });
  return announced;
}
