import { View } from 'react-native';

import { createThemedStyles, radii } from '../theme';
import { getInitials } from '../utils/text';
import { Text } from './Text';

export const AVATAR_SIZE = 36;

export function Avatar({ name, isLarge = false }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, isLarge && styles.large]}>
      <Text variant={isLarge ? 'heading' : 'captionStrong'} color="link" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.brandTint,
  },
  large: { width: 52, height: 52 },
}));
