import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { usePalette } from '../theme';

export const iconFont = MaterialCommunityIcons.font;

/** A decorative icon. `color` is a key of the palette. */
export function Icon({ name, size = 22, color = 'secondaryText' }) {
  const palette = usePalette();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={palette[color]} />;
}
