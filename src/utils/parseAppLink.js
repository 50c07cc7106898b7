import { parseServerUrl } from './parseServerUrl';

const LINK_PATTERN = /^slotline:\/\/(?:sign-in|resources\/(\d{1,15}))\/?(?:\?([^#]*))?(?:#.*)?$/i;

/**
 * Reads `slotline://sign-in?server=URL&username=NAME` and `slotline://resources/ID?server=URL`.
 * Every parameter is optional. Any app or page can open such a link, so none is trusted.
 * @returns {?{baseUrl?: string, username?: string, resourceId?: number}} Null for any other URL,
 *   and for a `server` that is not an HTTPS address.
 */
export function parseAppLink(url) {
  const match = LINK_PATTERN.exec(url);
  if (!match) return null;

  const [, resourceId, query] = match;
  const parameters = new URLSearchParams(query);
  const server = parameters.has('server') ? parseServerUrl(parameters.get('server')) : {};
  if (server.errorCode) return null;
  return {
    baseUrl: server.baseUrl,
    username: parameters.get('username') || undefined,
    resourceId: resourceId ? Number(resourceId) : undefined,
  };
}
