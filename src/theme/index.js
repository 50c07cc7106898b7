import { StyleSheet, useColorScheme } from 'react-native';

import { palettes } from './palette';

export { radii, sizes, spacing, textStyles } from './metrics';
export { tones } from './palette';

export function useSchemeName() {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette() {
  return palettes[useSchemeName()];
}

/** Builds one style sheet per colour scheme and returns a hook that selects the current one. */
export function createThemedStyles(defineStyles) {
  const styleSheets = {
    light: StyleSheet.create(defineStyles(palettes.light)),
    dark: StyleSheet.create(defineStyles(palettes.dark)),
  };
  return function useStyles() {
    return styleSheets[useSchemeName()];
  };
}
