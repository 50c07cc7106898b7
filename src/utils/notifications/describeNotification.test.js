import { createFormatters } from '../../i18n/createFormatters';
import { createI18n } from '../../i18n/createI18n';
import { describeNotification } from './describeNotification';

const INTERVAL = 'Tue\u00a012\u00a0Jan, 09:15\u00a0– 10:00';
const PARAMS = {
  resourceName: 'Projector',
  actorDisplayName: 'Radu Stan',
  start: '2027-01-12T07:15:00Z',
  end: '2027-01-12T08:00:00Z',
};

function describeItem(type, params, language = 'en') {
  const notification = { type, title: 'Title from the server', params: { ...PARAMS, ...params } };
  return describeNotification(notification, createFormatters(createI18n(language), true));
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T09:30') }));
afterEach(() => jest.useRealTimers());

test('a request names the requester and the time', () => {
  expect(describeItem('reservation_new')).toMatchObject({
    title: 'Projector: new request',
    details: ['Radu Stan', INTERVAL],
  });
});

test.each([
  ['approved', 'Projector: request approved'],
  ['rejected', 'Projector: request rejected'],
  ['cancelled', 'Projector: reservation cancelled'],
])('status %s has its own title', (status, title) => {
  expect(describeItem('reservation_reviewed', { status }).title).toBe(title);
});

test.each([
  ['reservation_new', 'approved', 'Projector: booked'],
  ['reservation_assigned', undefined, 'Projector: requested for you'],
  ['reservation_assigned', 'approved', 'Projector: booked for you'],
  ['reservation_released', 'cancelled', 'Projector: reservation released'],
  ['reservation_released', 'approved', 'Projector: reservation ended early'],
])('%s with status %s says who did what', (type, status, title) => {
  expect(describeItem(type, { status })).toMatchObject({ title, details: ['Radu Stan', INTERVAL] });
});

test.each([
  ['reservation_no_show', 'Projector: reservation released', 'Nobody checked in on time.'],
  ['resource_closed', 'Projector: closed during your reservation', 'Open it to see your options.'],
  ['slot_available', 'Projector: your time is free', 'The first to book gets it.'],
])('%s ends with what follows from it', (type, title, hint) => {
  expect(describeItem(type)).toMatchObject({ title, details: [INTERVAL, hint] });
});

test('a reason that looks like a template stays verbatim', () => {
  const reason = '$t(inbox.unread) {{count}} <b>';
  const { details } = describeItem('reservation_reviewed', { status: 'rejected', reason });
  expect(details).toEqual([INTERVAL, `“${reason}”`]);
});

test('a series states its count and its first occurrence', () => {
  const params = { status: 'approved', seriesId: 3, occurrenceCount: 8 };
  expect(describeItem('reservation_reviewed', params)).toMatchObject({
    title: 'Projector: 8 requests approved',
    details: [`Series from ${INTERVAL}`],
  });
});

test.each([
  [1, 'Projector: cerere nouă'],
  [8, 'Projector: 8 cereri noi'],
  [20, 'Projector: 20 de cereri noi'],
])('a Romanian series of %i takes its plural form', (occurrenceCount, title) => {
  expect(describeItem('reservation_new', { occurrenceCount }, 'ro').title).toBe(title);
});

test.each([
  ['type', 'resource_retired', {}],
  ['status', 'reservation_reviewed', { status: 'expired' }],
])('an unknown %s keeps the title from the server', (_name, type, params) => {
  expect(describeItem(type, params)).toEqual({
    kind: 'unknown',
    title: 'Title from the server',
    details: [],
  });
});
