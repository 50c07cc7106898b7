import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';

const english = createFormatters(createI18n('en'), true);
const romanian = createFormatters(createI18n('ro'), true);

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T09:41:00+02:00') }));
afterEach(() => jest.useRealTimers());

const replaceFixedSpaces = (text) => text.replaceAll('\u00a0', ' ');

test.each([
  [1, '1 minut'],
  [15, '15 minute'],
  [20, '20 de minute'],
])('without Intl.PluralRules, %i minutes is "%s" in Romanian', (count, expectedText) => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    jest.isolateModules(() => {
      const i18n = require('./createI18n').createI18n('ro');
      expect(i18n.t('time.minutes', { count })).toBe(expectedText);
    });
  } finally {
    Intl.PluralRules = PluralRules;
  }
});

test.each([
  [45, '45 min'],
  [90, '1 h 30 min'],
  [4320, '3 days'],
])('%i minutes is "%s"', (minutes, expectedText) => {
  expect(replaceFixedSpaces(english.formatDuration(minutes))).toBe(expectedText);
});

test.each([
  ['2027-10-31T00:00:00Z', '2027-10-31T01:00:00Z', '03:00\u00a0– 03:00 (clocks go back)'],
  ['2027-03-28T00:30:00Z', '2027-03-28T01:30:00Z', '02:30\u00a0– 04:30 (clocks go forward)'],
])('the hour from %s to %s names the clock change', (start, end, expectedText) => {
  expect(createFormatters(createI18n('en'), true).formatTimeRange(start, end)).toBe(expectedText);
});

test('times follow a 12-hour device', () => {
  const { formatTime } = createFormatters(createI18n('en'), false);

  expect(replaceFixedSpaces(formatTime('2027-01-11T11:05:00Z'))).toBe('1:05 PM');
});

test('an overnight interval names both dates', () => {
  const text = english.formatInterval('2027-02-05T20:00:00Z', '2027-02-06T04:00:00Z');

  expect(replaceFixedSpaces(text)).toBe('Fri 5 Feb, 22:00 – Sat 6 Feb, 06:00');
});

test.each([
  ['formatInterval', ['Fri 5 Feb, 22:00 –', 'Mon 7 Feb 2028, 06:00']],
  ['formatDateRange', ['Fri 5 Feb –', 'Mon 7 Feb 2028']],
])('the text of %s can wrap only between its start and its end', (name, expectedParts) => {
  const text = english[name]('2027-02-05T20:00:00Z', '2028-02-07T04:00:00Z');

  expect(text.split(' ').map(replaceFixedSpaces)).toEqual(expectedParts);
});

test('a date in another year names the year', () => {
  expect(english.formatDay('2028-01-03')).toBe('Monday, 3 January 2028');
});

test('a Romanian date has its month in lower case', () => {
  expect(romanian.formatDay('2027-01-14')).toBe('Joi, 14 ianuarie');
});

test("a user's text in an error is not interpolated", () => {
  const params = {
    reason: '{{interval}} $t(common.save)',
    start: '2027-02-05T08:00:00Z',
    end: '2027-02-05T09:00:00Z',
  };

  expect(english.formatFieldError({ code: 'in_blackout', params })).toContain(params.reason);
});

test('a long maximum is also stated in days', () => {
  const error = { code: 'duration_above_maximum', params: { maxMinutes: 4320 } };

  expect(replaceFixedSpaces(english.formatFieldError(error))).toBe(
    'Too long: the limit is 3 days (4320 minutes)',
  );
});

test("opening hours are stated for the device's day and zone", () => {
  const params = {
    // Monday 01:00 on the device is still Sunday, a closed day, for an organisation in New York.
    start: '2027-01-17T23:00:00Z',
    openIntervals: [{ start: '2027-01-18T14:00:00Z', end: '2027-01-18T21:00:00Z' }],
  };

  const text = english.formatFieldError({ code: 'outside_opening_hours', params });

  expect(replaceFixedSpaces(text)).toBe('Outside opening hours: 16:00 – 23:00');
});

test('an unknown error code gets the general message', () => {
  expect(english.formatError({ code: 'from_a_newer_server' })).toBe(
    'Something went wrong. Please try again.',
  );
});
