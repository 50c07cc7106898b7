import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { canEditReservation } from '../../utils/reservations/reservationAccess';
import { useProfile } from '../account/useProfile';

/** Returns a stable function that opens the user's own pending row in the form, any other read-only. */
export function useOpenReservation() {
  const navigation = useNavigation();
  const { user } = useProfile();
  return useCallback(
    (reservation) => {
      const isEditable = canEditReservation(reservation, user);
      navigation.navigate(isEditable ? 'ReservationForm' : 'ReservationDetail', {
        reservationId: reservation.id,
      });
    },
    [navigation, user],
  );
}
