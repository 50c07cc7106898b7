import { buildThreadRows } from './threadRows';

const PREVIOUS = { senderId: 1, sentAt: '2027-01-11T23:50' };

test('the oldest message starts a day and a group', () => {
  expect(buildThreadRows([PREVIOUS])).toMatchObject([{ isFirstOfDay: true, isFirstOfGroup: true }]);
});

test('the first message after local midnight starts a day', () => {
  const [row] = buildThreadRows([{ senderId: 1, sentAt: '2027-01-12T00:00' }, PREVIOUS]);
  expect(row.isFirstOfDay).toBe(true);
});

test.each([
  ['the same sender after 4 minutes', { senderId: 1, sentAt: '2027-01-11T23:54' }, false],
  ['the same sender after 5 minutes', { senderId: 1, sentAt: '2027-01-11T23:55' }, true],
  ['another sender', { senderId: 2, sentAt: '2027-01-11T23:50' }, true],
])('a message from %s has the expected isFirstOfGroup', (_name, message, isFirstOfGroup) => {
  const [row] = buildThreadRows([message, PREVIOUS]);
  expect(row).toMatchObject({ isFirstOfDay: false, isFirstOfGroup });
});
