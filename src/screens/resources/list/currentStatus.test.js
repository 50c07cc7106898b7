import { getCurrentStatus } from './currentStatus';

const parseTime = (time) => Date.parse(`2027-01-11T${time}`);
const MIDNIGHT = '2027-01-12T00:00';

function createInterval(start, end, kind) {
  return { start: `2027-01-11T${start}`, end: `2027-01-11T${end}`, kind };
}

function getStatus(availability) {
  return getCurrentStatus(
    { approved: [], pending: [], closed: [], ...availability },
    parseTime('09:30'),
  );
}

test('a reservation that ends now leaves the resource free today', () => {
  expect(getStatus({ approved: [createInterval('08:00', '09:30')] })).toEqual({
    state: 'free',
    until: null,
  });
});

test('a resource is free until its next reservation or closure', () => {
  const status = getStatus({
    approved: [createInterval('14:00', '15:00')],
    closed: [createInterval('12:00', '13:00', 'hours')],
  });
  expect(status).toEqual({ state: 'free', until: parseTime('12:00') });
});

test('back-to-back reservations and their buffer are one busy period', () => {
  const status = getStatus({
    approved: [createInterval('09:00', '10:00'), createInterval('10:00', '11:00')],
    closed: [createInterval('11:00', '11:15', 'buffer')],
  });
  expect(status).toEqual({ state: 'busy', until: parseTime('11:15') });
});

test('a reservation over several days is busy until its own end', () => {
  const end = '2027-01-13T12:00';
  const status = getStatus({ approved: [{ start: '2027-01-10T08:00', end }] });
  expect(status).toEqual({ state: 'busy', until: Date.parse(end) });
});

test('a pending request in progress is not called free', () => {
  const status = getStatus({ pending: [createInterval('09:00', '10:00')] });
  expect(status).toEqual({ state: 'requested', until: parseTime('10:00') });
});

test('a closure that reaches the end of the loaded day has no known end', () => {
  const status = getStatus({
    closed: [{ start: '2027-01-11T00:00', end: MIDNIGHT, kind: 'hours' }],
  });
  expect(status).toEqual({ state: 'closed', until: null });
});
