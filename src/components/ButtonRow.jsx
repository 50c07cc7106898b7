import { Children, cloneElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme';

const MIN_BUTTON_WIDTH = 110;

/**
 * Buttons that share a row equally, and stack when a large font makes them too wide for it.
 * It sets the `style` of each child.
 */
export function ButtonRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const style = [styles.button, { flexBasis: MIN_BUTTON_WIDTH * fontScale }];
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button) => cloneElement(button, { style }))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});
