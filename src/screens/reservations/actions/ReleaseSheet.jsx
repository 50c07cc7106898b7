import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { WriteNotice } from '../../../components/WriteNotice';
import { useIsOffline } from '../../../hooks/account/useAccount';
import { useProfile } from '../../../hooks/account/useProfile';
import { useOwnReservations } from '../../../hooks/reservations/useOwnReservations';
import { formatDateSpan } from '../../../i18n/formatRecurrence';
import { useFormatters } from '../../../i18n/useFormatters';
import { listExtensions } from '../../../utils/reservations/listExtensions';
import { hasStarted, isReleasable } from '../../../utils/reservations/reservationActions';
import { compareByStart } from '../../../utils/reservations/reservationFilters';
import { isActive } from '../../../utils/reservations/statuses';
import { ReasonField, useReasonForm } from '../ReasonField';
import { SheetSubject } from '../SheetSubject';
import { useCancellation } from '../useCancellation';
import { useSeries } from '../useSeries';

/** Chooses between one date of a series and its rest. `onChange` receives the added occurrences. */
function ScopeChips({ reservation, now, includesLaterDates, onChange }) {
  const { t } = useFormatters();
  const occurrences = useSeries(reservation.seriesId).data?.items ?? [];
  const laterDates = occurrences.filter(
    (row) => isReleasable(row, now) && compareByStart(row, reservation) > 0,
  );
  if (laterDates.length === 0) return null;

  return (
    <ChipGroup role="radiogroup" aria-label={t('actions.releaseSheet.scope')}>
      <Chip
        label={t('actions.releaseSheet.thisDate')}
        isSelected={!includesLaterDates}
        onPress={() => onChange([])}
      />
      <Chip
        label={t('actions.releaseSheet.laterDates', { count: laterDates.length })}
        isSelected={includesLaterDates}
        onPress={() => onChange(laterDates)}
      />
    </ChipGroup>
  );
}

/** Chooses whether `extensions` end together with the reservation that they continue. */
function ExtensionChips({ extensions, isIncluded, onChange }) {
  const { t, formatTimeRange } = useFormatters();
  const range = formatTimeRange(extensions[0].start, extensions.at(-1).end);
  return (
    <ChipGroup role="radiogroup" aria-label={t('actions.endSheet.scope')}>
      <Chip
        label={t('actions.endSheet.withExtension')}
        isSelected={isIncluded}
        onPress={() => onChange(true)}
      />
      <Chip
        label={t('actions.endSheet.keepExtension', { range })}
        isSelected={!isIncluded}
        onPress={() => onChange(false)}
      />
    </ChipGroup>
  );
}

/**
 * Confirms the release of one reservation or of several dates of a series, or the early end of one
 * in progress and of its owner's extensions. An administrator gives the owner a reason.
 */
export function ReleaseSheet({ reservations, now, onClose }) {
  const formatters = useFormatters();
  const { t, formatInterval } = formatters;
  const isOffline = useIsOffline();
  const release = useCancellation('release');
  const [first] = reservations;
  const needsReason = first.userId !== useProfile().user.id;
  const { control, handleSubmit } = useReasonForm({ isRequired: needsReason });
  const [laterDates, setLaterDates] = useState([]);
  const rows = [...reservations, ...laterDates];
  const count = rows.length;
  const isEnding = hasStarted(first, now);
  const ownRows = useOwnReservations().items ?? [];
  // Fixed when the sheet opens, so that a row that arrives later is not released unseen.
  const [extensions] = useState(() =>
    isEnding && !needsReason ? listExtensions(first, ownRows.filter(isActive)) : [],
  );
  const [includesExtensions, setIncludesExtensions] = useState(true);
  const endedExtensions = includesExtensions ? extensions : [];
  const { end } = endedExtensions.at(-1) ?? first;
  const getText = (name) =>
    t(`actions.${isEnding ? 'endSheet' : 'releaseSheet'}.${name}`, { count });

  const confirmRelease = handleSubmit(async ({ reason }) => {
    const { data } = await release.run([...rows, ...endedExtensions], reason || undefined);
    if (data) onClose();
  });

  return (
    <Sheet title={getText('title')} isBusy={release.isPending} onClose={onClose}>
      <SheetSubject
        name={needsReason ? `${first.userDisplayName} · ${first.resourceName}` : first.resourceName}
        times={count === 1 ? formatInterval(first.start, end) : formatDateSpan(rows, formatters)}
      />
      {first.seriesId && reservations.length === 1 && !isEnding && (
        <ScopeChips
          reservation={first}
          now={now}
          includesLaterDates={laterDates.length > 0}
          onChange={setLaterDates}
        />
      )}
      {extensions.length > 0 && (
        <ExtensionChips
          extensions={extensions}
          isIncluded={includesExtensions}
          onChange={setIncludesExtensions}
        />
      )}
      <Text color="secondaryText">{getText('message')}</Text>
      {needsReason && (
        <ReasonField
          control={control}
          label={t('actions.releaseSheet.reason')}
          placeholder={t('approvals.rejectSheet.placeholder', { name: first.userDisplayName })}
        />
      )}
      <WriteNotice error={release.error} isOffline={isOffline} />
      <Button
        variant="danger"
        label={getText('confirm')}
        isBusy={release.isPending}
        isDisabled={isOffline}
        onPress={confirmRelease}
      />
      <Button
        variant="secondary"
        label={t('series.cancelSheet.dismiss')}
        isDisabled={release.isPending}
        onPress={onClose}
      />
    </Sheet>
  );
}
