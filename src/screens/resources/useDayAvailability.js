import { useMemo } from 'react';

import { useAvailability } from '../../hooks/resources/useResources';

/** The query of every resource's availability on `date`, with `availabilityById` as its index. */
export function useDayAvailability(date, options) {
  const query = useAvailability({ date, isPolled: true, ...options });
  const availabilityById = useMemo(
    () => new Map(query.data?.items.map((item) => [item.resourceId, item])),
    [query.data],
  );
  return { ...query, availabilityById };
}
