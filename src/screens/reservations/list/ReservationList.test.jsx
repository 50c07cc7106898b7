import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { ScrollView, SectionList, View } from 'react-native';

import { createFormatters } from '../../../i18n/createFormatters';
import { createI18n } from '../../../i18n/createI18n';
import { FormattersContext } from '../../../i18n/useFormatters';
import { ReservationList } from './ReservationList';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useScrollToTop: () => {},
}));
jest.mock('../../../hooks/reservations/useOpenReservation', () => ({
  useOpenReservation: () => () => {},
}));

const FIRST_START = Date.parse('2027-01-12T00:00+02:00');
const HOUR_MS = 3_600_000;
const ROW_HEIGHT = 64;

/** One reservation per hour, so 24 per day. */
function createRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({
    id: index + 1,
    resourceName: `Room ${index + 1}`,
    status: 'approved',
    start: new Date(FIRST_START + index * HOUR_MS).toISOString(),
    end: new Date(FIRST_START + (index + 1) * HOUR_MS).toISOString(),
  }));
}

async function renderList(items, savedReservation) {
  const i18n = createI18n('en');
  render(
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={createFormatters(i18n, true)}>
        <ReservationList
          query={{ data: items, items, isRefreshing: false }}
          savedReservation={savedReservation}
          getSubtitle={() => 'Ana Pop'}
        />
      </FormattersContext>
    </I18nextProvider>,
  );
  // The icons update once their font has loaded.
  await act(async () => {});
}

/** Reports the sizes that a phone would measure, and lets the list fill its window. */
function emitLayoutEvents(rowCount) {
  const createLayoutEvent = (y, height) => ({
    nativeEvent: { layout: { x: 0, y, width: 390, height } },
  });
  const list = screen.UNSAFE_getByType(ScrollView);
  fireEvent(list, 'layout', createLayoutEvent(0, 700));
  fireEvent(list, 'contentSizeChange', 390, rowCount * ROW_HEIGHT);
  const cells = screen.UNSAFE_getAllByType(View).filter(({ props }) => props.onFocusCapture);
  cells.forEach((cell, index) =>
    fireEvent(cell, 'layout', createLayoutEvent(index * ROW_HEIGHT, ROW_HEIGHT)),
  );
  for (let batchIndex = 0; batchIndex < 10; batchIndex++) act(() => jest.advanceTimersByTime(100));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('a list of 5,000 reservations mounts only a window of rows', async () => {
  await renderList(createRows(5000));

  emitLayoutEvents(5000);

  const mountedCount = screen.getAllByText(/^Room /).length;
  expect(mountedCount).toBeGreaterThan(20);
  expect(mountedCount).toBeLessThan(60);
});

test('the list scrolls to the saved reservation', async () => {
  const scrollToLocation = jest.spyOn(SectionList.prototype, 'scrollToLocation');
  const rows = createRows(48);
  const thirdRowOfSecondDay = rows[26];

  await renderList(rows, thirdRowOfSecondDay);
  act(() => jest.advanceTimersByTime(500));

  expect(screen.getByText(thirdRowOfSecondDay.resourceName)).toBeOnTheScreen();
  expect(scrollToLocation).toHaveBeenCalledWith(
    expect.objectContaining({ sectionIndex: 1, itemIndex: 3 }),
  );
});
