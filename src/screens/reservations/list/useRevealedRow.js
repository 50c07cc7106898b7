import { useRevealedItem } from '../../../hooks/useRevealedItem';

// A section has a header cell and a footer cell besides its rows.
const EXTRA_CELLS_PER_SECTION = 2;

/** The row's location for `scrollToLocation`, and its `index` among all cells of the list. */
function findLocation(sections, id) {
  let cellCount = 0;
  for (const [sectionIndex, { data }] of sections.entries()) {
    // Index 0 is the section's header.
    const itemIndex = data.findIndex((row) => row.id === id) + 1;
    if (itemIndex > 0) return { sectionIndex, itemIndex, index: cellCount + itemIndex };
    cellCount += data.length + EXTRA_CELLS_PER_SECTION;
  }
  return null;
}

/** `useRevealedItem` for `row` in the SectionList of `sections`. */
export function useRevealedRow(sections, row) {
  const { isActive, listProps } = useRevealedItem(row, row ? findLocation(sections, row.id) : null);
  return { revealedId: isActive ? row.id : undefined, listProps };
}
