import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { createThemedStyles, spacing } from '../theme';
import { useBottomMargin } from './Screen';

/** The bar at the bottom of a screen that holds its main actions. It rises with the keyboard. */
export function ActionBar({ children }) {
  const paddingBottom = useBottomMargin();
  return (
    <KeyboardStickyView offset={{ opened: paddingBottom - spacing.md }}>
      <View style={[useStyles().bar, { paddingBottom }]}>{children}</View>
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
