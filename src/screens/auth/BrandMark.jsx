import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { radii, sizes } from '../../theme';

export function BrandMark() {
  return <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.mark} />;
}

const styles = StyleSheet.create({
  mark: { width: sizes.tile, height: sizes.tile, borderRadius: radii.md },
});
