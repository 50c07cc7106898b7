import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipScroller';
import { spacing } from '../../theme';

/** `types` come from `listResourceTypes`; `value` is one of their keys, or null for all. */
export function TypeChips({ types, value, onChange }) {
  const { t } = useTranslation();
  if (types.length < 2 && value === null) return null;
  return (
    <ChipScroller
      role="radiogroup"
      accessibilityLabel={t('resources.type')}
      style={styles.scroller}
    >
      {[{ key: null, label: t('resources.allTypes') }, ...types].map(({ key, label }) => (
        <Chip key={key} label={label} isSelected={key === value} onPress={() => onChange(key)} />
      ))}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  scroller: { marginVertical: -spacing.xs },
});
