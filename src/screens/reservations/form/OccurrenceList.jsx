import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';

function describeOccurrence({ error, pendingOverlapCount }, { t, formatFieldError }) {
  if (error) return { icon: 'close-circle', color: 'danger', note: formatFieldError(error) };
  if (pendingOverlapCount > 0) {
    const note = t('form.conflict.pending', { count: pendingOverlapCount });
    return { icon: 'alert-outline', color: 'warning', note };
  }
  return { icon: 'check-circle-outline', color: 'success' };
}

function formatOccurrence({ start, end, error }, { formatShortDate, formatInterval }) {
  // The instants of a skipped local time would be shown as another time of day.
  if (error?.code === 'nonexistent_local_time') return formatShortDate(start);
  return formatInterval(start, end);
}

function OccurrenceItem({ occurrence }) {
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

/** The dates of a series that is not saved, each with the reason that it cannot be booked. */
export function OccurrenceList({ occurrences }) {
  return occurrences.map((occurrence, index) => (
    <Fragment key={occurrence.start}>
      {index > 0 && <Divider />}
      <OccurrenceItem occurrence={occurrence} />
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
  skipped: { textDecorationLine: 'line-through' },
});
