import { useState } from 'react';
import { useStore } from 'zustand';

import { getQueryId } from '../../stores/createQueryCache';
import { approvalsQuery, createUpcomingQuery, notificationsQuery } from '../../sync/listQueries';
import { useActiveQuery } from '../useCachedQuery';
import { useAccount } from './useAccount';
import { useProfile } from './useProfile';

/** Loads the first page of a paged query until one response since mounting is cached. */
function useFirstPage({ key, loadPage }, { isEnabled = true } = {}) {
  const [mountTime] = useState(Date.now);
  const isLoaded = useStore(
    useAccount().cache.store,
    (entries) => entries[getQueryId(key)]?.updatedAt >= mountTime,
  );
  useActiveQuery({
    key,
    load: async (http) => ({ pages: [await loadPage(http)] }),
    isEnabled: isEnabled && !isLoaded,
  });
}

/** Loads the list of each tab at launch, so that a tab opens offline before its first visit. */
export function useListPrefetch() {
  const { user } = useProfile();
  useFirstPage(createUpcomingQuery());
  useFirstPage(notificationsQuery);
  useFirstPage(approvalsQuery, { isEnabled: user.role === 'admin' });
}
