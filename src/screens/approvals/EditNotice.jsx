import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ChangedDates } from './ChangedDates';

/** Takes the place of a review's buttons until the reviewer accepts the edited `reservations`. */
export function EditNotice({ reservations, guardProps, onAccept }) {
  const { t } = useTranslation();
  return (
    <>
      <ChangedDates
        isAnnounced
        title={t('approvals.rejectSheet.edited')}
        reservations={reservations}
      />
      <Button
        variant="secondary"
        label={t('approvals.rejectSheet.acceptEdit')}
        onPress={onAccept}
        {...guardProps}
      />
    </>
  );
}
