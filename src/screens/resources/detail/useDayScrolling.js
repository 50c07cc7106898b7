import { useCallback, useEffect, useRef, useState } from 'react';

import { useLatestCallback } from '../../../utils/useLatestCallback';

// Longer than the list's own delay between two batches of rows.
const RETRY_DELAY_MS = 80;
// For this long after a scroll, the list still measures rows and reports other days as visible.
const SETTLE_DELAY_MS = 1000;
// The part of a day that the sticky strip hides stays below this share of the viewport.
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 30 };

/**
 * Keeps the selected date and a FlatList in sync. The list's first row is the sticky week strip,
 * and `days` follow it. `jumpToDate` scrolls to a day once it is loaded; the user's scrolling
 * selects the topmost day. `onSelect` must be stable, as FlatList requires of its viewability
 * callback.
 */
export function useDayScrolling({ days, onSelect }) {
  const listRef = useRef(null);
  const stripHeightRef = useRef(0);
  const timerRef = useRef(null);
  // From a jump until the list has settled, the days that become visible are not selected.
  const isJumpingRef = useRef(false);
  // After that, the date of the jump stays selected for as long as it is visible.
  const targetDateRef = useRef(null);
  const [jump, setJump] = useState(null);

  const dayIndex = days.findIndex(({ date }) => date === jump?.date);
  const isTargetLoaded = dayIndex >= 0;

  function replaceTimer(callback, delayMs) {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(callback, delayMs);
  }

  const scrollToTarget = useLatestCallback(() => {
    if (!isTargetLoaded) return listRef.current.scrollToEnd({ animated: false });
    replaceTimer(() => (isJumpingRef.current = false), SETTLE_DELAY_MS);
    const viewOffset = stripHeightRef.current;
    listRef.current.scrollToIndex({ index: dayIndex + 1, viewOffset, animated: false });
  });
  useEffect(() => {
    if (isJumpingRef.current) scrollToTarget();
    return () => clearTimeout(timerRef.current);
  }, [jump, isTargetLoaded, scrollToTarget]);

  /** Rows have no fixed height: scrolling to the last measured row makes the list measure more. */
  function retryScrollToTarget({ highestMeasuredFrameIndex }) {
    if (highestMeasuredFrameIndex > 0) {
      listRef.current.scrollToIndex({ index: highestMeasuredFrameIndex, animated: false });
    }
    replaceTimer(() => setJump({ ...jump }), RETRY_DELAY_MS);
  }

  const selectTopmostDay = useCallback(
    ({ viewableItems }) => {
      const dates = viewableItems.map(({ item }) => item.date).filter(Boolean);
      if (isJumpingRef.current || dates.length === 0 || dates.includes(targetDateRef.current)) {
        return;
      }
      targetDateRef.current = null;
      onSelect(dates[0]);
    },
    [onSelect],
  );

  return {
    jumpToDate(date) {
      isJumpingRef.current = true;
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
        isJumpingRef.current = false;
        targetDateRef.current = null;
      },
    },
  };
}
