import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';

import { createPollingSource } from '../sync/createPollingSource';
import { backgroundTask } from './backgroundTask';
import { createConnectivity } from './createConnectivity';
import { createNotifications } from './createNotifications';
import { createSplashScreen } from './createSplashScreen';
import { createTransport } from './createTransport';
import { DateTimePicker } from './DateTimePicker';
import { haptics } from './haptics';
import { links } from './links';
import { locale } from './locale';
import { photoCache } from './photoCache';
import { photoPicker } from './photoPicker';
import { secureStore } from './secureStore';
import { sharing } from './sharing';

/** Creates everything that the app needs from the phone. Call it once, before the first render. */
export function createDeviceServices() {
  return {
    backgroundTask,
    connectivity: createConnectivity(),
    createNotificationSource: createPollingSource,
    createUuid: randomUUID,
    DateTimePicker,
    haptics,
    links,
    locale,
    notifications: createNotifications(),
    photoCache,
    photoPicker,
    restartApp: () => reloadAppAsync(),
    secureStore,
    sharing,
    splashScreen: createSplashScreen(),
    storage: AsyncStorage,
    transport: createTransport(),
  };
}
