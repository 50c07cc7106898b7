import { screen } from '@testing-library/react-native';

import { createConnectivity } from '../../src/services/createConnectivity';
import { launchApp, setUpServer, signIn } from '../support';
import { createScreenData, visitEveryList, visitEveryScreen } from '../support/visitScreens';

// Only the native half is replaced, so the journey runs NetInfo's own reachability logic.
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeInterface', () => ({
  __esModule: true,
  default: {
    configure() {},
    getCurrentState: async () => ({ isConnected: true }),
    eventEmitter: { addListener: () => ({ remove() {} }) },
  },
}));

const server = setUpServer();

async function launchWithScreenData() {
  return launchApp({ server, user: await createScreenData(server) });
}

/** The pressable and editable native elements that are mounted. */
function listControls() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) =>
      typeof type === 'string' &&
      (type === 'TextInput' || (props.onClick && props.accessible !== false)),
  );
}

function hasRoleAndName(element) {
  const { type, props } = element;
  const hasRole = type === 'TextInput' || props.role || props.accessibilityRole;
  const hasText = element.findAllByType('Text').some((text) => !text.props['aria-hidden']);
  return hasRole && (props['aria-label'] || props.accessibilityLabel || hasText);
}

test('a journey from sign-in through every screen contacts only the chosen server', async () => {
  const globalFetch = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));
  const user = await createScreenData(server);
  const app = await launchApp({ server, services: { connectivity: createConnectivity() } });

  await signIn(server, user);
  await visitEveryScreen(app);

  const hosts = new Set(app.requests.map(({ url }) => new URL(url).host));
  expect([...hosts]).toEqual([new URL(server.url).host]);
  expect(globalFetch).not.toHaveBeenCalled();
});

test('every control has a role and a name', async () => {
  const app = await launchWithScreenData();

  await visitEveryScreen(app, (name) => {
    const controls = listControls();
    const unlabelledCount = controls.filter((control) => !hasRoleAndName(control)).length;
    expect(controls.length).toBeGreaterThan(4);
    expect({ name, unlabelledCount }).toEqual({ name, unlabelledCount: 0 });
  });
});

test('opening a screen costs at most two requests', async () => {
  const app = await launchWithScreenData();

  await visitEveryScreen(app, (name, requests) => {
    const surplusUrls = requests.slice(2).map(({ url }) => url);
    expect({ name, surplusUrls }).toEqual({ name, surplusUrls: [] });
  });
});

test('every list opens under the banner after a restart without a connection', async () => {
  const app = await launchWithScreenData();
  await visitEveryList(app);
  await app.setConnected(false);

  await app.relaunch();

  await visitEveryList(app, (name) => {
    const bannerCount = screen.queryAllByText('Offline — showing saved data').length;
    expect({ name, bannerCount }).toEqual({ name, bannerCount: 1 });
  });
});
