const https = require('node:https');
const Ajv = require('ajv/dist/2020');
const addFormats = require('ajv-formats');
const axios = require('axios');

const openApi = require('../../server/openapi.json');
const { createCertificates } = require('../server/createCertificates');
const { ROUTES } = require('./routes');
const { startStubServer } = require('./startStubServer');

const INTERVAL = { start: '2027-01-13T08:00:00Z', end: '2027-01-13T09:00:00Z' };
const BODY_BY_ROUTE = {
  'POST /login': { username: 'ana.pop', password: 'slotline-demo' },
  'PATCH /me/preferences': { language: 'ro' },
  'POST /reservations': { resourceId: 1, ...INTERVAL },
  'PUT /reservations/{reservation_id}': INTERVAL,
  'POST /reservations/{reservation_id}/reject': { reason: 'Closed for painting' },
  'POST /messages': { resourceId: 1, body: 'Thanks' },
  'POST /notifications/read': { maxId: 1 },
};

const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));

let stub;
let httpsAgent;

function sendRequest(route) {
  const [method, path] = route.split(' ');
  return axios.request({
    method,
    url: stub.url + path.replace(/{\w+}/, '1'),
    data: BODY_BY_ROUTE[route],
    headers: { Authorization: 'Bearer mihai.ionescu' },
    httpsAgent,
    proxy: false,
    validateStatus: null,
  });
}

function getResponseDefinitions(route) {
  const [method, path] = route.split(' ');
  return openApi.paths[path][method.toLowerCase()].responses;
}

/** Lists where `body` differs from a response of openapi.json, undeclared fields included. */
function listSchemaErrors({ content }, body) {
  const schema = content
    ? { ...content['application/json'].schema, unevaluatedProperties: false }
    : { const: '' };
  ajv.validate({ ...schema, components: openApi.components }, body);
  return ajv.errors ?? [];
}

beforeAll(async () => {
  const certificates = await createCertificates();
  httpsAgent = new https.Agent({ ca: certificates.ca });
  stub = await startStubServer(certificates);
});
beforeEach(() => stub.reset());
afterAll(() => stub.stop());

test.each(Object.keys(ROUTES))('%s answers as openapi.json declares', async (route) => {
  const { status, data } = await sendRequest(route);

  const definitions = getResponseDefinitions(route);
  expect(Object.keys(definitions)).toContain(String(status));
  expect(listSchemaErrors(definitions[status], data)).toEqual([]);
});

test.each([
  { status: 401 },
  { status: 403 },
  { status: 409, code: 'version_mismatch' },
  { status: 422, fieldErrors: { start: { code: 'overlaps_approved' } } },
])('a $status fault answers with the error body of openapi.json', async (fault) => {
  stub.addFault(fault);

  const { status, data } = await sendRequest('POST /reservations');

  expect(status).toBe(fault.status);
  expect(listSchemaErrors(getResponseDefinitions('POST /reservations')['4XX'], data)).toEqual([]);
});
