/** A photo cache whose URIs come from `createUri(name, bytes)`. */
export function createMemoryPhotoCache(createUri) {
  const uriByName = new Map();

  return {
    uriByName,
    getUri: async (name) => uriByName.get(name) ?? null,
    async save(name, bytes) {
      uriByName.set(name, createUri(name, bytes));
      return uriByName.get(name);
    },
    clear: async () => uriByName.clear(),
  };
}
