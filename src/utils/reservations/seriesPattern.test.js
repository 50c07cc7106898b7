import { findTypicalOccurrence, isException } from './seriesPattern';

/** A pending occurrence from 09:00 to 10:00 local time on `day` of March; the clocks change on 28. */
function createOccurrence(day, overrides) {
  return {
    id: day,
    status: 'pending',
    version: 1,
    description: 'Stand-up',
    start: `2027-03-${day}T09:00`,
    end: `2027-03-${day}T10:00`,
    ...overrides,
  };
}

function listExceptionIds(occurrences) {
  const typical = findTypicalOccurrence(occurrences);
  return occurrences.filter((row) => isException(row, typical)).map(({ id }) => id);
}

test('the same local time across a clock change is no exception', () => {
  expect(listExceptionIds([createOccurrence(22), createOccurrence(29)])).toEqual([]);
});

test.each([
  ['an edited request', { version: 2 }],
  ['another start time', { start: '2027-03-15T10:00', end: '2027-03-15T11:00' }],
  ['the same times a day apart', { end: '2027-03-16T10:00' }],
  ['another description', { description: null }],
])('%s is an exception, also as the first date', (_, overrides) => {
  const occurrences = [createOccurrence(15, overrides), createOccurrence(22), createOccurrence(29)];

  expect(listExceptionIds(occurrences)).toEqual([15]);
});

test('edited requests do not become typical by outnumbering the others', () => {
  const edit = { version: 2, description: 'Party' };
  const occurrences = [
    createOccurrence(15, edit),
    createOccurrence(22, edit),
    createOccurrence(29),
  ];

  expect(findTypicalOccurrence(occurrences).id).toBe(29);
});
