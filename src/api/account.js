import { ApiError } from './convertApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

const SUPPORTED_API_VERSION = 1;

export const HEALTH_PATH = '/health';

/** @returns {Promise<Schemas['Health']>} */
export function fetchHealth(http) {
  return http.get(HEALTH_PATH);
}

/** Resolves with the server's version when the address belongs to a compatible server. */
export async function checkServer(http) {
  const health = await fetchHealth(http).catch((error) => {
    const isFromOtherService =
      error.code === 'unexpected_response' || (error.status !== null && !error.isOfflineCause);
    throw isFromOtherService ? new ApiError('incompatible_server') : error;
  });
  if (health?.service !== 'slotline' || health.apiVersion !== SUPPORTED_API_VERSION) {
    throw new ApiError('incompatible_server');
  }
  return health.version;
}

/** @returns {Promise<Schemas['Session']>} */
export function logIn(http, { username, password }) {
  return http.post('/login', { username, password });
}

/** @returns {Promise<Schemas['Session']>} */
export function renewSession(http) {
  return http.post('/me/session');
}

/** @returns {Promise<Schemas['SignInOptions']>} */
export function fetchSignInOptions(http) {
  return http.get('/sign-in-options');
}

/** `username` may be an email address. The answer is the same whether or not the account exists. */
export function requestPasswordReset(http, username) {
  return http.post('/password-reset', { username });
}

export function logOut(http) {
  return http.post('/logout');
}

/** @returns {Promise<Schemas['Me']>} */
export function fetchMe(http) {
  return http.get('/me');
}

/** @returns {Promise<Schemas['Config']>} */
export function fetchConfig(http) {
  return http.get('/config');
}

/** @returns {Promise<Schemas['Me']>} */
export function updatePreferences(http, preferences) {
  return http.patch('/me/preferences', preferences);
}

export function changePassword(http, { currentPassword, newPassword }) {
  return http.post('/me/password', { currentPassword, newPassword });
}

/** @returns {Promise<Schemas['CalendarFeed']>} */
export function createCalendarFeed(http) {
  return http.post('/me/calendar-feed');
}

export function revokeCalendarFeed(http) {
  return http.delete('/me/calendar-feed');
}
