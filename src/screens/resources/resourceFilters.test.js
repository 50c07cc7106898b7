import { filterResources, listResourceTypes } from './resourceFilters';

const resources = [
  { name: 'Dacia Spring', type: 'Mașină' },
  { name: 'Sala de Ședințe', type: 'sală' },
  { name: 'Sala mică', type: 'Sala' },
];

function listNames(filters) {
  return filterResources(resources, { typeKey: null, ...filters }).map(({ name }) => name);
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
  expect(listResourceTypes(resources).map(({ label }) => label)).toEqual(['Sală', 'Mașină']);
});
