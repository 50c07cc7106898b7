import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { useAccount } from '../../hooks/account/useAccount';
import { isAdministratorOf, useProfile } from '../../hooks/account/useProfile';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { approvalsQuery, reloadOutdatedRequests } from '../../queries/approvals';
import { profileQuery } from '../../queries/profile';
import { isSocketOpen } from '../../stores/createDeliveryStore';
import { useLatestCallback } from '../../utils/useLatestCallback';
import { groupIntoRequests } from './approvalRequests';

// The time in which the socket event of the user's own write normally reloads the outdated rows.
const EVENT_TIMEOUT_MS = 2000;

/** Reloads the profile when the operator may have changed the user's role or assignments. */
function useAssignmentCheck({ items = [], error }) {
  const { user } = useProfile();
  const mayBeOutdated =
    user.assignedResourceIds.length === 0 ||
    error?.code === 'forbidden' ||
    items.some(({ resourceId }) => !isAdministratorOf(user, resourceId));
  useCachedQuery({ ...profileQuery, isEnabled: user.role === 'admin' && mayBeOutdated });
}

/** Reloads the rows that a change nearby has outdated, unless the whole queue is about to reload. */
function useOutdatedRequestReload({ items = [], isStale, isOffline }) {
  const account = useAccount();
  const isFocused = useIsFocused();
  const outdatedRows = items.filter(({ outdatedAt }) => outdatedAt);
  const lastOutdatedAt = Math.max(0, ...outdatedRows.map(({ outdatedAt }) => outdatedAt));
  const canReload = isFocused && !isStale && !isOffline;

  const reloadRows = useLatestCallback(() => reloadOutdatedRequests(account, outdatedRows));
  useEffect(() => {
    if (lastOutdatedAt === 0 || !canReload) return undefined;
    const timeoutMs = isSocketOpen(account.deliveryStore) ? EVENT_TIMEOUT_MS : 0;
    const timer = setTimeout(reloadRows, lastOutdatedAt + timeoutMs - Date.now());
    return () => clearTimeout(timer);
  }, [account, lastOutdatedAt, canReload, reloadRows]);
}

/** The administrator's queue. `requests` has one element per reservation or series, oldest first. */
export function useApprovals() {
  const query = usePagedQuery({ ...approvalsQuery, isPolled: true });
  useAssignmentCheck(query);
  useOutdatedRequestReload(query);
  const { items, hasMore, firstPage, loadMore } = query;
  const requests = useMemo(() => groupIntoRequests(items ?? [], hasMore), [items, hasMore]);

  // The server ends a large page early, so the loaded rows may be only the start of one series.
  const needsNextPage = hasMore && requests.length === 0;
  useEffect(() => {
    if (needsNextPage) loadMore();
  }, [needsNextPage, loadMore]);

  return { ...query, requests, waitingCount: hasMore ? firstPage.waitingCount : requests.length };
}
