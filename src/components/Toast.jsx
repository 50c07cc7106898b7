import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, spacing } from '../theme';
import { Notice } from './Notice';

/** A brief message over the top of the screen. Reanimated skips its motion when that is reduced. */
export function Toast({ tone, message }) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.md;
  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      exiting={FadeOut.duration(180)}
      style={[styles.toast, { top }]}
    >
      <Notice tone={tone} message={message} style={styles.notice} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  toast: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  notice: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radii.lg,
    boxShadow: palette.floatingShadow,
  },
}));
