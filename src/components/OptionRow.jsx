import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice in a sheet's list. `leading` is an icon or an avatar. */
export function OptionRow({ leading, label, detail, isSelected, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-valuetext={detail}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <View style={styles.texts}>
        <Text variant={isSelected ? 'strong' : 'label'}>{label}</Text>
        {detail ? (
          <Text variant="caption" color="secondaryText">
            {detail}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon name="check" color="link" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.tile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
});
