import { fireEvent, screen } from '@testing-library/react-native';

import { TAB_ROLE } from '../../src/navigation/TabBar';
import { PICKER_TEST_ID } from './createTestServices';

/** Waits for the enabled control with this role and name, then presses it. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Opens a tab by the start of its name, which may end with an unread count. */
export function openTab(name) {
  return press(new RegExp(`^${name}`), TAB_ROLE);
}

/** Replaces the text of the input with this label. */
export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens the picker field with this label and selects "2027-03-28" or "03:30". */
export async function setPickerValue(label, value) {
  await press(label);
  fireEvent(await screen.findByTestId(PICKER_TEST_ID), 'select', value);
}
