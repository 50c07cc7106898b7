import { isInstantFor, isRestricted } from '../../utils/resources/resourceAccess';

/** A resource's location and how the user can book it, as `{icon, text}`. */
export function listResourceTraits(resource, { t }) {
  const isUserRestricted = isRestricted(resource);
  return [
    resource.location && { icon: 'map-marker-outline', text: resource.location },
    isUserRestricted && { icon: 'lock-outline', text: t('resources.restriction.tag') },
    !isUserRestricted &&
      isInstantFor(resource) && { icon: 'lightning-bolt', text: t('resources.instant') },
  ].filter(Boolean);
}
