import { StyleSheet, View } from 'react-native';

import { sizes, tones, usePalette } from '../theme';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'brand', size = sizes.tile }) {
  const { foreground, background } = tones[tone];
  const backgroundColor = usePalette()[background];
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: size / 3, backgroundColor }]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
