import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, radii, spacing } from '../../theme';
import { countMinutes, toTimeRange } from '../../utils/time/timeRanges';

/** Everything that an edit can change in one request: its times, its length and its description. */
function ChangedDate({ reservation }) {
  const { t, formatDuration, formatInterval } = useFormatters();
  const { start, end, description } = reservation;
  const duration = formatDuration(countMinutes(toTimeRange(reservation)));
  return (
    <View accessible>
      <Text variant="label" color="warning">
        {formatInterval(start, end)}
      </Text>
      <Text variant="caption" color="warning">
        {duration} · {description ?? t('series.noDescription')}
      </Text>
    </View>
  );
}

/** A warning that lists `reservations` in full, because the summary above does not describe them. */
export function ChangedDates({ title, reservations, isAnnounced = false }) {
  const styles = useStyles();
  useAnnouncement(isAnnounced ? [title] : []);
  return (
    <View style={styles.container}>
      <Icon name="pencil-outline" size={20} color="warning" />
      <View style={styles.texts}>
        <Text variant="strong" color="warning">
          {title}
        </Text>
        {reservations.map((reservation) => (
          <ChangedDate key={reservation.id} reservation={reservation} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: palette.warningTint,
  },
  texts: { flex: 1, gap: spacing.sm },
}));
