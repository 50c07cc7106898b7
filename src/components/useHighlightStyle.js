import { createThemedStyles, radii, spacing } from '../theme';

/** The style that marks the row that a link or a save led to; undefined for any other row. */
export function useHighlightStyle(isHighlighted) {
  const styles = useStyles();
  return isHighlighted ? styles.highlighted : undefined;
}

const useStyles = createThemedStyles((palette) => ({
  highlighted: {
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: palette.brandTint,
  },
}));
