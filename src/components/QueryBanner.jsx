import { StyleSheet } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import { spacing } from '../theme';
import { countDaysBetween } from '../utils/wallClock';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { MAX_PINNED_FONT_SCALE, Text } from './Text';

/** Stands under a screen's title while it shows saved data that could not be refreshed. */
export function QueryBanner({ query }) {
  const { t, formatError, formatTime, formatShortDate } = useFormatters();
  if (!query.data) return null;

  if (query.isOffline) {
    const isFromToday = countDaysBetween(query.updatedAt, new Date()) === 0;
    return (
      <Notice
        isAnnounced
        isPinned
        tone="warning"
        icon="cloud-off-outline"
        message={t('common.offline')}
        detail={query.offlineCause && formatError({ code: query.offlineCause })}
        style={styles.banner}
      >
        <Text variant="caption" color="warning" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {isFromToday ? formatTime(query.updatedAt) : formatShortDate(query.updatedAt)}
        </Text>
      </Notice>
    );
  }
  if (query.error) {
    return (
      <Notice isPinned message={formatError(query.error)} style={styles.banner}>
        <IconButton
          variant="plain"
          icon="refresh"
          label={t('common.retry')}
          isBusy={query.isRefreshing}
          onPress={query.refresh}
        />
      </Notice>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.xl, marginBottom: spacing.md },
});
