import {
  getNextStart,
  moveStart,
  resolveIntervalInput,
  setDuration,
  toIntervalInput,
  validateIntervalInput,
} from './intervalInput';

const meeting = toIntervalInput('2027-01-11T10:00', '2027-01-11T11:30');

test.each([
  ['2027-01-11T07:41:00Z', '2027-01-11T08:00:00.000Z'],
  ['2027-01-11T07:40:00Z', '2027-01-11T07:45:00.000Z'],
  ['2027-10-31T01:20:00Z', '2027-10-31T01:30:00.000Z'],
])('getNextStart at %s is the quarter hour %s', (now, expected) => {
  expect(getNextStart(now).toISOString()).toBe(expected);
});

describe('moveStart', () => {
  test('keeps the duration when the time changes', () => {
    expect(moveStart(meeting, { startTime: '14:05' })).toMatchObject({ endTime: '15:35' });
  });

  test('moves the end date with the start date', () => {
    expect(moveStart(meeting, { startDate: '2027-02-01' })).toMatchObject({
      endDate: '2027-02-01',
      endTime: '11:30',
    });
  });

  test('carries the end past midnight', () => {
    expect(moveStart(meeting, { startTime: '23:00' })).toMatchObject({
      endDate: '2027-01-12',
      endTime: '00:30',
    });
  });

  test('keeps a start that DST skips as entered', () => {
    const input = moveStart(meeting, { startDate: '2027-03-28', startTime: '03:30' });
    expect(input.startTime).toBe('03:30');
  });
});

test('setDuration keeps its length when the end falls in the repeated hour', () => {
  const input = toIntervalInput('2027-10-31T00:30:00Z', '2027-10-31T00:45:00Z');
  expect(resolveIntervalInput(setDuration(input, 30)).minutes).toBe(30);
});

test('an instant in the repeated hour survives the round trip through the input', () => {
  const input = toIntervalInput('2027-10-31T01:30:00Z', '2027-10-31T03:00:00Z');
  expect(resolveIntervalInput(input).start.toISOString()).toBe('2027-10-31T01:30:00.000Z');
});

describe('validateIntervalInput', () => {
  test('refuses an end that equals the start', () => {
    expect(validateIntervalInput({ ...meeting, endTime: '10:00' })).toEqual({
      end: { code: 'not_after_start' },
    });
  });

  test('refuses an end that DST skips', () => {
    expect(validateIntervalInput({ ...meeting, endDate: '2027-03-28', endTime: '03:30' })).toEqual({
      end: { code: 'nonexistent_local_time' },
    });
  });
});
