import { createThemedStyles, radii, sizes, spacing } from '../theme';

/** The layout and outline that text fields, picker fields and dropdowns share. */
export const useFieldStyles = createThemedStyles((palette) => ({
  field: { gap: spacing.sm },
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: radii.lg,
    backgroundColor: palette.card,
  },
  // An inset shadow thickens the outline without moving the content.
  focused: { borderColor: palette.link, boxShadow: `inset 0 0 0 1px ${palette.link}` },
  invalid: { borderColor: palette.danger, boxShadow: `inset 0 0 0 1px ${palette.danger}` },
}));
