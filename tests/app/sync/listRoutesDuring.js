// Longer than the delay after which the queue reloads the rows that no event has refreshed.
const FOLLOW_UP_DURATION_MS = 3000;

/** The sorted routes that `app` requests during `causeChange()` and as its consequence. */
export async function listRoutesDuring(app, causeChange) {
  await app.waitForRequests();
  const requestCount = app.requests.length;
  await causeChange();
  await app.advanceTime(FOLLOW_UP_DURATION_MS);
  return app.requests
    .slice(requestCount)
    .map(({ method, url }) => `${method} ${new URL(url).pathname}`)
    .sort();
}
