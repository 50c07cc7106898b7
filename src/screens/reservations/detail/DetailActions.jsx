import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { useIsOffline } from '../../../hooks/account/useAccount';
import { isAdministratorOf, useProfile } from '../../../hooks/account/useProfile';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { getRebookingTimes } from '../../../utils/reservations/defaultInterval';
import { canBookAgain } from '../../../utils/reservations/reservationAccess';
import { ReviewControls } from '../../approvals/ReviewControls';

/** The bar with the review controls or "Book again", when one of them applies. */
export function DetailActions({ reservation, isResourceActive }) {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const { user } = useProfile();
  const isOffline = useIsOffline();
  const now = useCurrentMinute();
  const { resourceId, description, status } = reservation;

  function bookAgain() {
    const times = getRebookingTimes(reservation, now);
    navigation.push('ReservationForm', { resourceId, description, ...times, isTimeFlexible: true });
  }

  if (status === 'pending' && isAdministratorOf(user, resourceId)) {
    return (
      <ActionBar>
        <ReviewControls reservations={[reservation]} />
      </ActionBar>
    );
  }
  if (!isResourceActive || !canBookAgain(reservation, user, now)) return null;
  return (
    <ActionBar>
      <Button
        icon="calendar-refresh-outline"
        label={t('detail.bookAgain')}
        isDisabled={isOffline}
        onPress={bookAgain}
      />
    </ActionBar>
  );
}
