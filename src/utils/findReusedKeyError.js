/** The field error that proves that an earlier write with this idempotency key was applied. */
export function findReusedKeyError(error) {
  return Object.values(error?.fieldErrors ?? {}).find(
    ({ code }) => code === 'idempotency_key_reused',
  );
}
