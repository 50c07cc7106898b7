import { listAvailableActions } from './reservationActions';

const OWNER = { isOwner: true, isAdministrator: false };
const ADMINISTRATOR = { isOwner: false, isAdministrator: true };
const OTHER_MEMBER = { isOwner: false, isAdministrator: false };
const WITH_CHECK_IN = { checkInDeadline: '2027-01-11T10:15' };

/** The actions at `time` on an approved reservation from 10:00 to 11:00 that allows release. */
function listActions(time, overrides, viewer = OWNER) {
  const reservation = {
    status: 'approved',
    start: '2027-01-11T10:00',
    end: '2027-01-11T11:00',
    allowRelease: true,
    ...overrides,
  };
  return listAvailableActions(reservation, viewer, Date.parse(`2027-01-11T${time}`));
}

test.each([
  ['09:59', ['extend', 'release']],
  ['10:00', ['extend', 'endNow']],
  ['10:59', ['extend']],
  ['11:00', []],
])('at %s the owner can %j', (time, expectedActions) => {
  expect(listActions(time)).toEqual(expectedActions);
});

test.each([
  ['09:44', ['extend', 'release']],
  ['09:45', ['checkIn', 'release']],
  ['10:10', ['checkIn', 'endNow']],
])('with check-in, at %s the owner can %j', (time, expectedActions) => {
  expect(listActions(time, WITH_CHECK_IN)).toEqual(expectedActions);
});

test.each([
  ['a resource without release', { allowRelease: false }],
  ['a row saved before the rule existed', { allowRelease: undefined }],
  ['a pending request', { status: 'pending' }],
])('%s has no actions', (_, overrides) => {
  expect(listActions('09:00', overrides)).toEqual([]);
});

test('a closed reservation cannot be extended', () => {
  expect(listActions('09:00', { closure: { cause: 'blackout' } })).toEqual(['release']);
});

test("an administrator can release somebody else's reservation but not extend it", () => {
  expect(listActions('09:00', {}, ADMINISTRATOR)).toEqual(['release']);
});

test('another member has no actions', () => {
  expect(listActions('10:00', WITH_CHECK_IN, OTHER_MEMBER)).toEqual([]);
});
