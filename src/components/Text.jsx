import { Text as NativeText } from 'react-native';

import { textStyles, usePalette } from '../theme';

export const MAX_FONT_SCALE = 2;
/** For text that does not scroll, and must leave space for the content that does. */
export const MAX_PINNED_FONT_SCALE = 1.4;

/** `variant` is a key of `textStyles`, and `color` a key of the palette. */
export function Text({ variant = 'body', color = 'text', style, ...props }) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], { color: palette[color] }, style]}
      {...props}
    />
  );
}
