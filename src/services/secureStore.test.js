import * as SecureStore from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  setItemAsync: jest.fn(),
}));

test('a stored value is readable while the phone is locked, on this phone only', async () => {
  await secureStore.setItem('slotline.session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('slotline.session', 'token', {
    keychainAccessible: 'afterFirstUnlockThisDeviceOnly',
  });
});
