import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { LinkRow } from '../../../components/LinkRow';
import { Notice } from '../../../components/Notice';
import { useIsOffline } from '../../../hooks/account/useAccount';
import { useProfile } from '../../../hooks/account/useProfile';
import { useResource } from '../../../hooks/resources/useResources';
import { useFormatters } from '../../../i18n/useFormatters';
import {
  canEditReservation,
  getFinalStatusErrorCode,
  isFinalStatusError,
} from '../../../utils/reservations/reservationAccess';
import { toReservationBody } from '../../../utils/reservations/reservationInput';
import { toIntervalInput } from '../../../utils/time/intervalInput';
import { useLatestCallback } from '../../../utils/useLatestCallback';
import { ClosureNotice } from '../ClosureNotice';
import { CancelSheet } from './CancelSheet';
import { FormLayout } from './FormLayout';
import { useReservationForm, useResourceLimits } from './useReservationForm';
import { useUpdateReservation } from './useSaveReservation';

function toFormValues({ resourceId, version, start, end, description, descriptionShared }) {
  return {
    resourceId,
    version,
    interval: toIntervalInput(start, end),
    description: description ?? '',
    descriptionShared: descriptionShared ?? false,
  };
}

export function EditForm({ reservation }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { t, formatError, formatInterval } = useFormatters();
  const { user } = useProfile();
  const isOffline = useIsOffline();
  const { id, resourceId, seriesId } = reservation;
  // A deactivated resource is absent; its pending reservations can still be cancelled.
  const resource = useResource(resourceId).data;
  const getResourceLimits = useResourceLimits(resource ? [resource] : []);
  const getLimits = () => ({ ...getResourceLimits(resourceId), savedInterval: reservation });
  const { form, guard, showSavedReservation } = useReservationForm({
    getLimits,
    defaultValues: toFormValues(reservation),
  });
  const { isDirty } = form.formState;
  const update = useUpdateReservation();
  const [isCancelling, setIsCancelling] = useState(false);

  // An untouched form follows the server. The first change fixes the `version` that Save sends.
  const resetForm = useLatestCallback(() => form.reset(toFormValues(reservation)));
  useEffect(() => {
    if (!isDirty) resetForm();
  }, [isDirty, reservation.version, resetForm]);

  function showReadOnlyView(errorCode) {
    // After the user has left the form, `replace` would remove the screen that is open instead.
    if (!navigation.isFocused()) return;
    guard.allowLeaving();
    navigation.replace('ReservationDetail', { reservationId: id, errorCode });
  }

  const finalErrorCode = getFinalStatusErrorCode(reservation);
  const mustLeave =
    !canEditReservation(reservation, user) && !isDirty && !isCancelling && isFocused;
  const leaveForm = useLatestCallback(() => showReadOnlyView(finalErrorCode));
  useEffect(() => {
    if (mustLeave) leaveForm();
  }, [mustLeave, leaveForm]);

  async function handleSubmit(values) {
    const result = await update.run({ id, version: values.version }, toReservationBody(values));
    if (result.data) showSavedReservation(result.data, t('form.updated'));
    if (isFinalStatusError(result.error)) showReadOnlyView(result.error.code);
    // The error states the current times, so a second Save may overwrite that version.
    if (result.error?.code === 'version_mismatch') {
      form.setValue('version', result.error.params.currentVersion);
    }
    return result;
  }

  function handleCancelled() {
    guard.allowLeaving();
    navigation.goBack();
  }

  if (mustLeave) return null;
  return (
    <FormLayout
      title={t('form.editTitle')}
      subtitle={reservation.resourceName}
      form={form}
      guard={guard}
      limits={getLimits()}
      reservationId={id}
      mutation={update}
      writeError={update.error}
      errorDetail={
        update.error?.code === 'version_mismatch' &&
        t('form.savedElsewhere', { interval: formatInterval(reservation.start, reservation.end) })
      }
      header={
        <>
          <ClosureNotice reservation={reservation} />
          {finalErrorCode && !isCancelling && (
            <Notice tone="warning" message={formatError({ code: finalErrorCode })} />
          )}
        </>
      }
      options={
        seriesId && (
          <>
            <Divider />
            <LinkRow
              icon="repeat"
              label={t('series.title')}
              value={t('form.onlyThisDateChanges')}
              // The Series screen replaces this form, since it opens forms of its own.
              onPress={() => navigation.popTo('Series', { seriesId })}
            />
          </>
        )
      }
      onSubmit={handleSubmit}
    >
      <Button
        variant="danger"
        label={t('form.cancelReservation')}
        isDisabled={isOffline}
        onPress={() => setIsCancelling(true)}
      />
      {isCancelling && (
        <CancelSheet
          reservation={reservation}
          onCancelled={handleCancelled}
          onAlreadyFinal={showReadOnlyView}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </FormLayout>
  );
}
