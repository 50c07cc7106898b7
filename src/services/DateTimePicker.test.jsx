import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { createI18n } from '../i18n/createI18n';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

// An icon loads its font after mounting, which would update the tree outside act().
jest.mock('../components/Icon', () => ({ Icon: () => null }));

const isAndroid = Platform.OS === 'android';
const i18n = createI18n('en');
const onSelect = jest.fn();

const createPicker = (props) => (
  <I18nextProvider i18n={i18n}>
    <DateTimePicker title="Start" onSelect={onSelect} onDismiss={() => {}} {...props} />
  </I18nextProvider>
);

const getNativeProps = () =>
  (isAndroid ? DateTimePickerAndroid.open : NativePicker).mock.lastCall[0];

function chooseDate(date) {
  act(() => getNativeProps().onValueChange({}, date));
  if (!isAndroid) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

beforeEach(() => jest.clearAllMocks());

test('a time is shown in UTC, where every wall-clock time exists', () => {
  render(createPicker({ mode: 'time', value: '03:30' }));

  expect(getNativeProps()).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T03:30:00Z'),
  });
});

test('a chosen time is returned to the minute', () => {
  render(createPicker({ mode: 'time', value: '03:30' }));

  chooseDate(new Date('2000-01-01T23:07:00Z'));

  expect(onSelect.mock.calls).toEqual([['23:07']]);
});

test('a date and its minimum are shown in the local zone', () => {
  render(createPicker({ mode: 'date', value: '2027-03-28', minimumDate: '2027-01-11' }));

  expect(getNativeProps()).toMatchObject({
    value: new Date(2027, 2, 28),
    minimumDate: new Date(2027, 0, 11),
  });
});

test('a chosen date is returned as the local day, not the UTC day', () => {
  render(createPicker({ mode: 'date', value: '2027-03-28' }));

  chooseDate(new Date(2027, 2, 30, 0, 0));

  expect(onSelect.mock.calls).toEqual([['2027-03-30']]);
});

if (isAndroid) {
  test('a render with new callbacks does not reopen the dialog, which would reset it', () => {
    render(createPicker({ mode: 'time', value: '03:30' }));

    screen.rerender(createPicker({ mode: 'time', value: '03:30' }));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('a dialog that fails to open is reported as dismissed', () => {
    const onDismiss = jest.fn();
    render(createPicker({ mode: 'time', value: '03:30', onDismiss }));

    getNativeProps().onError(new Error('No activity'));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
} else {
  test('Done selects the minimum date when the calendar shows it for an earlier value', () => {
    render(createPicker({ mode: 'date', value: '2027-01-10', minimumDate: '2027-01-11' }));

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect.mock.calls).toEqual([['2027-01-11']]);
  });

  test('turning the wheel selects nothing before Done', () => {
    render(createPicker({ mode: 'time', value: '03:30' }));

    act(() => getNativeProps().onValueChange({}, new Date('2000-01-01T08:00:00Z')));

    expect(onSelect).not.toHaveBeenCalled();
  });
}
