import { useMemo } from 'react';

import { fetchApprovals } from '../api/reservations';
import { queryGroups } from '../stores/queryGroups';
import { groupIntoRequests } from '../utils/approvalRequests';
import { usePagedQuery } from './usePagedQuery';

// More than the longest series (104), so that every page completes at least one request.
const PAGE_SIZE = 120;

/** The administrator's queue. `requests` has one element per reservation or series, oldest first. */
export function useApprovals({ isEnabled } = {}) {
  const query = usePagedQuery({
    key: [queryGroups.approvals],
    isEnabled,
    loadPage: (http, cursor) => fetchApprovals(http, { limit: PAGE_SIZE, cursor }),
  });
  const { items, hasMore, firstPage } = query;
  const requests = useMemo(() => groupIntoRequests(items ?? [], hasMore), [items, hasMore]);
  return { ...query, requests, waitingCount: hasMore ? firstPage.waitingCount : requests.length };
}
