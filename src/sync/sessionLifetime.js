// A session holds `expiresAt`, and in epoch milliseconds `renewedAt`, the time of its sign-in or
// last renewal, and `renewalSentAt`, the time of a renewal that got no answer.
import { MINUTE_MS, MINUTES_PER_DAY } from '../utils/time/timeUnits';

const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;
// The server's default, assumed for a session that was stored without `renewedAt`.
const DEFAULT_LIFETIME_MS = 30 * DAY_MS;

function getLifetime({ expiresAt, renewedAt }) {
  return renewedAt ? Date.parse(expiresAt) - renewedAt : DEFAULT_LIFETIME_MS;
}

/** A renewal without an answer may have extended the session, so it counts as applied. */
export function isSessionExpired(session) {
  const { expiresAt, renewalSentAt } = session;
  const latestExpiry = renewalSentAt ? renewalSentAt + getLifetime(session) : Date.parse(expiresAt);
  return latestExpiry <= Date.now();
}

/** True after a day, or after half of a shorter lifetime. */
export function isRenewalDue(session) {
  const lifetimeMs = getLifetime(session);
  const ageMs = lifetimeMs - (Date.parse(session.expiresAt) - Date.now());
  return ageMs >= Math.min(DAY_MS, lifetimeMs / 2);
}
