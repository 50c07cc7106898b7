import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../utils/time/timeUnits';
import { useAppResume } from './useAppResume';

function getCurrentMinute() {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** The current time in epoch milliseconds, floored to the minute and updated each minute. */
export function useCurrentMinute() {
  const [minute, setMinute] = useState(getCurrentMinute);
  useAppResume(() => setMinute(getCurrentMinute()));

  useEffect(() => {
    let timer;
    function scheduleUpdate() {
      timer = setTimeout(
        () => {
          setMinute(getCurrentMinute());
          scheduleUpdate();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleUpdate();
    return () => clearTimeout(timer);
  }, []);

  return minute;
}
