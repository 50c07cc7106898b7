import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

/** The caption above a field, with a "14 / 500" counter when `maxLength` is given. */
export function FieldLabel({ label, length, maxLength }) {
  return (
    <View style={styles.row}>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      {maxLength ? (
        <Text variant="caption" color={length > maxLength ? 'danger' : 'secondaryText'}>
          {length} / {maxLength}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
