import { useNavigation } from '@react-navigation/native';

import { useProfile } from '../../../hooks/account/useProfile';
import { canBookAgain } from '../../../utils/reservations/reservationAccess';
import { isApproved } from '../../../utils/reservations/statuses';
import { getRebookingTimes } from '../defaultInterval';

/**
 * How the owner replaces a reservation that is over, refused or closed, or null when there is no
 * need or no way. `open()` starts a new one, and `openAt({start, end})` does so at a chosen time.
 */
export function useRebooking(reservation, { isResourceActive, now }) {
  const navigation = useNavigation();
  const { user } = useProfile();
  const { resourceId, description, descriptionShared, closure } = reservation;

  const openAt = (times) =>
    navigation.push('ReservationForm', { resourceId, description, descriptionShared, ...times });
  const open = () => openAt({ ...getRebookingTimes(reservation, now), isTimeFlexible: true });

  if (canBookAgain(reservation, user, now)) {
    return isResourceActive ? { labelKey: 'detail.bookAgain', open } : null;
  }
  if (!closure || reservation.userId !== user.id || !isApproved(reservation)) return null;
  if (closure.cause === 'inactive') {
    return { labelKey: 'detail.findAnother', open: () => navigation.navigate('FindResource') };
  }
  return {
    labelKey: 'detail.bookAnotherTime',
    open,
    openAt: ({ start, end }) => openAt({ start, end }),
  };
}
