import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { WriteNotice } from '../../../components/WriteNotice';
import { useIsOffline } from '../../../hooks/account/useAccount';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';
import { isSameDate } from '../../../utils/time/wallClock';

function describeOccurrence({ error, pendingOverlapCount }, { t, formatFieldError }) {
  if (error) return { icon: 'close-circle', color: 'danger', note: formatFieldError(error) };
  if (pendingOverlapCount > 0) {
    const note = t('form.pendingOverlap', { count: pendingOverlapCount });
    return { icon: 'alert-outline', color: 'warning', note };
  }
  return { icon: 'check-circle-outline', color: 'success' };
}

function formatOccurrence(
  { start, end, error },
  { formatShortDate, formatDateTime, formatInterval },
) {
  // The instants of a skipped local time would be shown as another time of day.
  if (error?.code === 'nonexistent_local_time') return formatShortDate(start);
  return isSameDate(start, end) ? formatInterval(start, end) : formatDateTime(start);
}

function PreviewRow({ occurrence }) {
  const formatters = useFormatters();
  const { icon, color, note } = describeOccurrence(occurrence, formatters);
  const { error } = occurrence;
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.texts}>
        <Text
          variant="label"
          color={error ? 'secondaryText' : 'text'}
          style={error && styles.skipped}
        >
          {formatOccurrence(occurrence, formatters)}
        </Text>
        {note && (
          <Text variant="caption" color={color}>
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The dates of a series before it is saved, unavailable ones first. `onConfirm` receives `skipConflicts`. */
export function SeriesPreviewSheet({ occurrences, error, isBusy, onConfirm, onClose }) {
  const { t } = useFormatters();
  const isOffline = useIsOffline();
  const skipped = occurrences.filter((occurrence) => occurrence.error);
  const bookable = occurrences.filter((occurrence) => !occurrence.error);
  const skippedCount = skipped.length;
  const count = bookable.length;

  const footer =
    count === 0 ? (
      <Button variant="secondary" label={t('form.changeTimes')} onPress={onClose} />
    ) : (
      <>
        <WriteNotice
          error={error}
          errorDetail={error?.isOfflineCause && t('form.safeToRetry')}
          isOffline={isOffline}
        />
        <Button
          label={t(skippedCount > 0 ? 'form.skipAndRequestDates' : 'form.requestDates', {
            count,
            skippedCount,
          })}
          isBusy={isBusy}
          isDisabled={isOffline}
          onPress={() => onConfirm(skippedCount > 0)}
        />
      </>
    );

  return (
    <Sheet title={t('form.previewTitle')} footer={footer} onClose={() => !isBusy && onClose()}>
      {skippedCount === 0 && <Notice tone="success" message={t('form.allDatesAvailable')} />}
      {skippedCount > 0 && (
        <Notice
          tone={count === 0 ? 'danger' : 'warning'}
          message={
            count === 0
              ? t('form.noDatesAvailable')
              : t('fieldErrors.occurrences_unavailable', { count: skippedCount })
          }
        />
      )}
      {[...skipped, ...bookable].map((occurrence, index) => (
        <Fragment key={occurrence.start}>
          {index > 0 && <Divider />}
          <PreviewRow occurrence={occurrence} />
        </Fragment>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  skipped: { textDecorationLine: 'line-through' },
});
