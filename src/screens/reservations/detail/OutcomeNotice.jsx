import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { isRejected } from '../../../utils/reservations/statuses';

const REASONED_EVENT_TYPES = ['cancelled', 'released', 'ended_early'];

/** Why the reservation was rejected, or why somebody other than its owner took its time back. */
export function OutcomeNotice({ reservation }) {
  const { t } = useTranslation();
  const { rejectReason, history = [] } = reservation;

  if (isRejected(reservation) && rejectReason) {
    return (
      <Notice
        isAnnounced={false}
        icon="comment-text-outline"
        caption={t('detail.rejectReason')}
        message={rejectReason}
      />
    );
  }
  if (history.some(({ type }) => type === 'no_show')) {
    return <Notice tone="warning" icon="account-off-outline" message={t('detail.noShow')} />;
  }

  const event = history.find(({ type, reason }) => reason && REASONED_EVENT_TYPES.includes(type));
  if (!event) return null;
  return (
    <Notice
      tone="warning"
      icon="comment-text-outline"
      caption={
        event.actorDisplayName
          ? t(`detail.outcomes.${event.type}`, { name: event.actorDisplayName })
          : t('detail.cancelReason')
      }
      message={event.reason}
    />
  );
}
