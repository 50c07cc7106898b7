import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

const MAX_TITLE_SCALE = 1.3;

/** The large title of a tab. `children` are its actions. */
export function TitleBar({ overline, title, children }) {
  return (
    <View style={styles.bar}>
      <View style={styles.titles}>
        <Text variant="overline" color="accent" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {overline}
        </Text>
        <Text role="heading" variant="display" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});
