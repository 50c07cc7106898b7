import { useEffect, useRef, useState } from 'react';

import { useLatestCallback } from '../../../utils/useLatestCallback';

const HIGHLIGHT_DURATION_MS = 4000;
const SCROLL_DELAY_MS = 100;
// A section has a header cell and a footer cell besides its rows.
const EXTRA_CELLS_PER_SECTION = 2;
// Enough cells after the row to fill the screen, so that the row can reach the middle.
const TRAILING_CELL_COUNT = 20;

/** The row's location for `scrollToLocation`, and its index among all cells of the list. */
function findLocation(sections, id) {
  let cellIndex = 0;
  for (const [sectionIndex, { data }] of sections.entries()) {
    // Index 0 is the section's header.
    const itemIndex = data.findIndex((row) => row.id === id) + 1;
    if (itemIndex > 0) return { sectionIndex, itemIndex, cellIndex: cellIndex + itemIndex };
    cellIndex += data.length + EXTRA_CELLS_PER_SECTION;
  }
  return null;
}

/**
 * Highlights `row` for a few seconds, and keeps it in view while other rows load around it.
 * Spread `listProps` on the SectionList of `sections`.
 */
export function useRevealedRow(sections, row) {
  const listRef = useRef(null);
  const [dismissedRow, setDismissedRow] = useState(null);
  const [contentHeight, setContentHeight] = useState(0);
  const revealedRow = row === dismissedRow ? null : row;
  const location = revealedRow && findLocation(sections, revealedRow.id);

  const scrollToRow = useLatestCallback(() => {
    if (!location) return;
    listRef.current.scrollToLocation({ ...location, viewPosition: 0.4, animated: false });
  });
  useEffect(() => {
    if (!revealedRow) return undefined;
    const timers = [
      setTimeout(scrollToRow, SCROLL_DELAY_MS),
      setTimeout(() => setDismissedRow(revealedRow), HIGHLIGHT_DURATION_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [revealedRow, location?.cellIndex, contentHeight, scrollToRow]);

  const revealProps = location && {
    // Rows differ in height, so the list can scroll only to one that it has mounted and measured.
    initialNumToRender: location.cellIndex + TRAILING_CELL_COUNT,
    onContentSizeChange: (_, height) => setContentHeight(height),
    // The scroll is repeated when the measurement changes `contentHeight`.
    onScrollToIndexFailed: () => {},
    onScrollBeginDrag: () => setDismissedRow(revealedRow),
  };
  return { revealedId: revealedRow?.id, listProps: { ref: listRef, ...revealProps } };
}
