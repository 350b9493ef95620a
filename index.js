import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createDeviceServices } from './src/services';

const services = createDeviceServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  bugsnagApiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
});

registerRootComponent(() => <App services={services} />);
