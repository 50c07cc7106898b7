import dayjs from 'dayjs';

import { ApiError } from '../api/convertApiError';
import { fetchAvailability, fetchSuggestions } from '../api/resources';
import { splitAvailabilityByDay } from '../utils/resources/resourceDays';
import { addDays, toDateString } from '../utils/time/wallClock';
import { queryGroups } from './queryGroups';

/** The second element of the key of a daily query. Any other key has a resource id or null there. */
export const DAILY = 'resourceDays';
const DAYS_PER_PAGE = 28;

/** The availability of one resource, or of all, for `dayCount` local days from `date`. */
export function createAvailabilityQuery({ date, dayCount = 1, resourceId }) {
  return {
    key: [queryGroups.availability, resourceId ?? null, date, dayCount],
    load: (http) =>
      fetchAvailability(http, {
        from: dayjs(date).toISOString(),
        to: dayjs(addDays(date, dayCount)).toISOString(),
        resourceId,
      }),
  };
}

/** One item per day. The cursor is the first date of a page, and there is always a next page. */
export function createDailyAvailabilityQuery(resourceId) {
  return {
    key: [queryGroups.availability, DAILY, resourceId],
    async loadPage(http, firstDate = toDateString(Date.now())) {
      const nextCursor = addDays(firstDate, DAYS_PER_PAGE);
      const { items } = await fetchAvailability(http, {
        resourceId,
        from: dayjs(firstDate).toISOString(),
        to: dayjs(nextCursor).toISOString(),
      });
      if (items.length === 0) throw new ApiError('not_found', { status: 404 });
      return { items: splitAvailabilityByDay(items[0], firstDate, DAYS_PER_PAGE), nextCursor };
    },
  };
}

/** The bookable slots that are nearest to `start` and equally long. */
export function createSuggestionsQuery({ resourceId, ...params }) {
  return {
    key: [queryGroups.suggestions, resourceId, params],
    isPersistent: false,
    load: (http) => fetchSuggestions(http, resourceId, params),
  };
}
