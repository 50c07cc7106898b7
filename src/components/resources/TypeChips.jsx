import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Chip } from '../Chip';

/** `types` come from `listResourceTypes`; `value` is one of their keys, or null for all. */
export function TypeChips({ types, value, onChange }) {
  const { t } = useTranslation();
  if (types.length < 2 && value === null) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel={t('resources.type')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {[{ key: null, label: t('resources.allTypes') }, ...types].map(({ key, label }) => (
        <Chip key={key} label={label} isSelected={key === value} onPress={() => onChange(key)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll through the screen's side margins.
  scroller: { flexGrow: 0, marginHorizontal: -spacing.xl, marginVertical: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
