const NAME_PREFIX = 'cache.';
// Increment when a cached shape changes: records of another version are discarded.
const FORMAT_VERSION = 1;
export const MAX_SAVED_PAGE_COUNT = 3;
export const MAX_RECORD_COUNT = 200;

// In UTF-16 code units. Android's storage allows 2 MB for a value and 6 MB in total.
export const MAX_RECORD_LENGTH = 400_000;
export const MAX_TOTAL_LENGTH = 1_500_000;

function serializeRecord({ data, updatedAt }, pageCount = MAX_SAVED_PAGE_COUNT) {
  const savedData = data.pages ? { pages: data.pages.slice(0, pageCount) } : data;
  const text = JSON.stringify({ version: FORMAT_VERSION, updatedAt, data: savedData });
  if (text.length <= MAX_RECORD_LENGTH) return text;
  return data.pages && pageCount > 1 ? serializeRecord({ data, updatedAt }, pageCount - 1) : null;
}

/** Saves query results one per storage key, and evicts the oldest beyond the limits. */
export function createCachePersistence(storage) {
  // In order of saving, oldest first.
  const recordLengths = new Map();

  async function readRecord(name) {
    try {
      const text = await storage.getItem(name);
      const { version, data, updatedAt } = JSON.parse(text);
      if (version !== FORMAT_VERSION || !data) return null;
      return { id: name.slice(NAME_PREFIX.length), data, updatedAt, length: text.length };
    } catch {
      return null;
    }
  }

  function removeRecords(ids) {
    ids.forEach((id) => recordLengths.delete(id));
    return storage.removeItems(ids.map((id) => NAME_PREFIX + id));
  }

  function listEvictedIds() {
    let totalLength = [...recordLengths.values()].reduce((sum, length) => sum + length, 0);
    const evictedIds = [];
    for (const [id, length] of recordLengths) {
      const recordCount = recordLengths.size - evictedIds.length;
      if (totalLength <= MAX_TOTAL_LENGTH && recordCount <= MAX_RECORD_COUNT) break;
      evictedIds.push(id);
      totalLength -= length;
    }
    return evictedIds;
  }

  return {
    /** Resolves with the readable records and removes the others. */
    async loadRecords() {
      const names = (await storage.listNames()).filter((name) => name.startsWith(NAME_PREFIX));
      const results = await Promise.all(names.map(readRecord));
      await storage.removeItems(names.filter((_, index) => !results[index]));

      const records = results.filter(Boolean).sort((a, b) => a.updatedAt - b.updatedAt);
      records.forEach(({ id, length }) => recordLengths.set(id, length));
      return records;
    },

    async saveRecord(id, record) {
      const text = serializeRecord(record);
      if (!text) return removeRecords([id]);
      recordLengths.delete(id);
      recordLengths.set(id, text.length);
      await Promise.all([removeRecords(listEvictedIds()), storage.setItem(NAME_PREFIX + id, text)]);
    },

    removeRecords,
    hasRecord: (id) => recordLengths.has(id),
  };
}
