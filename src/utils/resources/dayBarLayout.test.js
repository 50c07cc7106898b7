import { computeDayBarLayout } from './dayBarLayout';

const date = '2027-01-11';
const createInterval = (start, end) => ({ start: `${date}T${start}`, end: `${date}T${end}` });
const computeLayout = (options) => computeDayBarLayout({ date, ...options });

test('an empty day spans 08:00 to 20:00', () => {
  expect(computeLayout({}).tickHours).toEqual([8, 11, 14, 17, 20]);
});

test.each(['approved', 'pending', 'closed'])('a %s interval is positioned in percent', (kind) => {
  const layout = computeLayout({ availability: { [kind]: [createInterval('11:00', '17:00')] } });
  expect(layout[kind]).toEqual([{ left: 25, width: 50 }]);
});

test('an early reservation widens the bar and keeps the ticks on whole hours', () => {
  const layout = computeLayout({ availability: { approved: [createInterval('06:30', '07:00')] } });
  expect(layout.tickHours).toEqual([6, 10, 14, 18, 22]);
});

test('a late selection widens the bar no further than midnight', () => {
  const layout = computeLayout({ selection: createInterval('22:00', '23:30') });
  expect(layout.tickHours).toEqual([8, 12, 16, 20, 24]);
});

test('closed hours are clipped to the bar instead of widening it', () => {
  const layout = computeLayout({ availability: { closed: [createInterval('00:00', '11:00')] } });
  expect(layout.closed).toEqual([{ left: 0, width: 25 }]);
});

test('an overnight reservation starts at the left edge of its second day', () => {
  const approved = [{ start: '2027-01-10T22:00', end: '2027-01-11T05:00' }];
  expect(computeLayout({ availability: { approved } }).approved).toEqual([{ left: 0, width: 25 }]);
});

test('a reservation that ends at midnight is absent from the next day', () => {
  const approved = [{ start: '2027-01-10T22:00', end: '2027-01-11T00:00' }];
  expect(computeLayout({ availability: { approved } }).approved).toEqual([]);
});

test('positions follow the wall clock on the day of a DST change', () => {
  const layout = computeDayBarLayout({
    date: '2027-03-28',
    selection: { start: '2027-03-28T08:00Z', end: '2027-03-28T11:00Z' },
  });
  expect(layout.selection).toEqual([{ left: 25, width: 25 }]);
});

test.each([
  ['2027-01-11T14:00', 50],
  ['2027-01-11T07:00', null],
  ['2027-01-12T14:00', null],
])('the mark for now=%s is at %s', (now, expectedPercent) => {
  expect(computeLayout({ now: Date.parse(now) }).nowPercent).toBe(expectedPercent);
});
