import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';

import { App } from '../src/App';
import { createDeviceServices } from '../src/services';
import { getDevApiUrl, IMAGE_SERVICE_SCENARIOS, setImageServiceScenario } from './devServer';
import { FakeBilling } from './services/FakeBilling';

const BILLING_SCENARIOS = ['success', 'cancelled', 'failed', 'unavailable'];

const apiUrl = getDevApiUrl(Constants.expoConfig.hostUri.split(':')[0]);
const billing = new FakeBilling();
const services = { ...createDeviceServices({ apiUrl }), billing };

registerDevMenuItems([
  ...IMAGE_SERVICE_SCENARIOS.map((scenario) => ({
    name: `Image service: ${scenario}`,
    callback: () => setImageServiceScenario(apiUrl, scenario),
  })),
  ...BILLING_SCENARIOS.map((scenario) => ({
    name: `Billing: ${scenario}`,
    callback: () => billing.setScenario(scenario),
  })),
  { name: 'Billing: expire the subscription', callback: () => billing.expireSubscription() },
]);

/** The app on a phone in development: the device services, with `FakeBilling`. */
export default function PhoneRoot() {
  return <App services={services} />;
}
