const ROOT_PREFIX = 'slotline.account.';

function getAccountPrefix({ baseUrl, userId }) {
  return `${ROOT_PREFIX}${userId}@${baseUrl}|`;
}

/**
 * Removes the stored data of every account. That of `keptSession` stays: all of it, or only the
 * item `keptName` when that is given.
 */
export async function removeAccountData(storage, keptSession, keptName = '') {
  const isKept = (key) => keptSession && key.startsWith(getAccountPrefix(keptSession) + keptName);
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(ROOT_PREFIX) && !isKept(key)));
}

/** String storage scoped to one server and user. It ignores writes once `signal` is aborted. */
export function createAccountStorage(storage, session, signal) {
  const prefix = getAccountPrefix(session);
  return {
    getItem: (name) => storage.getItem(prefix + name),
    async setItem(name, value) {
      if (!signal.aborted) await storage.setItem(prefix + name, value);
    },
    removeItems: (names) => storage.multiRemove(names.map((name) => prefix + name)),
    async listNames() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}
