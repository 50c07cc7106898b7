import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { useProfile } from '../../../hooks/account/useProfile';
import { useNotificationPermission } from '../../../hooks/notifications/useNotificationPermission';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useToast } from '../../../hooks/useToast';
import { createReservationSchema } from '../../../utils/reservations/reservationInput';

/** Returns `getLimits(resourceId)`, the DurationLimits of one of `resources`. */
export function useDurationLimits(resources) {
  const { minMinutes } = useProfile().config;
  return (resourceId) => ({
    minMinutes,
    maxMinutes: resources.find(({ id }) => id === resourceId)?.maxBookingMinutes,
  });
}

/** What creating and editing share: the validated form, its discard guard and the exit on success. */
export function useReservationForm({ defaultValues, getLimits }) {
  const navigation = useNavigation();
  const toast = useToast();
  const { requestPermission } = useNotificationPermission();
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createReservationSchema(getLimits)),
  });
  const guard = useDiscardGuard(form.formState.isDirty);

  function showSavedReservation(savedReservation, message) {
    guard.allowLeaving();
    toast.showSuccess(message);
    // The user may have left the form while the request was running.
    if (!navigation.isFocused()) return;
    navigation.popTo('Tabs', { screen: 'Reservations', params: { savedReservation } });
    requestPermission();
  }

  return { form, guard, showSavedReservation };
}
