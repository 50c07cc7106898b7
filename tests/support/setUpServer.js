import { closeApp } from './launchApp';
import { setUpClock } from './clock';

function setUpBackend(getBackend) {
  const server = {};
  setUpClock();

  beforeEach(async () => {
    const backend = await getBackend();
    await backend.setTime(Date.now());
    await backend.reset();
    Object.assign(server, backend, {
      /** Sets the clocks of the server and the app without running timers. */
      setTime(time) {
        jest.setSystemTime(new Date(time));
        return backend.setTime(time);
      },
    });
  });
  afterEach(closeApp);

  return server;
}

/** Gives each test of the file the real server, over TLS, with an empty database. */
export function setUpServer() {
  return setUpBackend(() => global.loadTestHost().getServer());
}

/** Gives each test of the file the in-memory stub, over TLS, with its sample data and no faults. */
export function setUpStubServer() {
  return setUpBackend(() => global.loadTestHost().getStubServer());
}
