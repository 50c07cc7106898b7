import { useEffect, useMemo } from 'react';

import { isAdministratorOf, useProfile } from '../../hooks/account/useProfile';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { approvalsQuery } from '../../queries/approvals';
import { profileQuery } from '../../queries/profile';
import { groupIntoRequests } from './approvalRequests';

/** Reloads the profile when the operator may have changed the user's role or assignments. */
function useAssignmentCheck({ items = [], error }) {
  const { user } = useProfile();
  const mayBeOutdated =
    user.assignedResourceIds.length === 0 ||
    error?.code === 'forbidden' ||
    items.some(({ resourceId }) => !isAdministratorOf(user, resourceId));
  useCachedQuery({ ...profileQuery, isEnabled: user.role === 'admin' && mayBeOutdated });
}

/** The administrator's queue. `requests` has one element per reservation or series, oldest first. */
export function useApprovals() {
  const query = usePagedQuery({ ...approvalsQuery, isPolled: true });
  useAssignmentCheck(query);
  const { items, hasMore, firstPage, loadMore } = query;
  const requests = useMemo(() => groupIntoRequests(items ?? [], hasMore), [items, hasMore]);

  // The server ends a large page early, so the loaded rows may be only the start of one series.
  const needsNextPage = hasMore && requests.length === 0;
  useEffect(() => {
    if (needsNextPage) loadMore();
  }, [needsNextPage, loadMore]);

  return { ...query, requests, waitingCount: hasMore ? firstPage.waitingCount : requests.length };
}
