import { StyleSheet, View } from 'react-native';

import { createThemedStyles, spacing } from '../theme';

// Enough stripes to cover one percent of a bar on the widest phone.
const STRIPES_PER_PERCENT = 0.6;
const STRIPE_PITCH = 7;

/**
 * The diagonal stripes of a pending request. It fills a parent of `height` points that clips it and
 * takes `widthPercent` of a bar. `isFaint` keeps text over it legible.
 */
export function Hatching({ widthPercent, height, isFaint = false }) {
  const styles = useStyles();
  // Slanted stripes must begin outside the parent to reach its corners.
  const stripeCount = Math.ceil(widthPercent * STRIPES_PER_PERCENT + height / STRIPE_PITCH);
  return (
    <View style={[styles.stripes, { left: -height / 2 }, isFaint && styles.faint]}>
      {Array.from({ length: stripeCount }, (_, index) => (
        <View key={index} style={[styles.stripe, { height: 2 * height, marginTop: -height / 2 }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  stripes: { ...StyleSheet.absoluteFill, flexDirection: 'row', gap: spacing.xs },
  faint: { opacity: 0.35 },
  stripe: {
    width: STRIPE_PITCH - spacing.xs,
    backgroundColor: palette.barPending,
    transform: [{ rotate: '40deg' }],
  },
}));
