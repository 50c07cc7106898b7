import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** Fills the space of absent content, and announces a failure. `children` hold the next action. */
export function EmptyState({ icon, tone, title, message, children }) {
  useAnnouncement(tone === 'danger' || tone === 'warning' ? [title, message] : []);
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={72} />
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
  texts: { gap: spacing.xs },
  text: { textAlign: 'center' },
});
