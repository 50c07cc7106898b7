import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { spacing } from '../../../theme';

/** An integer from `min` to `max`. `text` is the value in words, and `label` names the buttons. */
export function Stepper({ label, text, value, min, max, onChange }) {
  const { t } = useFormatters();
  return (
    <View style={styles.row}>
      <Text variant="heading" style={styles.text}>
        {text}
      </Text>
      <IconButton
        icon="minus"
        label={t('form.decrease', { label })}
        aria-valuetext={text}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <IconButton
        icon="plus"
        label={t('form.increase', { label })}
        aria-valuetext={text}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
