import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles, spacing } from '../../../theme';
import { STATUSES } from '../../../utils/reservations/statuses';

const MARKER_SIZE = 32;
const EVENT_APPEARANCES = {
  ...STATUSES,
  requested: { tone: 'brand', icon: 'plus' },
  edited: { tone: 'brand', icon: 'pencil-outline' },
  imported: { tone: 'brand', icon: 'tray-arrow-down' },
  auto_approved: { tone: 'success', icon: 'lightning-bolt' },
  checked_in: { tone: 'success', icon: 'account-check-outline' },
  released: { tone: 'neutral', icon: 'lock-open-variant-outline' },
  ended_early: { tone: 'neutral', icon: 'clock-end' },
  no_show: { tone: 'warning', icon: 'account-off-outline' },
};
// The server makes these changes by itself. Any other event without an actor is the operator's.
const AUTOMATIC_TYPES = ['auto_approved', 'no_show'];

function HistoryEvent({ event, title, actor, showsTimes, isLast }) {
  const styles = useStyles();
  const { t, formatDateTime, formatInterval } = useFormatters();
  const { tone, icon } = EVENT_APPEARANCES[event.type];
  return (
    <View accessible style={styles.event}>
      <View style={styles.rail}>
        <IconTile size={MARKER_SIZE} tone={tone} icon={icon} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spacedTexts]}>
        <Text variant="strong">{title}</Text>
        {showsTimes && (
          <Text variant="caption">
            {t('detail.eventTimes', { interval: formatInterval(event.start, event.end) })}
          </Text>
        )}
        <Text variant="caption" color="secondaryText">
          {[actor, formatDateTime(event.occurredAt)].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

/** The events of a reservation, oldest first. Their times are shown when one of them changed them. */
export function HistoryCard({ reservation, currentUserId }) {
  const { t } = useFormatters();
  // A later server may record types that this version has no translation for.
  const history = reservation.history.filter(({ type }) => type in EVENT_APPEARANCES);
  if (history.length === 0) return null;
  const haveTimesChanged = history.some(
    ({ start, end }) => start !== history[0].start || end !== history[0].end,
  );

  function getTitle({ type, actorId }) {
    const isForOther = type === 'requested' && actorId !== null && actorId !== reservation.userId;
    return isForOther
      ? t('detail.requestedFor', { name: reservation.userDisplayName })
      : t(`detail.events.${type}`);
  }

  function getActor({ type, actorId, actorDisplayName }) {
    if (AUTOMATIC_TYPES.includes(type)) return null;
    return actorId === currentUserId ? t('common.you') : (actorDisplayName ?? t('detail.operator'));
  }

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
            title={getTitle(event)}
            actor={getActor(event)}
            showsTimes={
              haveTimesChanged && ['requested', 'edited', 'ended_early'].includes(event.type)
            }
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
