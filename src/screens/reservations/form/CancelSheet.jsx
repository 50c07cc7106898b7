import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { WriteNotice } from '../../../components/WriteNotice';
import { useIsOffline } from '../../../hooks/account/useAccount';
import { useFormatters } from '../../../i18n/useFormatters';
import { isFinalStatusError } from '../../../utils/reservations/reservationAccess';
import { isPending } from '../../../utils/reservations/statuses';
import { SheetSubject } from '../SheetSubject';
import { useCancellation } from '../useCancellation';
import { useSeries } from '../useSeries';

/** The button for every pending occurrence of a series. It is absent when only one is left. */
function CancelSeriesButton({ seriesId, onPress, ...props }) {
  const { t, formatError } = useFormatters();
  const { data: series, error } = useSeries(seriesId);
  const occurrences = series?.items.filter(isPending);

  if (!series && error) return <Text color="danger">{formatError(error)}</Text>;
  if (!series) return <Button isBusy variant="danger" label={t('common.loading')} />;
  return (
    occurrences.length > 1 && (
      <Button
        variant="danger"
        label={t('form.cancelAllPending', { count: occurrences.length })}
        onPress={() => onPress(occurrences)}
        {...props}
      />
    )
  );
}

/** Confirms a cancellation. `onAlreadyFinal` receives the error code when a review came first. */
export function CancelSheet({ reservation, onCancelled, onAlreadyFinal, onClose }) {
  const { t, formatInterval } = useFormatters();
  const isOffline = useIsOffline();
  const cancellation = useCancellation();
  const [isWholeSeries, setIsWholeSeries] = useState(false);
  const { seriesId } = reservation;

  async function cancelReservations(reservations) {
    setIsWholeSeries(reservations.length > 1);
    const { data, error } = await cancellation.run(reservations);
    if (isFinalStatusError(error)) onAlreadyFinal(error.code);
    if (data) onCancelled();
  }

  const getButtonState = (isPressed) => ({
    isBusy: cancellation.isPending && isPressed,
    isDisabled: isOffline || cancellation.isPending,
  });

  return (
    <Sheet title={t('form.cancelTitle')} isBusy={cancellation.isPending} onClose={onClose}>
      <SheetSubject
        name={reservation.resourceName}
        times={formatInterval(reservation.start, reservation.end)}
      />
      <Text color="secondaryText">
        {t(seriesId ? 'series.cancelSheet.message' : 'form.cancelMessage')}
      </Text>
      <WriteNotice error={cancellation.error} isOffline={isOffline} />
      <Button
        variant="danger"
        label={t(seriesId ? 'form.cancelThisDate' : 'form.confirmCancel')}
        onPress={() => cancelReservations([reservation])}
        {...getButtonState(!isWholeSeries)}
      />
      {seriesId && (
        <CancelSeriesButton
          seriesId={seriesId}
          onPress={cancelReservations}
          {...getButtonState(isWholeSeries)}
        />
      )}
      <Button
        variant="secondary"
        label={t('series.cancelSheet.dismiss')}
        isDisabled={cancellation.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}
