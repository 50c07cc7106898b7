import { Image } from 'expo-image';

import { sizes } from '../../theme';
import { IconTile } from '../IconTile';
import { getResourceIcon } from './getResourceIcon';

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
