import { act, render, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '../../src/App';
import { openTab } from './actions';
import { createNetwork } from './createNetwork';
import { createTestServices } from './createTestServices';

const CLOCK_STEP_MS = 1000;
// With an empty cache, the first launch of a worker includes Babel's transform of the app.
const LAUNCH_TIMEOUT_MS = 45_000;
const REQUEST_TIMEOUT_MS = 15_000;

const formatRoute = ({ method, url }) => `${method} ${new URL(url).pathname}`;

let closeCurrentApp = null;

/** Unmounts the running app, if any, and closes its connections. */
export async function closeApp() {
  await closeCurrentApp?.();
  closeCurrentApp = null;
}

/** Replaces the preset's inert AppState, and returns a function that changes the state. */
function mockAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  };
}

/** Stores what a completed sign-in leaves on the phone. */
function storeSession({ storage, secureStore }, baseUrl, user) {
  const preferences = { state: { lastServerUrl: baseUrl }, version: 1 };
  storage.items.set('slotline.preferences', JSON.stringify(preferences));
  secureStore.items.set('slotline.session', JSON.stringify({ baseUrl, ...user.session }));
}

/**
 * Renders the whole app, signed in as `user` when given, and waits for its first requests and
 * its socket.
 * `services` replaces single services; the other options go to createTestServices.
 */
export async function launchApp({
  server,
  user,
  trustsTestCa = true,
  services: serviceOverrides,
  ...deviceOptions
}) {
  await closeApp();
  const network = createNetwork(await global.loadTestHost().createNetworkClients({ trustsTestCa }));
  const { connectivity, transport, waitForRequests } = network;
  let services = {
    ...createTestServices(deviceOptions),
    connectivity,
    transport,
    ...serviceOverrides,
  };
  const changeAppState = mockAppState();
  const setAppState = (state) => act(async () => changeAppState(state));
  let rendering = null;

  async function startApp({ waitsForRequests = true } = {}) {
    services.splashScreen.hide.mockClear();
    rendering = render(<App services={services} />, { wrapper: network.wrapper });
    await waitFor(() => expect(services.splashScreen.hide).toHaveBeenCalled(), {
      interval: 10,
      timeout: LAUNCH_TIMEOUT_MS,
    });
    if (waitsForRequests) await waitForRequests();
  }

  function quit() {
    rendering?.unmount();
    rendering = null;
    // The app keeps one runtime per services object, and a new process has a new one.
    services = { ...services };
    network.dropSockets();
  }

  async function advanceClocks(stepMs) {
    await server.setTime(Date.now());
    await act(async () => jest.advanceTimersByTime(stepMs));
  }

  closeCurrentApp = () => {
    quit();
    return network.close();
  };
  if (user) storeSession(services, server.url, user);
  await startApp();

  return {
    get services() {
      return services;
    },
    notifications: services.notifications,
    requests: network.requests,
    waitForRequests,
    dropSockets: network.dropSockets,
    blockSocket: network.blockSocket,
    interceptResponses: network.interceptResponses,
    holdWrites: network.holdWrites,
    loseNextResponse: network.loseNextResponse,
    setConnected: (isConnected) => act(async () => network.setConnected(isConnected)),
    setAppState,
    quit,

    /** The requests sent to a route such as "POST /reservations". */
    listRequests: (route) => network.requests.filter((request) => formatRoute(request) === route),

    /** Sends the app to the background and back. */
    async resume() {
      await setAppState('background');
      await setAppState('active');
    },

    /** Force-quits the app and starts it again on the same storage. */
    async relaunch(options) {
      quit();
      await startApp(options);
    },

    /** Moves the clocks of the app and the server forward. Timers run, and their requests complete. */
    async advanceTime(durationMs) {
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= CLOCK_STEP_MS) {
        await waitForRequests();
        await advanceClocks(Math.min(CLOCK_STEP_MS, remainingMs));
      }
      await waitForRequests();
    },

    /** Waits until a request to `route` awaits its response, then moves the clocks to its timeout. */
    async timeOutRequest(route) {
      await waitFor(() => expect(network.listPendingRequests().map(formatRoute)).toContain(route));
      await advanceClocks(REQUEST_TIMEOUT_MS);
    },
  };
}

/** Launches the app, opens a tab and waits for its requests. */
export async function launchOnTab(tabName, options) {
  const app = await launchApp(options);
  await openTab(tabName);
  await app.waitForRequests();
  return app;
}
