import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useServices } from '../../hooks/useRuntime';
import { createSuggestionsQuery } from '../../queries/availability';

/** `data.items` holds the bookable slots that are nearest to `slot.start` and equally long. */
export function useSuggestions(slot) {
  const timeZone = useServices().locale.getTimeZone();
  return useCachedQuery(createSuggestionsQuery({ ...slot, timeZone }));
}
