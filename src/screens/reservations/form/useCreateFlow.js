import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '../../../hooks/account/useProfile';
import { isActive, isApproved } from '../../../utils/reservations/statuses';
import { isSameInterval } from '../../../utils/time/timeRanges';
import { useCreation, usePreviewSeries } from './useSaveReservation';

const getTextContext = (reservation) => (isApproved(reservation) ? 'instant' : undefined);

/** For a repeated Save, whose first attempt has been rejected or cancelled in the meantime. */
const formatInactiveReservation = ({ status }, t) => t(`form.earlierAttempt.since.${status}`);

function formatSavedReservation(reservation, user, t) {
  if (!isActive(reservation)) return formatInactiveReservation(reservation, t);
  return t(reservation.userId === user.id ? 'form.requested' : 'form.requestedFor', {
    context: getTextContext(reservation),
    name: reservation.userDisplayName,
  });
}

function formatSavedSeries({ items, skippedOccurrences }, t) {
  if (!items.some(isActive)) return formatInactiveReservation(items[0], t);
  const skippedCount = skippedOccurrences.length;
  return t(skippedCount > 0 ? 'form.seriesRequestedWithSkipped' : 'form.seriesRequested', {
    context: getTextContext(items[0]),
    count: items.length,
    skippedCount,
  });
}

/**
 * The steps from Save to `onSaved(reservation, message)`. `sheet` is null, or the step that waits
 * for the user: `{type: "preview", body, occurrences}`, `{type: "earlierAttempt", body,
 * reservation}` or `{type: "skippedDates", reservation, message, occurrences}`.
 */
export function useCreateFlow(onSaved) {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { creation, seriesCreation } = useCreation();
  const seriesPreview = usePreviewSeries();
  const [sheet, setSheet] = useState(null);

  function finishFlow(reservation, message = formatSavedReservation(reservation, user, t)) {
    setSheet(null);
    onSaved(reservation, message);
  }

  const showEarlierAttempt = (reservation, body) =>
    setSheet({ type: 'earlierAttempt', reservation, body });

  async function saveReservation(body) {
    const result = await creation.run(body);
    const { reservation, earlierAttempt } = result.data ?? {};
    if (reservation) finishFlow(reservation);
    if (earlierAttempt) showEarlierAttempt(earlierAttempt, body);
    return result;
  }

  async function showPreview(body) {
    const result = await seriesPreview.run(body);
    if (result.data) setSheet({ type: 'preview', ...result.data });
    if (result.error) setSheet(null);
    return result;
  }

  function finishSeries(series, previewedOccurrences) {
    const [reservation] = series.items;
    const message = formatSavedSeries(series, t);
    const occurrences = series.skippedOccurrences.filter((skipped) =>
      previewedOccurrences.some((shown) => !shown.error && isSameInterval(shown, skipped)),
    );
    if (occurrences.length === 0) finishFlow(reservation, message);
    else setSheet({ type: 'skippedDates', reservation, message, occurrences });
  }

  async function saveSeries(skipConflicts) {
    const { body, occurrences } = sheet;
    const { data, error } = await seriesCreation.run({ ...body, skipConflicts });
    if (data?.series) finishSeries(data.series, occurrences);
    if (data?.earlierAttempt) showEarlierAttempt(data.earlierAttempt, body);
    // Another reservation has taken a date since the preview.
    if (error?.fieldErrors?.recurrence) await showPreview(body);
  }

  function clearErrors() {
    [creation, seriesPreview, seriesCreation].forEach(({ clearError }) => clearError());
  }

  function submitBody(body) {
    clearErrors();
    return body.recurrence ? showPreview(body) : saveReservation(body);
  }

  return {
    creation,
    seriesPreview,
    seriesCreation,
    sheet,
    submitBody,
    saveSeries,
    finishFlow,
    clearErrors,
    closeSheet: () => setSheet(null),
  };
}
