import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';

import { useProfile } from '../../../hooks/account/useProfile';
import { useNotificationPermission } from '../../../hooks/notifications/useNotificationPermission';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useToast } from '../../../hooks/useToast';
import { createReservationSchema } from '../../../utils/reservations/reservationInput';
import { getSlotLimits } from '../../../utils/resources/availability';

/** Returns `getLimits(resourceId)`: the SlotLimits of one of `resources`, or else the minimum. */
export function useResourceLimits(resources) {
  const { minMinutes } = useProfile().config;
  return function getLimits(resourceId) {
    const resource = resources.find(({ id }) => id === resourceId);
    return resource ? getSlotLimits(resource, minMinutes) : { minMinutes };
  };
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
    // A notification can open this form above another one, whose input must stay.
    const forms = navigation.getState().routes.filter(({ name }) => name === 'ReservationForm');
    if (forms.length > 1) navigation.goBack();
    else navigation.popTo('Tabs', { screen: 'Reservations', params: { savedReservation } });
    requestPermission();
  }

  return { form, guard, showSavedReservation };
}
