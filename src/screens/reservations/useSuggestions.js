import { useCachedQuery } from '../../hooks/useCachedQuery';
import { createSuggestionsQuery } from '../../queries/availability';

/** `data.items` holds the bookable slots that are nearest to `slot.start` and equally long. */
export function useSuggestions(slot) {
  return useCachedQuery(createSuggestionsQuery(slot));
}
