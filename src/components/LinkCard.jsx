import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { LinkRow } from './LinkRow';

/** A single LinkRow in a list's header. Like the other controls there, it has no shadow. */
export function LinkCard({ style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      <LinkRow {...props} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: palette.divider,
    borderRadius: radii.lg,
    backgroundColor: palette.card,
  },
}));
