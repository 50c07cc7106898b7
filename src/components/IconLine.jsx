import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A caption after a small icon. `color` is a key of the palette. */
export function IconLine({ icon, text, color = 'secondaryText', numberOfLines }) {
  return (
    <View style={styles.line}>
      <View style={styles.icon}>
        <Icon name={icon} size={14} color={color} />
      </View>
      <Text variant="caption" color={color} numberOfLines={numberOfLines} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.xs },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
