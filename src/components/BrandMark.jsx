import { View } from 'react-native';

import { createThemedStyles, radii, sizes } from '../theme';

/** The app's icon: a day bar with a selected slot. */
export function BrandMark() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <View style={styles.track} />
      <View style={styles.selection} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: palette.brand,
  },
  track: { width: 34, height: 6, borderRadius: 3, backgroundColor: palette.onBrand },
  selection: {
    position: 'absolute',
    width: 14,
    height: 16,
    borderRadius: 5,
    backgroundColor: palette.action,
  },
}));
