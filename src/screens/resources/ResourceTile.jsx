import { Image } from 'expo-image';

import { IconTile } from '../../components/IconTile';
import { getResourceIcon } from '../../components/resources/getResourceIcon';
import { useResourcePhoto } from './useResourcePhoto';

/** A resource's photo, or its icon until one has loaded. */
export function ResourceTile({ resource, size }) {
  const photoUri = useResourcePhoto(resource);
  if (!photoUri) return <IconTile icon={getResourceIcon(resource)} size={size} />;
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
