import { configure } from '@testing-library/react-native';

/** Monday 11 January 2027, 09:30 in Europe/Bucharest. */
const START_TIME = '2027-01-11T09:30';

const TICK_MS = 10;
// A screen's modules load when it first renders, which takes seconds with an empty Babel cache.
const QUERY_TIMEOUT_MS = 10_000;

/**
 * Runs each test on a fake clock that starts at START_TIME and follows real time, so that real
 * requests complete while tests can still move the clock forward.
 */
export function setUpClock() {
  beforeEach(() => {
    // Otherwise waitFor would advance the clock itself, and time out before a response arrives.
    process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
    configure({ asyncUtilTimeout: QUERY_TIMEOUT_MS });
    jest.useFakeTimers({
      now: new Date(START_TIME),
      advanceTimers: TICK_MS,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    });
    // Responses update the app at any moment, not only inside act().
    global.IS_REACT_ACT_ENVIRONMENT = false;
  });

  afterEach(() => {
    jest.useRealTimers();
  });
}
