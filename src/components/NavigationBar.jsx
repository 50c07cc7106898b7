import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { MAX_PINNED_FONT_SCALE, Text } from './Text';

/** The top of a pushed screen. `children` are its actions. */
export function NavigationBar({ title, subtitle, onBack, children }) {
  const { t } = useTranslation();
  const textProps = { numberOfLines: 2, maxFontSizeMultiplier: MAX_PINNED_FONT_SCALE };
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      <View style={styles.titles}>
        {title ? (
          <Text role="heading" variant="title" {...textProps}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="secondaryText" {...textProps}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1 },
});
