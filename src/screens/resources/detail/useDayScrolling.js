import { useCallback, useEffect, useRef, useState } from 'react';

import { useLatestCallback } from '../../../utils/useLatestCallback';

// Longer than the list's own delay between two batches of rows.
const RETRY_DELAY_MS = 80;
// The part of a day that the sticky strip hides stays below this share of the viewport.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 30 };

/**
 * Keeps the selected date and a FlatList in sync. The list's first row is the sticky week strip,
 * and `days` follow it. `jumpToDate` scrolls to a day once it is loaded; scrolling selects the
 * topmost day. `onSelect` must be stable, as FlatList requires of its viewability callback.
 */
export function useDayScrolling({ days, onSelect }) {
  const listRef = useRef(null);
  const stripHeightRef = useRef(0);
  const retryTimerRef = useRef(null);
  // While the list scrolls to this date, the days that become visible are not selected.
  const targetDateRef = useRef(null);
  const [jump, setJump] = useState(null);

  const dayIndex = days.findIndex(({ date }) => date === jump?.date);
  const isTargetLoaded = dayIndex >= 0;

  const scrollToTarget = useLatestCallback(() => {
    retryTimerRef.current = null;
    if (!isTargetLoaded) return listRef.current.scrollToEnd({ animated: false });
    const viewOffset = stripHeightRef.current;
    listRef.current.scrollToIndex({ index: dayIndex + 1, viewOffset, animated: false });
  });
  useEffect(() => {
    if (targetDateRef.current) scrollToTarget();
    return () => clearTimeout(retryTimerRef.current);
  }, [jump, isTargetLoaded, scrollToTarget]);

  /** Rows have no fixed height: scrolling to the last measured row makes the list measure more. */
  function retryScrollToTarget({ highestMeasuredFrameIndex }) {
    if (highestMeasuredFrameIndex > 0) {
      listRef.current.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
    }
    retryTimerRef.current = setTimeout(() => setJump({ ...jump }), RETRY_DELAY_MS);
  }

  const selectTopmostDay = useCallback(
    ({ viewableItems }) => {
      if (targetDateRef.current && retryTimerRef.current) return;
      const dates = viewableItems.map(({ item }) => item.date).filter(Boolean);
      if (dates.includes(targetDateRef.current)) targetDateRef.current = null;
      else if (!targetDateRef.current && dates.length > 0) onSelect(dates[0]);
    },
    [onSelect],
  );

  return {
    jumpToDate(date) {
      targetDateRef.current = date;
      onSelect(date);
      setJump({ date });
    },
    measureStrip(event) {
      stripHeightRef.current = event.nativeEvent.layout.height;
    },
    listProps: {
      ref: listRef,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onViewableItemsChanged: selectTopmostDay,
      onScrollToIndexFailed: retryScrollToTarget,
      onScrollBeginDrag() {
        targetDateRef.current = null;
      },
    },
  };
}
