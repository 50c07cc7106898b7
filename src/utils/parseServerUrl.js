// A colon followed by a digit starts a port, as in "booking.local:8443".
const SCHEME_PATTERN = /^([a-z][a-z0-9+.-]*):(?!\d)/i;

/** A server's address as the app displays it. */
export function formatServerUrl(baseUrl) {
  return baseUrl.replace('https://', '');
}

/**
 * Normalises a typed server address.
 * @returns {{baseUrl: string} | {errorCode: 'invalid_address' | 'not_https'}}
 */
export function parseServerUrl(input) {
  const address = input.trim();
  const scheme = SCHEME_PATTERN.exec(address)?.[1].toLowerCase();
  if (scheme && scheme !== 'https') return { errorCode: 'not_https' };
  if (/[\s?#@]/.test(address)) return { errorCode: 'invalid_address' };

  try {
    const url = new URL(scheme ? address : `https://${address}`);
    return { baseUrl: url.origin + url.pathname.replace(/\/+$/, '') };
  } catch {
    return { errorCode: 'invalid_address' };
  }
}
