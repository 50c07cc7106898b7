export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { sm: 10, md: 14, lg: 18, xl: 24, pill: 999 };

export const sizes = { touchTarget: 44, control: 54, tile: 48, tabBar: 68 };

export const textStyles = {
  display: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  input: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '500' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  overline: {
    fontSize: 12,
    lineHeight: 18,
    fontWeight: '700',
    letterSpacing: 1.3,
    textTransform: 'uppercase',
  },
  micro: { fontSize: 11, lineHeight: 14 },
  microStrong: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
};
