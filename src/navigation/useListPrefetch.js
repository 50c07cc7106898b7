import { useState } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../hooks/account/useAccount';
import { useProfile } from '../hooks/account/useProfile';
import { useActiveQuery } from '../hooks/useCachedQuery';
import { approvalsQuery } from '../queries/approvals';
import { notificationsQuery } from '../queries/notifications';
import { createUpcomingQuery } from '../queries/reservations';
import { getQueryId } from '../stores/createQueryEntries';

/** Loads a query until one response since mounting is cached. */
function usePrefetch(query, { isEnabled = true } = {}) {
  const [mountTime] = useState(Date.now);
  const isLoaded = useStore(
    useAccount().cache.store,
    (entries) => entries[getQueryId(query.key)]?.updatedAt >= mountTime,
  );
  useActiveQuery({ ...query, isEnabled: isEnabled && !isLoaded });
}

/** Loads the list of each tab at launch, so that a tab opens offline before its first visit. */
export function useListPrefetch() {
  const { user } = useProfile();
  usePrefetch(createUpcomingQuery());
  usePrefetch(notificationsQuery);
  usePrefetch(approvalsQuery, { isEnabled: user.role === 'admin' });
}
