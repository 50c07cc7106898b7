/**
 * The statuses of a reservation, in display order. `tone` and `icon` draw it, `isActive` tells
 * whether it is on the schedule, and `finalErrorCode` is the server's refusal to edit or review it.
 * The label of a status is the translation `common.status.NAME`.
 */
export const STATUSES = {
  pending: { tone: 'warning', icon: 'clock-outline', isActive: true },
  approved: { tone: 'success', icon: 'check', isActive: true, finalErrorCode: 'already_reviewed' },
  rejected: { tone: 'danger', icon: 'close', isActive: false, finalErrorCode: 'already_reviewed' },
  cancelled: {
    tone: 'neutral',
    icon: 'cancel',
    isActive: false,
    finalErrorCode: 'already_cancelled',
  },
};

export const ACTIVE_STATUSES = Object.keys(STATUSES).filter((status) => STATUSES[status].isActive);

export const isPending = ({ status }) => status === 'pending';
export const isApproved = ({ status }) => status === 'approved';
export const isRejected = ({ status }) => status === 'rejected';
export const isCancelled = ({ status }) => status === 'cancelled';
export const isActive = ({ status }) => STATUSES[status].isActive;

/** Only an edit raises the version of a reservation that is still pending. */
export function isEditedRequest(reservation) {
  return isPending(reservation) && reservation.version > 1;
}

/** For each action, whether the row `current` is what `userId` made of the row `sent` with it. */
const ACTION_RESULTS = {
  approve: ({ current, userId }) => isApproved(current) && current.reviewedBy === userId,
  reject: ({ current, userId }) => isRejected(current) && current.reviewedBy === userId,
  cancel: ({ current }) => isCancelled(current),
  release: ({ current, sent }) =>
    isCancelled(current) || Date.parse(current.end) < Date.parse(sent.end),
};

/** Whether `action` was already applied to the version in `sent`, with no other change since. */
export function isActionApplied(action, { sent, current, userId }) {
  return current.version <= sent.version + 1 && ACTION_RESULTS[action]({ sent, current, userId });
}
