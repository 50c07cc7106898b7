/** Runs `sendWrite()` while the server handles every request and no response arrives. */
export async function dropResponsesDuring(app, sendWrite) {
  await app.blockSocket();
  app.interceptResponses(() => {
    throw new Error('fetch failed: Connection reset');
  });
  await sendWrite();
  await app.waitForRequests();
  app.interceptResponses(null);
  await app.resume();
  await app.waitForRequests();
}
