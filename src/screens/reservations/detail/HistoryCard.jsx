import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { STATUS_APPEARANCES } from '../../../components/reservations/StatusLabel';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles, spacing } from '../../../theme';

const MARKER_SIZE = 32;
const EVENT_APPEARANCES = {
  ...STATUS_APPEARANCES,
  requested: { tone: 'brand', icon: 'plus' },
  edited: { tone: 'brand', icon: 'pencil-outline' },
};

function HistoryEvent({ event, isOwn, showsTimes, isLast }) {
  const styles = useStyles();
  const { t, formatDateTime, formatInterval } = useFormatters();
  const actor = isOwn ? t('common.you') : (event.actorDisplayName ?? t('detail.operator'));
  return (
    <View accessible style={styles.event}>
      <View style={styles.rail}>
        <IconTile size={MARKER_SIZE} {...EVENT_APPEARANCES[event.type]} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spacedTexts]}>
        <Text variant="strong">{t(`detail.events.${event.type}`)}</Text>
        {showsTimes && (
          <Text variant="caption">
            {t('detail.eventTimes', { interval: formatInterval(event.start, event.end) })}
          </Text>
        )}
        <Text variant="caption" color="secondaryText">
          {actor} · {formatDateTime(event.occurredAt)}
        </Text>
      </View>
    </View>
  );
}

/** The events of a reservation, oldest first. Their times are shown when an edit changed them. */
export function HistoryCard({ history, currentUserId }) {
  const { t } = useFormatters();
  if (history.length === 0) return null;
  const haveTimesChanged = history.some(
    ({ start, end }) => start !== history[0].start || end !== history[0].end,
  );

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('detail.history')}
      </Text>
      <View>
        {history.map((event, index) => (
          <HistoryEvent
            key={index}
            event={event}
            isOwn={event.actorId === currentUserId}
            showsTimes={haveTimesChanged && ['requested', 'edited'].includes(event.type)}
            isLast={index === history.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((palette) => ({
  event: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: palette.divider },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: spacing.lg },
}));
