import { act, render } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { createTestRuntime } from '../../test/createTestRuntime';
import { grantPro } from '../../test/grantPro';
import { AppProviders } from '../AppProviders';
import { receiveSubscription, selectIsPro } from '../store/subscriptionSlice';
import { useSubscriptionRefresh } from './useSubscriptionRefresh';

const HOUR_MS = 3_600_000;

let runtime;

const getIsPro = () => selectIsPro(runtime.store.getState());
const advanceHours = (hours) => act(() => jest.advanceTimersByTimeAsync(hours * HOUR_MS));

function SubscriptionRefresh() {
  useSubscriptionRefresh();
  return null;
}

async function launchApp({ isOnline }) {
  const route = runtime.server.onPost('/billing/verify');
  if (isOnline) {
    route.reply(({ data }) => {
      const { expiresAt } = JSON.parse(JSON.parse(data).receipt);
      return [200, { isPro: dayjs().isBefore(expiresAt), proExpiresAt: expiresAt }];
    });
  } else {
    route.networkError();
  }
  render(
    <AppProviders runtime={runtime}>
      <SubscriptionRefresh />
    </AppProviders>,
  );
  await advanceHours(0.001);
}

beforeEach(async () => {
  runtime = await createTestRuntime();
  await runtime.services.billing.purchase('monthly');
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

test("the store's receipt is verified at launch", async () => {
  await launchApp({ isOnline: true });

  expect(getIsPro()).toBe(true);
});

test('Pro ends when the store reports the expiry', async () => {
  await launchApp({ isOnline: true });

  runtime.services.billing.expireSubscription();
  await advanceHours(0.001);

  expect(getIsPro()).toBe(false);
});

test('online, Pro outlasts the 24-hour cache', async () => {
  await launchApp({ isOnline: true });

  await advanceHours(25);

  expect(getIsPro()).toBe(true);
});

test.each([
  [23.9, true],
  [24.1, false],
  [-48, false],
])('at an offline launch %d hours after verification, isPro is %s', async (hours, expectedIsPro) => {
  grantPro(runtime);
  jest.setSystemTime(Date.now() + hours * HOUR_MS);

  await launchApp({ isOnline: false });

  expect(getIsPro()).toBe(expectedIsPro);
});

test('offline, Pro ends after 24 hours while the app stays open', async () => {
  grantPro(runtime);
  await launchApp({ isOnline: false });

  await advanceHours(24.1);

  expect(getIsPro()).toBe(false);
});

test('offline, Pro ends with the subscription when that comes before 24 hours', async () => {
  runtime.store.dispatch(receiveSubscription({ isPro: true, proExpiresAt: dayjs().add(1, 'hour').toISOString() }));
  await launchApp({ isOnline: false });

  await advanceHours(1.1);

  expect(getIsPro()).toBe(false);
});
