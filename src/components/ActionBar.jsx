import { useContext } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { createThemedStyles, spacing } from '../theme';
import { ActionBarHeightContext, useBottomMargin } from './Screen';

/**
 * The bar at the bottom of a screen that holds its main actions. It rises with the keyboard; set
 * `isSticky` to false when a parent already avoids the keyboard.
 */
export function ActionBar({ isSticky = true, children }) {
  const paddingBottom = useBottomMargin();
  const [, setHeight] = useContext(ActionBarHeightContext);
  return (
    <KeyboardStickyView enabled={isSticky} offset={{ opened: paddingBottom - spacing.md }}>
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[useStyles().bar, { paddingBottom }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.card,
  },
}));
