import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { WriteNotice } from '../../../components/WriteNotice';
import { useIsOffline } from '../../../hooks/useAccount';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';

function describeOccurrence({ error, pendingOverlapCount }, { t, formatFieldError }) {
  if (error) return { icon: 'close-circle', color: 'danger', note: formatFieldError(error) };
  if (pendingOverlapCount > 0) {
    const note = t('form.pendingOverlap', { count: pendingOverlapCount });
    return { icon: 'alert-outline', color: 'warning', note };
  }
  return { icon: 'check-circle-outline', color: 'success' };
}

function PreviewRow({ occurrence }) {
  const formatters = useFormatters();
  const { icon, color, note } = describeOccurrence(occurrence, formatters);
  const { start, end, error } = occurrence;
  // The instants of a skipped local time would be shown as another time of day.
  const hasTimes = error?.code !== 'nonexistent_local_time';
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.texts}>
        <Text
          variant="label"
          color={error ? 'secondaryText' : 'text'}
          style={error && styles.skipped}
        >
          {hasTimes ? formatters.formatInterval(start, end) : formatters.formatShortDate(start)}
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

/** The dates of a series before it is saved. `onConfirm` receives `skipConflicts`. */
export function SeriesPreviewSheet({ occurrences, error, isBusy, onConfirm, onClose }) {
  const { t } = useFormatters();
  const isOffline = useIsOffline();
  const skippedCount = occurrences.filter((occurrence) => occurrence.error).length;
  const count = occurrences.length - skippedCount;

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
      {occurrences.map((occurrence, index) => (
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
