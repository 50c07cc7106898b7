import { memo } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrow } from '../../components/useIsNarrow';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { describeNotification } from '../../utils/notifications/describeNotification';

const APPEARANCES = {
  requested: { icon: 'calendar-plus', tone: 'accent' },
  approved: { icon: 'calendar-check-outline', tone: 'success' },
  rejected: { icon: 'calendar-remove-outline', tone: 'danger' },
  cancelled: { icon: 'calendar-minus', tone: 'warning' },
  booked: { icon: 'lightning-bolt', tone: 'brand' },
  requestedForYou: { icon: 'calendar-account-outline', tone: 'accent' },
  bookedForYou: { icon: 'calendar-account-outline', tone: 'success' },
  released: { icon: 'lock-open-variant-outline', tone: 'warning' },
  endedEarly: { icon: 'clock-end', tone: 'warning' },
  noShow: { icon: 'account-off-outline', tone: 'warning' },
  closed: { icon: 'alert-outline', tone: 'danger' },
  available: { icon: 'calendar-star', tone: 'success' },
  message: { icon: 'message-outline', tone: 'brand' },
  unknown: { icon: 'bell-outline', tone: 'neutral' },
};

/** `onPress` receives the notification. */
export const NotificationRow = memo(function NotificationRow({ notification, onPress }) {
  const styles = useStyles();
  const formatters = useFormatters();
  const isTimeInline = !useIsNarrow();

  const { kind, title, details } = describeNotification(notification, formatters);
  const isUnread = !notification.readAt;
  const time = formatters.formatTime(notification.createdAt);
  const label = [isUnread && formatters.t('inbox.unread'), title, ...details, time];
  const timeText = (
    <Text variant="caption" color="secondaryText">
      {time}
    </Text>
  );

  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => onPress(notification)}
      style={styles.row}
    >
      <IconTile {...APPEARANCES[kind]} size={sizes.touchTarget} />
      <View style={styles.texts}>
        <Text variant={isUnread ? 'strong' : 'body'}>{title}</Text>
        {details.map((detail, index) => (
          <Text
            key={index}
            variant="caption"
            color="secondaryText"
            numberOfLines={kind === 'message' ? 2 : undefined}
          >
            {detail}
          </Text>
        ))}
        {!isTimeInline && timeText}
      </View>
      <View style={styles.trailing}>
        {isTimeInline && timeText}
        <View style={[styles.dot, isUnread && styles.unreadDot]} />
      </View>
    </Touchable>
  );
});

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 1 },
  trailing: { alignItems: 'flex-end' },
  dot: { width: 10, height: 10, marginTop: 6, borderRadius: radii.pill },
  unreadDot: { backgroundColor: palette.action },
}));
