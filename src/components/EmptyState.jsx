import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useIsNarrow } from './useIsNarrow';

/** Fills the space of absent content, and announces a failure. `children` hold the next action. */
export function EmptyState({ icon, tone, title, message, children }) {
  const isNarrow = useIsNarrow();
  useAnnouncement(tone === 'danger' || tone === 'warning' ? [title, message] : []);
  return (
    <View style={[styles.container, isNarrow && styles.narrowContainer]}>
      <IconTile icon={icon} tone={tone} size={isNarrow ? sizes.tile : 72} />
      <View style={styles.texts}>
        <Text variant="heading" style={styles.text}>
          {title}
        </Text>
        {message ? (
          <Text color="secondaryText" style={styles.text}>
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  // Under a tall header on a small phone, the title still shows without scrolling.
  narrowContainer: { gap: spacing.md, paddingVertical: spacing.sm },
  texts: { gap: spacing.xs },
  text: { textAlign: 'center' },
});
