/** AsyncStorage, and the secure store, over the Map `items`. */
export function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}
