import openApi from '../../server/openapi.json';
import { en } from './en';
import { ro } from './ro';

const PLURAL_SUFFIX = /_(one|few|other)$/;
// Only the commands and the console can cause these field errors.
const OPERATOR_CODES = [
  'admin_role_required',
  'already_exists',
  'ambiguous_local_time',
  'directory_user',
  'group_in_use',
  'group_name_taken',
  'invalid_hours',
  'last_operator',
  'periods_overlap',
  'public_url_missing',
  'unknown_group',
  'user_inactive',
  'username_taken',
];

function flattenKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenKeys(value, `${prefix}${name}.`),
  );
}

/** Maps each key, without its plural suffix, to the sorted values of `getValues(key, text)`. */
function collectByKey(translations, getValues) {
  const valuesByKey = {};
  for (const [key, text] of flattenKeys(translations)) {
    const baseKey = key.replace(PLURAL_SUFFIX, '');
    const values = [...(valuesByKey[baseKey] ?? []), ...getValues(key, text)];
    valuesByKey[baseKey] = [...new Set(values)].sort();
  }
  return valuesByKey;
}

const getPlaceholders = (_, text) => text.match(/{{\w+}}/g) ?? [];
const getPluralForms = (key) => PLURAL_SUFFIX.exec(key)?.slice(1) ?? [];

test('both languages have the same keys and placeholders', () => {
  expect(collectByKey(ro, getPlaceholders)).toEqual(collectByKey(en, getPlaceholders));
});

test.each([
  ['English', en, ['one', 'other']],
  ['Romanian', ro, ['few', 'one', 'other']],
])('%s has all of its plural forms for every counted text', (_, translations, expectedForms) => {
  const countedKeys = Object.entries(collectByKey(en, getPluralForms))
    .filter(([, forms]) => forms.length > 0)
    .map(([key]) => key);

  expect(collectByKey(translations, getPluralForms)).toMatchObject(
    Object.fromEntries(countedKeys.map((key) => [key, expectedForms])),
  );
});

test('Romanian uses comma-below letters, not cedillas', () => {
  expect(flattenKeys(ro).filter(([, text]) => /[şţŞŢ]/.test(text))).toEqual([]);
});

test.each([
  ['ErrorCode', en.errors],
  ['FieldErrorCode', en.fieldErrors],
])('every %s that the app can receive has a translation', (schemaName, translations) => {
  const translatedCodes = Object.keys(collectByKey(translations, () => []));

  expect([...translatedCodes, ...OPERATOR_CODES]).toEqual(
    expect.arrayContaining(openApi.components.schemas[schemaName].enum),
  );
});
