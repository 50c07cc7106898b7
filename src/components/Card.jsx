import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { Touchable } from './Touchable';

/** `variant` is "default" or "hero". With `onPress` the whole card is a button. */
export function Card({ variant = 'default', onPress, style, ...props }) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((palette) => ({
  card: { borderRadius: radii.xl, boxShadow: palette.cardShadow },
  default: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  hero: { gap: spacing.sm, padding: spacing.xl, backgroundColor: palette.brand },
  divider: { height: 1, backgroundColor: palette.divider },
}));
