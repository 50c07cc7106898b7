import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';
import { Sheet } from '../../../components/Sheet';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { WriteNotice } from '../../../components/WriteNotice';
import { useResource } from '../../../hooks/resources/useResources';
import { useToast } from '../../../hooks/useToast';
import { useFormatters } from '../../../i18n/useFormatters';
import { radii, sizes } from '../../../theme';
import { isApproved } from '../../../utils/reservations/statuses';
import { countMinutes, isSameInterval, toTimeRange } from '../../../utils/time/timeRanges';
import { isSameDate } from '../../../utils/time/wallClock';
import { SheetSubject } from '../SheetSubject';
import { useExtension, useExtensions } from './useReservationActions';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={38} borderRadius={radii.pill} />
    <SkeletonBlock height={38} borderRadius={radii.pill} />
    <SkeletonBlock height={sizes.control} borderRadius={radii.lg} />
  </Skeleton>
);

function LengthChips({ intervals, selection, onSelect }) {
  const { t, formatDuration } = useFormatters();
  return (
    <ChipGroup role="radiogroup" aria-label={t('actions.extendSheet.length')}>
      {intervals.map((interval) => (
        <Chip
          key={interval.end}
          isHalfWidth
          label={`+${formatDuration(countMinutes(toTimeRange(interval)))}`}
          isSelected={isSameInterval(interval, selection)}
          onPress={() => onSelect(interval)}
        />
      ))}
    </ChipGroup>
  );
}

/** Offers the lengths that fit after `reservation`, and reserves the chosen one. */
export function ExtendSheet({ reservation, onClose }) {
  const { t, formatDateTime, formatInterval, formatTime } = useFormatters();
  const toast = useToast();
  const resource = useResource(reservation.resourceId).data;
  const query = useExtensions(reservation.id);
  const extension = useExtension(reservation);
  const [chosenInterval, setChosenInterval] = useState(null);
  const intervals = query.data?.items;
  const selection = chosenInterval ?? intervals?.[0];

  const formatEnd = ({ end }) =>
    isSameDate(end, reservation.end) ? formatTime(end) : formatDateTime(end);

  function selectInterval(interval) {
    extension.clearError();
    setChosenInterval(interval);
  }

  async function extendReservation() {
    // After a lost response the offers start later; a second press must repeat this interval.
    setChosenInterval(selection);
    const { data, error } = await extension.run(selection);
    if (error?.status === 422) setChosenInterval(null);
    if (!data) return;
    const key = isApproved(data) ? 'extended' : 'requested';
    toast.showSuccess(t(`actions.extendSheet.${key}`, { time: formatEnd(data) }));
    onClose();
  }

  function renderChoice() {
    if (!intervals) return <QueryPlaceholder query={query} skeleton={skeleton} />;
    if (!selection) {
      return (
        <EmptyState
          icon="clock-remove-outline"
          title={t('actions.extendSheet.empty')}
          message={t('actions.extendSheet.emptyHint')}
        />
      );
    }
    return (
      <>
        <LengthChips intervals={intervals} selection={selection} onSelect={selectInterval} />
        {selection.pendingOverlapCount > 0 && (
          <Notice
            tone="warning"
            message={t('approvals.flags.overlapsPending', { count: selection.pendingOverlapCount })}
          />
        )}
        {resource?.isInstant === false && (
          <Text color="secondaryText">{t('actions.extendSheet.review')}</Text>
        )}
        <WriteNotice error={extension.error} isOffline={query.isOffline} />
        <Button
          label={t('actions.extendSheet.confirm', { time: formatEnd(selection) })}
          isBusy={extension.isPending}
          isDisabled={query.isOffline}
          onPress={extendReservation}
        />
      </>
    );
  }

  return (
    <Sheet title={t('actions.extendSheet.title')} isBusy={extension.isPending} onClose={onClose}>
      <SheetSubject
        name={reservation.resourceName}
        times={formatInterval(reservation.start, selection?.start ?? reservation.end)}
      />
      {renderChoice()}
    </Sheet>
  );
}
