import { useEffect, useRef, useState } from 'react';

const HIGHLIGHT_DURATION_MS = 4000;
export const SCROLL_DELAY_MS = 100;
const SCROLL_OPTIONS = { viewPosition: 0.4, animated: false };
// Enough cells after the item to fill the screen, so that the item can reach the middle.
const TRAILING_CELL_COUNT = 20;

/**
 * Scrolls a list to one item, and keeps it in view for a few seconds while other items load around
 * it. Spread `listProps` on the list, and highlight the item while `isActive`.
 * @param {unknown} request Each new value reveals the item once.
 * @param {?{index: number, sectionIndex?: number, itemIndex?: number}} location Null until the item
 *   is loaded. `index` counts all cells; a SectionList also needs the other two.
 */
export function useRevealedItem(request, location) {
  const listRef = useRef(null);
  const [finishedRequest, setFinishedRequest] = useState(null);
  const [contentHeight, setContentHeight] = useState(0);
  const isActive = Boolean(location) && request !== finishedRequest;
  const { index, sectionIndex, itemIndex } = location ?? {};

  useEffect(() => {
    if (!isActive) return undefined;
    const scrollToItem = () =>
      sectionIndex === undefined
        ? listRef.current?.scrollToIndex({ index, ...SCROLL_OPTIONS })
        : listRef.current?.scrollToLocation({ sectionIndex, itemIndex, ...SCROLL_OPTIONS });
    const timers = [
      setTimeout(scrollToItem, SCROLL_DELAY_MS),
      setTimeout(() => setFinishedRequest(request), HIGHLIGHT_DURATION_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [isActive, request, index, sectionIndex, itemIndex, contentHeight]);

  const endReveal = () => setFinishedRequest(request);
  const revealProps = isActive && {
    // Items differ in height, so the list can scroll only to one that it has mounted and measured.
    initialNumToRender: index + TRAILING_CELL_COUNT,
    onContentSizeChange: (_, height) => setContentHeight(height),
    // The scroll is repeated when the measurement changes `contentHeight`.
    onScrollToIndexFailed: () => {},
    onScrollBeginDrag: endReveal,
  };
  return { isActive, endReveal, listProps: { ref: listRef, ...revealProps } };
}
