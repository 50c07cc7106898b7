import { capitalizeText, normalizeForSearch } from '../../utils/text';

/** The types in use, the most common first. Spellings that differ in case or diacritics are one. */
export function listResourceTypes(resources) {
  const typesByKey = new Map();
  for (const { type } of resources) {
    const key = normalizeForSearch(type);
    if (!typesByKey.has(key)) typesByKey.set(key, { key, label: capitalizeText(type), count: 0 });
    typesByKey.get(key).count += 1;
  }
  return [...typesByKey.values()].sort((a, b) => b.count - a.count || a.key.localeCompare(b.key));
}

/** `typeKey` is a key from `listResourceTypes`, or null for every type. */
export function filterResources(resources, { searchText = '', typeKey }) {
  const searchTerms = normalizeForSearch(searchText).split(/\s+/);
  return resources.filter(({ name, type }) => {
    const normalizedName = normalizeForSearch(name);
    return (
      searchTerms.every((term) => normalizedName.includes(term)) &&
      (typeKey === null || normalizeForSearch(type) === typeKey)
    );
  });
}
