import { ApiError } from './convertApiError';

/** @typedef {import('./schema').components['schemas']} Schemas */

const SUPPORTED_API_VERSION = 1;

/** Resolves with the server's version when the address belongs to a compatible server. */
export async function checkServer(http) {
  const health = await http.get('/health').catch((error) => {
    const isForeignAnswer = error.status !== null && !error.isOfflineCause;
    throw isForeignAnswer ? new ApiError('incompatible_server') : error;
  });
  if (health?.service !== 'slotline' || health.apiVersion !== SUPPORTED_API_VERSION) {
    throw new ApiError('incompatible_server');
  }
  return health.version;
}

export function logIn(http, { username, password }) {
  return http.post('/login', { username, password });
}

export function logOut(http) {
  return http.post('/logout');
}

/** @returns {Promise<Schemas['Me']>} */
export function fetchMe(http) {
  return http.get('/me');
}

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

export function createCalendarFeed(http) {
  return http.post('/me/calendar-feed');
}

export function revokeCalendarFeed(http) {
  return http.delete('/me/calendar-feed');
}
