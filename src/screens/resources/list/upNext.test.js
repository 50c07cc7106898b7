import { findUpNext } from './upNext';

const now = Date.parse('2027-01-11T09:30');

/** `start` and `end` are a day of January 2027 and a time, such as "11T10:00". */
function createRow(start, end, values) {
  return { start: `2027-01-${start}`, end: `2027-01-${end}`, status: 'approved', ...values };
}

const findReservation = (...rows) => findUpNext(rows, now)?.reservation;

test('a reservation in progress comes before the next one', () => {
  const current = createRow('11T09:00', '11T10:00');
  expect(findReservation(current, createRow('11T14:00', '11T15:00'))).toBe(current);
});

test('a reservation that waits for a check-in comes before one in progress', () => {
  const due = createRow('11T09:40', '11T10:00', { checkInDeadline: '2027-01-11T09:50' });
  expect(findReservation(createRow('10T09:00', '12T09:00'), due)).toBe(due);
});

test.each([
  ['has ended', createRow('11T08:00', '11T09:30')],
  ['starts in more than 24 hours', createRow('12T09:31', '12T11:00')],
  ['is cancelled', createRow('11T10:00', '11T11:00', { status: 'cancelled' })],
  ['has begun without a review', createRow('11T09:00', '11T11:00', { status: 'pending' })],
])('a reservation that %s is not up next', (_, row) => {
  expect(findUpNext([row], now)).toBeNull();
});

describe('with a reservation in progress that was extended', () => {
  const rows = [createRow('11T09:00', '11T10:00'), createRow('11T10:00', '11T10:30')];

  test('it ends with the extension', () => {
    expect(findUpNext(rows, now).end).toBe('2027-01-11T10:30');
  });

  test('the extension is not counted as another reservation', () => {
    expect(findUpNext(rows, now).moreTodayCount).toBe(0);
  });
});

test("only today's other reservations are counted", () => {
  const rows = [
    createRow('11T10:00', '11T11:00'),
    createRow('11T14:00', '11T15:00'),
    createRow('12T08:00', '12T09:00'),
  ];
  expect(findUpNext(rows, now).moreTodayCount).toBe(1);
});
