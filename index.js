import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createDeviceServices } from './src/services';
import { defineBackgroundTask } from './src/services/backgroundTask';
import { pollInBackground } from './src/sync/pollInBackground';

const services = createDeviceServices();

defineBackgroundTask(() => pollInBackground(services));
registerRootComponent(() => <App services={services} />);
