import { fetchApprovals } from '../api/reservations';
import { queryGroups } from './queryGroups';

// More than the longest series (104), so that every page completes at least one request.
const PAGE_SIZE = 120;

export const approvalsQuery = {
  key: [queryGroups.approvals],
  loadPage: (http, cursor) => fetchApprovals(http, { limit: PAGE_SIZE, cursor }),
};
