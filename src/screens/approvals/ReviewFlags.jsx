import { Notice } from '../../components/Notice';
import { useFormatters } from '../../i18n/useFormatters';
import { listReviewFlags } from './approvalRequests';

const BLOCKING = { tone: 'danger', isAnnounced: false };
const COMPETING = { tone: 'warning' };
const LATE = { tone: 'neutral', icon: 'clock-alert-outline' };
const FLAG_APPEARANCES = {
  conflict: BLOCKING,
  conflictDates: BLOCKING,
  overlapsPending: COMPETING,
  overlapDates: COMPETING,
  edited: { tone: 'warning', icon: 'pencil-outline' },
  started: LATE,
  ended: LATE,
  endedDates: LATE,
};

/** The warnings for the reviewer of one request, or of the pending occurrences of one series. */
export function ReviewFlags({ reservations, now, isEditFlagHidden = false }) {
  const { t, formatAge, formatError, formatFieldError } = useFormatters();

  function formatFlag({ type, count, conflict, editedAt }) {
    if (editedAt) return t('approvals.flags.edited', { age: formatAge(editedAt, now) });
    if (!conflict) return t(`approvals.flags.${type}`, { count });
    // The form's wording for an overlap or a buffer addresses the member, not the reviewer.
    if (conflict.code === 'overlaps_approved') return formatError({ code: 'approved_conflict' });
    if (conflict.code === 'buffer_conflict') return formatError(conflict);
    return formatFieldError(conflict);
  }

  const flags = listReviewFlags(reservations, now).filter(
    ({ type }) => !(isEditFlagHidden && type === 'edited'),
  );
  return flags.map((flag) => (
    <Notice key={flag.type} message={formatFlag(flag)} {...FLAG_APPEARANCES[flag.type]} />
  ));
}
