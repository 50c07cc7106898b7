import { useEffect, useEffectEvent, useRef, useState } from 'react';

const HIGHLIGHT_DURATION_MS = 4000;
const SCROLL_DELAY_MS = 100;

function findLocation(sections, id) {
  const sectionIndex = sections.findIndex(({ data }) => data.some((row) => row.id === id));
  if (sectionIndex < 0) return {};
  // In `scrollToLocation`, index 0 is the section's header.
  const itemIndex = sections[sectionIndex].data.findIndex((row) => row.id === id) + 1;
  return { sectionIndex, itemIndex };
}

/**
 * Highlights `row` for a few seconds, and keeps it in view while other rows load around it.
 * Spread `listProps` on the SectionList of `sections`.
 */
export function useRevealedRow(sections, row) {
  const listRef = useRef(null);
  const [dismissedRow, setDismissedRow] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const revealedId = row && row !== dismissedRow ? row.id : null;
  const { sectionIndex, itemIndex } = revealedId ? findLocation(sections, revealedId) : {};

  const scrollToRow = useEffectEvent(() =>
    listRef.current?.scrollToLocation({ sectionIndex, itemIndex, viewPosition: 0.4 }),
  );
  useEffect(() => {
    if (sectionIndex === undefined) return undefined;
    const scrollTimer = setTimeout(scrollToRow, SCROLL_DELAY_MS);
    return () => clearTimeout(scrollTimer);
  }, [row, sectionIndex, itemIndex, attemptCount]);

  useEffect(() => {
    if (!row) return undefined;
    const dismissTimer = setTimeout(() => setDismissedRow(row), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(dismissTimer);
  }, [row]);

  const repeatScroll = () => setAttemptCount((count) => count + 1);

  // A row that has never been mounted has no offset: move towards it, then try again.
  function handleScrollFailure({ index, averageItemLength }) {
    if (!averageItemLength) return;
    const y = index * averageItemLength;
    listRef.current.getScrollResponder().scrollTo({ y, animated: false });
    repeatScroll();
  }

  return {
    revealedId,
    listProps: {
      ref: listRef,
      onScrollToIndexFailed: handleScrollFailure,
      onScrollBeginDrag: () => setDismissedRow(row),
      // Rows were added or measured, which can move the row or make it reachable.
      onContentSizeChange: () => revealedId && repeatScroll(),
    },
  };
}
