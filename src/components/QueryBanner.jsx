import { StyleSheet } from 'react-native';

import { useFormatters } from '../i18n/useFormatters';
import { spacing } from '../theme';
import { isSameDate } from '../utils/time/wallClock';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { MAX_PINNED_FONT_SCALE, Text } from './Text';

function SavedTime({ instant }) {
  const { formatTime, formatShortDate } = useFormatters();
  return (
    <Text variant="caption" color="warning" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
      {isSameDate(instant, new Date()) ? formatTime(instant) : formatShortDate(instant)}
    </Text>
  );
}

/**
 * The banner under a screen's title while `query` has saved data that could not be refreshed.
 * `query.updatedAt` is null for data that was taken from another query's result.
 */
export function QueryBanner({ query }) {
  const { t, formatError } = useFormatters();
  if (!query.data) return null;

  if (query.isOffline) {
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
        {query.updatedAt ? <SavedTime instant={query.updatedAt} /> : null}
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
