import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, spacing } from '../theme';

/** `[height, setHeight]` of the screen's ActionBar, which the focused field must stay above. */
export const ActionBarHeightContext = createContext(null);

/** The root of every screen: the page colour, clear of the status bar. */
export function Screen({ children }) {
  const { top, left, right } = useSafeAreaInsets();
  const actionBarHeightState = useState(0);
  return (
    <View style={[useStyles().screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <ActionBarHeightContext value={actionBarHeightState}>{children}</ActionBarHeightContext>
    </View>
  );
}

/** The distance that a bar keeps from the bottom edge, clear of the home indicator. */
export function useBottomMargin() {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** The `contentContainerStyle` of a screen's list: side margins, and padding under the last row. */
export function useContentStyle() {
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = useBottomMargin() + spacing.lg + (hasTabBar ? sizes.tabBar : 0);
  return { flexGrow: 1, paddingHorizontal: spacing.xl, paddingBottom };
}

const useStyles = createThemedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.screen },
}));
