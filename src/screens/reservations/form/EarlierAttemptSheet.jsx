import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { WriteNotice } from '../../../components/WriteNotice';
import { useIsOffline } from '../../../hooks/account/useAccount';
import { useProfile } from '../../../hooks/account/useProfile';
import { useFormatters } from '../../../i18n/useFormatters';
import { canEditReservation } from '../../../utils/reservations/reservationAccess';
import { isSameInterval } from '../../../utils/time/timeRanges';
import { SheetSubject } from '../SheetSubject';
import { useUpdateReservation } from './useSaveReservation';

/**
 * Shows the `reservation` that an unanswered Save created before the form changed to `body`.
 * The user keeps it, or edits it to `body` where an edit can express the change.
 */
export function EarlierAttemptSheet({ reservation, body, onKeep, onReplaced, onClose }) {
  const { t, formatInterval } = useFormatters();
  const { user } = useProfile();
  const isOffline = useIsOffline();
  const update = useUpdateReservation();
  const { resourceId, ownerId, recurrence, ...changes } = body;
  const isSeries = Boolean(reservation.seriesId);
  const canReplace =
    canEditReservation(reservation, user) &&
    resourceId === reservation.resourceId &&
    !(isSeries || recurrence || ownerId);

  async function replaceReservation() {
    const { data } = await update.run(reservation, changes);
    if (data) onReplaced(data);
  }

  return (
    <Sheet title={t('form.earlierAttempt.title')} isBusy={update.isPending} onClose={onClose}>
      <SheetSubject
        name={reservation.resourceName}
        times={formatInterval(reservation.start, reservation.end)}
      />
      <Text color="secondaryText">
        {t(isSeries ? 'form.earlierAttempt.seriesMessage' : 'form.earlierAttempt.message')}
      </Text>
      {canReplace && !isSameInterval(reservation, body) && (
        <Text>
          {t('form.earlierAttempt.newTimes', { interval: formatInterval(body.start, body.end) })}
        </Text>
      )}
      <WriteNotice error={update.error} isOffline={isOffline && canReplace} />
      {canReplace && (
        <Button
          label={t('form.earlierAttempt.replace')}
          isBusy={update.isPending}
          isDisabled={isOffline}
          onPress={replaceReservation}
        />
      )}
      <Button
        variant={canReplace ? 'secondary' : 'primary'}
        label={t(canReplace ? 'form.earlierAttempt.keep' : 'form.showSaved')}
        isDisabled={update.isPending}
        onPress={onKeep}
      />
    </Sheet>
  );
}
