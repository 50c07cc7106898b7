import { randomUUID } from 'node:crypto';
import { View } from 'react-native';

import { createFakeBackgroundTask } from '../../dev/fakes/createFakeBackgroundTask';
import { createFakeLinks } from '../../dev/fakes/createFakeLinks';
import { createFakeNotifications } from '../../dev/fakes/createFakeNotifications';
import { createMemoryPhotoCache } from '../../dev/fakes/createMemoryPhotoCache';
import { createPollingSource } from '../../src/sync/createPollingSource';
import { createMemoryStorage } from './createMemoryStorage';

export const PICKER_TEST_ID = 'date-time-picker';

function FakeDateTimePicker(props) {
  return <View testID={PICKER_TEST_ID} {...props} />;
}

const createAsyncMock = (result) => jest.fn(async () => result);

/** In-memory stand-ins for every service that does not use the network. */
export function createTestServices({ deviceLanguage = 'en', permission } = {}) {
  return {
    backgroundTask: createFakeBackgroundTask(),
    createNotificationSource: createPollingSource,
    createUuid: randomUUID,
    DateTimePicker: FakeDateTimePicker,
    haptics: { notifySuccess: jest.fn(), notifyError: jest.fn() },
    links: createFakeLinks(),
    locale: {
      getLanguageCode: () => deviceLanguage,
      uses24HourClock: () => true,
      getTimeZone: () => process.env.TZ,
    },
    notifications: createFakeNotifications({ permission }),
    photoCache: createMemoryPhotoCache((name) => `file:///photos/${name}`),
    photoPicker: { pickPhoto: createAsyncMock(null) },
    restartApp: jest.fn(),
    secureStore: createMemoryStorage(),
    sharing: {
      shareText: createAsyncMock(),
      copyText: createAsyncMock(),
      openSystemSettings: createAsyncMock(),
    },
    splashScreen: { hide: jest.fn() },
    storage: createMemoryStorage(),
  };
}
