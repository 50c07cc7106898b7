import { createStore } from 'zustand';

/**
 * `isConnected` is the device's network state. `failureCode` names why the last request got no
 * usable answer, and is null once the server has answered.
 */
export function createConnectionStore() {
  return createStore(() => ({ isConnected: true, failureCode: null }));
}

export function selectIsOffline({ isConnected, failureCode }) {
  return !isConnected || failureCode !== null;
}

export function hasNetworkReturned(state, previousState) {
  return state.isConnected && !previousState.isConnected;
}
