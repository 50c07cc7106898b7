import { Notice } from '../../components/Notice';
import { useFormatters } from '../../i18n/useFormatters';
import { findClosure } from '../../utils/reservations/closures';
import { isSameDate } from '../../utils/time/wallClock';

/** The period and the reason of the closure of `reservation`; nothing without a closure. */
export function ClosureNotice({ reservation, style }) {
  const { t, formatClosedPeriod, formatTimeRange } = useFormatters();
  const { start, end } = reservation;
  const closure = findClosure(reservation);
  if (!closure) return null;

  if (closure.cause === 'inactive') {
    return (
      <Notice
        tone="warning"
        message={t('detail.closure.inactive')}
        detail={t('detail.closure.unusable')}
        style={style}
      />
    );
  }

  const isWithinDay = isSameDate(closure.start, start) && isSameDate(closure.end, start);
  const period = (isWithinDay ? formatTimeRange : formatClosedPeriod)(closure.start, closure.end);
  const isWhollyClosed =
    Date.parse(closure.start) <= Date.parse(start) && Date.parse(closure.end) >= Date.parse(end);
  return (
    <Notice
      tone="warning"
      message={t('detail.closure.blackout', { period, reason: closure.reason })}
      detail={t(isWhollyClosed ? 'detail.closure.unusable' : 'detail.closure.partlyUnusable')}
      style={style}
    />
  );
}
