import { filterResources, listFilterOptions, sortResources } from './resourceFilters';

const resources = [
  { name: 'Dacia Spring', type: 'Mașină', location: 'Hala 10' },
  { name: 'Sala de Ședințe', type: 'sală', location: 'Hala 2', capacity: 12 },
  { name: 'Sala mică', type: 'Sala', location: 'hala 2', capacity: 4 },
];

function listNames(filters) {
  return filterResources(resources, filters).map(({ name }) => name);
}

test.each(['sedinte', 'şedinţe', 'ȘEDINȚE', ' sala sedinte '])(
  '"%s" matches Sala de Ședințe',
  (searchText) => {
    expect(listNames({ searchText })).toEqual(['Sala de Ședințe']);
  },
);

test('the search and the type both apply', () => {
  expect(listNames({ searchText: 'c', typeKey: 'sala' })).toEqual(['Sala mică']);
});

test('spellings of one type are merged, and the most common type comes first', () => {
  expect(listFilterOptions(resources).types.map(({ label }) => label)).toEqual(['Sală', 'Mașină']);
});

test('spellings of one location are merged, in alphabetical order', () => {
  const { locations } = listFilterOptions(resources);
  expect(locations.map(({ label }) => label)).toEqual(['Hala 2', 'Hala 10']);
});

test('an organisation without locations has no location filter', () => {
  expect(listFilterOptions([{ type: 'Room' }, { type: 'Van' }]).locations).toEqual([]);
});

test('a location keeps the resources that are there', () => {
  expect(listNames({ locationKey: 'hala 2' })).toEqual(['Sala de Ședințe', 'Sala mică']);
});

test('a minimum capacity leaves out smaller resources and those without one', () => {
  expect(listNames({ minCapacity: 5 })).toEqual(['Sala de Ședințe']);
});

test('favourites come first, and the others follow in alphabetical order', () => {
  const unsorted = [{ name: 'Lab 10' }, { name: 'Zona', isFavorite: true }, { name: 'Lab 2' }];
  expect(sortResources(unsorted).map(({ name }) => name)).toEqual(['Zona', 'Lab 2', 'Lab 10']);
});
