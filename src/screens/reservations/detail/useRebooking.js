import { useNavigation } from '@react-navigation/native';

import { useProfile } from '../../../hooks/account/useProfile';
import { canBookAgain } from '../../../utils/reservations/reservationAccess';
import { isApproved } from '../../../utils/reservations/statuses';
import { getRebookingTimes } from '../defaultInterval';

/**
 * How the owner replaces a reservation that has ended, is inactive or has a closure; otherwise null.
 * `openScreen()` opens the form or the search, and `openFormAt({start, end})` the form at that time.
 */
export function useRebooking(reservation, { isResourceActive, now }) {
  const navigation = useNavigation();
  const { user } = useProfile();
  const { resourceId, description, descriptionShared, closure } = reservation;

  const openFormAt = (times) =>
    navigation.push('ReservationForm', { resourceId, description, descriptionShared, ...times });
  const openScreen = () =>
    openFormAt({ ...getRebookingTimes(reservation, now), isTimeFlexible: true });

  if (canBookAgain(reservation, user, now)) {
    return isResourceActive ? { labelKey: 'detail.bookAgain', openScreen } : null;
  }
  if (!closure || reservation.userId !== user.id || !isApproved(reservation)) return null;
  if (closure.cause === 'inactive') {
    return {
      labelKey: 'detail.findAnother',
      openScreen: () => navigation.navigate('FindResource'),
    };
  }
  return {
    labelKey: 'detail.bookAnotherTime',
    openScreen,
    openFormAt: ({ start, end }) => openFormAt({ start, end }),
  };
}
