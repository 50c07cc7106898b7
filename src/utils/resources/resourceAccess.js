/** Whether the resource is limited to other groups. A cached `resource` may lack `canReserve`. */
export function isRestricted(resource) {
  return resource.canReserve === false;
}

/**
 * Whether a reservation is certain to need no review. `owner` is another user, whose groups the app
 * does not know, or null for the signed-in user.
 */
export function isInstantFor(resource, owner = null) {
  return owner ? resource.rules.approval === 'automatic' : Boolean(resource.isInstant);
}
