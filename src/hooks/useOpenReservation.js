import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useProfile } from './useProfile';

/** Returns a stable function that opens the user's own pending row in the form, any other read-only. */
export function useOpenReservation() {
  const navigation = useNavigation();
  const currentUserId = useProfile().user.id;
  return useCallback(
    ({ id, userId, status }) => {
      const isEditable = userId === currentUserId && status === 'pending';
      navigation.navigate(isEditable ? 'ReservationForm' : 'ReservationDetail', {
        reservationId: id,
      });
    },
    [navigation, currentUserId],
  );
}
