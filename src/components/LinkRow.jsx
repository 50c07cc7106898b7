import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A row inside a Card that opens something. `value` is its current setting or a summary. */
export function LinkRow({ icon, label, value, onPress }) {
  return (
    <Touchable aria-label={label} aria-valuetext={value} onPress={onPress} style={styles.row}>
      <Icon name={icon} color="link" />
      <View style={styles.texts}>
        <Text variant="input" style={styles.label}>
          {label}
        </Text>
        {value ? (
          <Text variant="caption" color="secondaryText">
            {value}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin lets the touch target reach into the card's gap.
  row: {
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
