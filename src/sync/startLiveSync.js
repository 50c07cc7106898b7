import { AppState } from 'react-native';

import { hasNetworkReturned } from '../stores/createConnectionStore';
import { requestPoll } from '../stores/createDeliveryStore';
import { createAccountSocket } from './createAccountSocket';
import { createNotificationDelivery } from './createNotificationDelivery';

/**
 * Keeps the socket and the notification source running while the app is in the foreground.
 * Returns a function that stops both.
 */
export function startLiveSync({ runtime, account }) {
  const socket = createAccountSocket({ runtime, account });
  const delivery = createNotificationDelivery({ runtime, account });
  let isRunning = false;

  function setRunning(shouldRun) {
    if (shouldRun === isRunning) return;
    isRunning = shouldRun;
    if (shouldRun) {
      delivery.start();
      socket.connect();
    } else {
      delivery.stop();
      socket.disconnect();
    }
  }

  // "inactive" counts as the foreground: iOS reports it under a system prompt or Control Centre.
  const applyAppState = (appState) => setRunning(appState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', applyAppState);

  const unsubscribeFromConnection = account.connectionStore.subscribe((state, previousState) => {
    // The socket may have died in an outage without closing, so the lists are polled again.
    if (state.failureCode) account.deliveryStore.setState({ socketOpenedAt: null });
    if (!isRunning || !hasNetworkReturned(state, previousState)) return;
    // A socket on the previous network can be dead without having closed.
    socket.connect();
    requestPoll(account.deliveryStore);
  });

  applyAppState(AppState.currentState);

  return function stopLiveSync() {
    appStateSubscription.remove();
    unsubscribeFromConnection();
    setRunning(false);
  };
}
