import openApi from '../../../server/openapi.json';
import { isActionApplied, STATUSES } from './statuses';

const USER_ID = 7;
const SENT = { version: 1, end: '2027-01-11T11:00:00Z' };

const checkAction = (action, changes) =>
  isActionApplied(action, {
    sent: SENT,
    current: { ...SENT, version: 2, ...changes },
    userId: USER_ID,
  });

test('every status of the API is described', () => {
  const { schemas } = openApi.components;
  const { $ref, ...inlineSchema } = schemas.Reservation.properties.status;
  const statusSchema = $ref ? schemas[$ref.split('/').at(-1)] : inlineSchema;

  expect(Object.keys(STATUSES)).toEqual(statusSchema.enum);
});

test.each([
  ['approve', { status: 'approved', reviewedBy: USER_ID }],
  ['reject', { status: 'rejected', reviewedBy: USER_ID }],
  ['cancel', { status: 'cancelled' }],
  ['release', { status: 'cancelled' }],
  ['release', { status: 'approved', end: '2027-01-11T10:31:00Z' }],
])('%s is applied to a row that became %j', (action, changes) => {
  expect(checkAction(action, changes)).toBe(true);
});

test.each([
  ['approve', { status: 'approved', reviewedBy: USER_ID + 1 }],
  ['approve', { status: 'approved', reviewedBy: USER_ID, version: 3 }],
  ['reject', { status: 'approved', reviewedBy: USER_ID }],
  ['cancel', { status: 'rejected' }],
  ['release', { status: 'approved' }],
])('%s is not applied to a row that became %j', (action, changes) => {
  expect(checkAction(action, changes)).toBe(false);
});
