import { countCodePoints, getInitials, normalizeForSearch } from './text';

test('length counts code points after trimming', () => {
  expect(countCodePoints('  ș🚗 ')).toBe(2);
});

test.each(['sedinte', 'şedinţe', 'ȘEDINȚE'])(
  'searching for %s matches "Sala de Ședințe"',
  (text) => {
    expect(normalizeForSearch('Sala de Ședințe')).toContain(normalizeForSearch(text));
  },
);

test.each([
  ['Ana Maria Pop', 'AP'],
  ['ștefan', 'Ș'],
])('the initials of %s are %s', (displayName, initials) => {
  expect(getInitials(displayName)).toBe(initials);
});
