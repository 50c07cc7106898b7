import { StyleSheet, Switch, View } from 'react-native';

import { spacing, usePalette } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** A row inside a Card that turns something on or off. `detail` renders under its label. */
export function SwitchRow({ icon, label, detail, detailLineCount, value, isDisabled, onChange }) {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <Icon name={icon} color="link" />
      <View style={styles.texts}>
        <Text variant="input">{label}</Text>
        {detail ? (
          <Text variant="caption" color="secondaryText" numberOfLines={detailLineCount}>
            {detail}
          </Text>
        ) : null}
      </View>
      <Switch
        // Switch does not pass aria-label on to the native control.
        accessibilityLabel={label}
        hitSlop={spacing.md}
        value={value}
        disabled={isDisabled}
        trackColor={{ false: palette.outline, true: palette.action }}
        thumbColor={palette.onBrand}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
