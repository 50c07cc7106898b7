import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { getResourceIcon } from '../../../components/resources/getResourceIcon';
import { createThemedStyles } from '../../../theme';

/** A resource's wide photo. Its icon fills its frame until there is a `photoUri`. */
export function ResourcePhoto({ resource, photoUri, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      {photoUri ? (
        <Image
          accessible
          accessibilityLabel={t('resources.photo.label', { name: resource.name })}
          source={{ uri: photoUri }}
          cachePolicy="memory"
          style={styles.image}
        />
      ) : (
        <Icon name={getResourceIcon(resource)} size={48} color="link" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    aspectRatio: 2.4,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.brandTint,
  },
  image: { width: '100%', height: '100%' },
}));
