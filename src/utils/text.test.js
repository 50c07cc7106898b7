import { compareNames, countCodePoints, getInitials, normalizeForSearch } from './text';

test('length counts code points after trimming', () => {
  expect(countCodePoints('  ș🚗 ')).toBe(2);
});

test.each(['sedinte', 'şedinţe', 'ȘEDINȚE'])(
  'searching for %s matches "Sala de Ședințe"',
  (text) => {
    expect(normalizeForSearch('Sala de Ședințe')).toContain(normalizeForSearch(text));
  },
);

test('names are sorted without regard to case and diacritics, and numbers by value', () => {
  const names = ['Zona', 'Șura', 'Lab 10', 'Lab 2', 'ălbum'];
  expect(names.sort(compareNames)).toEqual(['ălbum', 'Lab 2', 'Lab 10', 'Șura', 'Zona']);
});

test.each([
  ['Ana Maria Pop', 'AP'],
  ['ștefan', 'Ș'],
])('the initials of %s are %s', (displayName, initials) => {
  expect(getInitials(displayName)).toBe(initials);
});
