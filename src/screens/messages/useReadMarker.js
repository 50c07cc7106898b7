import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '../../hooks/account/useAccount';
import { useAppResume } from '../../hooks/useAppResume';
import { useRuntime } from '../../hooks/useRuntime';
import { markThreadRead } from '../../sync/readState';
import { useLatestCallback } from '../../utils/useLatestCallback';

/** Marks the thread's notifications as read up to `seenId`, the newest received message in view. */
export function useReadMarker(resourceId, seenId, { isOffline }) {
  const runtime = useRuntime();
  const account = useAccount();
  const isFocused = useIsFocused();
  const markedIdRef = useRef(0);

  const markSeenMessages = useLatestCallback(() => {
    const previousId = markedIdRef.current;
    const isVisible = isFocused && AppState.currentState !== 'background';
    if (!isVisible || isOffline || seenId <= previousId) return;
    markedIdRef.current = seenId;
    markThreadRead({ runtime, account }, resourceId, seenId).catch(() => {
      // The next message, focus, resume or reconnection repeats it.
      markedIdRef.current = previousId;
    });
  });

  useAppResume(markSeenMessages);
  useEffect(markSeenMessages, [seenId, isFocused, isOffline, markSeenMessages]);
}
