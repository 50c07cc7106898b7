import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useIsOffline } from '../../hooks/account/useAccount';
import { useReviewContext } from './ReviewProvider';

// The most that one call of POST /reservations/reject takes.
const MAX_REJECTION_COUNT = 200;

/** Offers to reject together the pending `reservations` whose time has passed. */
export function PastRequestsNotice({ reservations }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const review = useReviewContext();

  const openRejectForm = () =>
    review.openRejectForm({
      cause: 'past',
      reservations: reservations.slice(0, MAX_REJECTION_COUNT),
    });

  return (
    <Notice
      tone="brand"
      icon="clock-alert-outline"
      message={t('approvals.past.notice', { count: reservations.length })}
    >
      <Button
        isCompact
        variant="text"
        label={t('approvals.past.action')}
        isDisabled={isOffline}
        onPress={openRejectForm}
      />
    </Notice>
  );
}
