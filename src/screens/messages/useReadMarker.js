import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useAccount } from '../../hooks/account/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { markThreadRead } from '../../sync/readState';

/** Marks the thread's notifications as read up to `seenId`, the newest received message in view. */
export function useReadMarker(resourceId, seenId, { isOffline }) {
  const runtime = useRuntime();
  const account = useAccount();
  const isFocused = useIsFocused();
  const markedIdRef = useRef(0);

  useEffect(() => {
    const previousId = markedIdRef.current;
    if (!isFocused || isOffline || seenId <= previousId) return;
    markedIdRef.current = seenId;
    markThreadRead({ runtime, account }, resourceId, seenId).catch(() => {
      // The next message, focus or reconnection repeats it.
      markedIdRef.current = previousId;
    });
  }, [runtime, account, resourceId, seenId, isFocused, isOffline]);
}
