import { capitalizeText, compareNames, normalizeForSearch } from '../../utils/text';

const getKey = (text) => (text ? normalizeForSearch(text) : null);

/** The distinct `texts` as `{key, label, count}`, in alphabetical order. Case and diacritics are ignored. */
function listDistinctTexts(texts) {
  const options = new Map();
  for (const text of texts.filter(Boolean)) {
    const key = getKey(text);
    if (!options.has(key)) options.set(key, { key, label: capitalizeText(text), count: 0 });
    options.get(key).count += 1;
  }
  return [...options.values()].sort((a, b) => compareNames(a.label, b.label));
}

/**
 * The types in use, the most common first, and the locations and capacities. A list is empty when
 * all resources share one value.
 */
export function listFilterOptions(resources) {
  const types = resources.map(({ type }) => type);
  const locations = resources.map(({ location }) => location);
  const capacities = resources.map(({ capacity }) => capacity ?? null);
  const hasChoice = (values) => new Set(values).size > 1;

  return {
    types: hasChoice(types.map(getKey))
      ? listDistinctTexts(types).sort((a, b) => b.count - a.count)
      : [],
    locations: hasChoice(locations.map(getKey)) ? listDistinctTexts(locations) : [],
    capacities: hasChoice(capacities)
      ? [...new Set(capacities.filter(Boolean))].sort((a, b) => a - b)
      : [],
  };
}

/** `typeKey` and `locationKey` are keys from `listFilterOptions`. Null matches every resource. */
export function filterResources(resources, { searchText = '', typeKey, locationKey, minCapacity }) {
  const searchTerms = normalizeForSearch(searchText).split(/\s+/);
  return resources.filter(({ name, type, location, capacity }) => {
    const normalizedName = normalizeForSearch(name);
    return (
      searchTerms.every((term) => normalizedName.includes(term)) &&
      (!typeKey || getKey(type) === typeKey) &&
      (!locationKey || getKey(location) === locationKey) &&
      (!minCapacity || capacity >= minCapacity)
    );
  });
}

/** Favourites first, and each part in alphabetical order. */
export function sortResources(resources) {
  const getRank = ({ isFavorite }) => (isFavorite ? 0 : 1);
  return [...resources].sort((a, b) => getRank(a) - getRank(b) || compareNames(a.name, b.name));
}
