import { toTimeRange } from '../../../utils/time/timeRanges';
import { findConflict } from './findConflict';

const USER_ID = 7;
const createInterval = (start, end, values) => ({
  start: `2027-01-12T${start}`,
  end: `2027-01-12T${end}`,
  ...values,
});

function getConflictType(intervals) {
  return findConflict({
    availability: { approved: [], pending: [], closed: [], ...intervals },
    selection: toTimeRange(createInterval('10:00', '11:00')),
    bufferMinutes: 15,
    userId: USER_ID,
  })?.type;
}

test.each([
  ['closed', { closed: [createInterval('00:00', '10:30', { kind: 'hours' })] }],
  ['notOpenYet', { closed: [createInterval('09:00', '23:00', { kind: 'advance_limit' })] }],
  ['approved', { approved: [createInterval('10:30', '12:00', { userId: 8 })] }],
  ['ownApproved', { approved: [createInterval('10:30', '12:00', { userId: USER_ID })] }],
  ['pending', { pending: [createInterval('10:30', '12:00', { userId: 8 })] }],
  ['ownPending', { pending: [createInterval('10:30', '12:00', { userId: USER_ID })] }],
  ['pendingBuffer', { pending: [createInterval('11:10', '12:00', { userId: 8 })] }],
])('a conflict of type=%s is found', (expectedType, intervals) => {
  expect(getConflictType(intervals)).toBe(expectedType);
});

test('an advance limit that only the end passes is no conflict', () => {
  const closed = [createInterval('10:30', '23:00', { kind: 'advance_limit' })];
  expect(getConflictType({ closed })).toBeUndefined();
});

test('a pending request that lies a whole buffer away is no conflict', () => {
  expect(getConflictType({ pending: [createInterval('11:15', '12:00')] })).toBeUndefined();
});
