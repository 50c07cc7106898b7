import { Image } from 'expo-image';

import { IconTile } from '../../components/IconTile';
import { getResourceIcon } from '../../components/resources/getResourceIcon';
import { sizes } from '../../theme';

/** A resource's photo, or the icon of its `type` when `photoUri` is absent. */
export function ResourceTile({ type, photoUri, size = sizes.tile }) {
  if (!photoUri) return <IconTile icon={getResourceIcon(type)} size={size} />;
  return (
    <Image
      source={{ uri: photoUri }}
      // A disk copy by the image library would outlive the session.
      cachePolicy="memory"
      accessibilityLabel=""
      style={{ width: size, height: size, borderRadius: size / 3 }}
    />
  );
}
