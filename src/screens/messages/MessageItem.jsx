import { memo } from 'react';
import { View } from 'react-native';

import { Avatar, AVATAR_SIZE } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, radii, spacing } from '../../theme';

function DaySeparator({ instant }) {
  const { formatDay } = useFormatters();
  return (
    <View style={useStyles().day}>
      <Text role="heading" variant="captionStrong" color="link">
        {formatDay(instant)}
      </Text>
    </View>
  );
}

function OwnMessage({ message, isFirstOfGroup }) {
  const styles = useStyles();
  const { t, formatTime } = useFormatters();
  return (
    <View accessible role="article" style={styles.ownRow}>
      <View style={[styles.bubble, styles.ownBubble, isFirstOfGroup && styles.firstOwnBubble]}>
        <Text selectable color="onBrand">
          {message.body}
        </Text>
        <View style={styles.receipt}>
          <Text variant="caption" color="secondaryOnBrand">
            {formatTime(message.sentAt)} ·
          </Text>
          <Text variant="caption" color="secondaryOnBrand">
            {t('messages.sent')}
          </Text>
          <Icon name="check" size={14} color="secondaryOnBrand" />
        </View>
      </View>
    </View>
  );
}

function ReceivedMessage({ message, isFirstOfGroup, isHighlighted }) {
  const styles = useStyles();
  const { t, formatTime } = useFormatters();
  const name = message.senderDisplayName;
  return (
    <View accessible role="article" style={styles.receivedRow}>
      <View style={styles.avatar}>{isFirstOfGroup && <Avatar name={name} />}</View>
      <View
        style={[
          styles.bubble,
          styles.receivedBubble,
          isFirstOfGroup && styles.firstReceivedBubble,
          isHighlighted && styles.highlightedBubble,
        ]}
      >
        <Text variant="captionStrong" color="accent">
          {message.senderIsAdministrator ? `${name} · ${t('common.administrator')}` : name}
        </Text>
        <Text selectable>{message.body}</Text>
        <Text variant="caption" color="secondaryText">
          {formatTime(message.sentAt)}
        </Text>
      </View>
    </View>
  );
}

/** One row of `buildThreadRows`. A single View, so an inverted list keeps its parts in order. */
export const MessageItem = memo(function MessageItem({ isOwn, isFirstOfDay, ...props }) {
  const styles = useStyles();
  return (
    <View style={props.isFirstOfGroup ? styles.firstItem : styles.item}>
      {isFirstOfDay && <DaySeparator instant={props.message.sentAt} />}
      {isOwn ? <OwnMessage {...props} /> : <ReceivedMessage {...props} />}
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  item: { paddingTop: spacing.xs },
  firstItem: { paddingTop: spacing.md, gap: spacing.md },
  day: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.brandTint,
  },
  ownRow: { flexDirection: 'row', justifyContent: 'flex-end', paddingLeft: 56 },
  receivedRow: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: spacing.sm,
    paddingRight: spacing.xxl,
  },
  avatar: { width: AVATAR_SIZE },
  bubble: {
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.lg,
  },
  ownBubble: { backgroundColor: palette.brand },
  firstOwnBubble: { borderTopRightRadius: spacing.xs },
  receivedBubble: { borderWidth: 1, borderColor: palette.divider, backgroundColor: palette.card },
  firstReceivedBubble: { borderTopLeftRadius: spacing.xs },
  highlightedBubble: { borderColor: palette.action, backgroundColor: palette.accentTint },
  receipt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
  },
}));
