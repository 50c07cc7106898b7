import { useMemo } from 'react';

import { approvalsQuery } from '../../queries/approvals';
import { profileQuery } from '../../queries/profile';
import { groupIntoRequests } from '../../utils/reservations/approvalRequests';
import { isAdministratorOf, useProfile } from '../account/useProfile';
import { useCachedQuery } from '../useCachedQuery';
import { usePagedQuery } from '../usePagedQuery';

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
export function useApprovals({ isEnabled } = {}) {
  const query = usePagedQuery({ ...approvalsQuery, isEnabled, isPolled: true });
  useAssignmentCheck(query);
  const { items, hasMore, firstPage } = query;
  const requests = useMemo(() => groupIntoRequests(items ?? [], hasMore), [items, hasMore]);
  return { ...query, requests, waitingCount: hasMore ? firstPage.waitingCount : requests.length };
}
