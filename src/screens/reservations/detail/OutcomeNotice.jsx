import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';

/** The reason of a rejection, or of a cancellation by the operator, when one was given. */
export function OutcomeNotice({ reservation: { status, rejectReason, history } }) {
  const { t } = useTranslation();
  const cancelReason = history?.find(({ type }) => type === 'cancelled')?.reason;

  if (status === 'rejected' && rejectReason) {
    return (
      <Notice
        isAnnounced={false}
        icon="comment-text-outline"
        caption={t('detail.rejectReason')}
        message={rejectReason}
      />
    );
  }
  return cancelReason ? (
    <Notice
      tone="warning"
      icon="comment-text-outline"
      caption={t('detail.cancelReason')}
      message={cancelReason}
    />
  ) : null;
}
