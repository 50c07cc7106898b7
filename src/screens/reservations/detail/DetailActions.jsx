import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { useIsOffline } from '../../../hooks/useAccount';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { isAdministratorOf, useProfile } from '../../../hooks/useProfile';
import { getRebookingTimes } from '../../../utils/defaultInterval';
import { canBookAgain } from '../../../utils/reservationAccess';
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
