import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import openApi from '../../server/openapi.json';

function listReferencedNames(fileName) {
  const source = readFileSync(path.join(__dirname, fileName), 'utf8');
  return [...source.matchAll(/Schemas\['(\w+)'\]/g)].map(([, name]) => name);
}

// No type checker reads the JSDoc, so a schema renamed on the server would go unnoticed.
test('every schema that the API modules name exists in the OpenAPI file', () => {
  const names = readdirSync(__dirname).flatMap(listReferencedNames);

  expect(names).toContain('Reservation');
  expect(names.filter((name) => !(name in openApi.components.schemas))).toEqual([]);
});
