import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // By default NetInfo probes a Google host on iOS. This call must precede any other use.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while the state is unknown; the next request then decides.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
