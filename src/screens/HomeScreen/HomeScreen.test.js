import { act, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';

import { createTestRuntime, createUsage } from '../../../test/createTestRuntime';
import { grantPro } from '../../../test/grantPro';
import { pressControl } from '../../../test/pressControl';
import { renderScreens } from '../../../test/renderScreens';
import { HomeScreen } from '.';

afterEach(() => jest.useRealTimers());

async function renderHome(usageFields) {
  const runtime = await createTestRuntime();
  runtime.server.onGet('/usage').reply(200, createUsage(usageFields));
  return renderScreens(runtime, { Home: HomeScreen });
}

test('the count resets at midnight without a request', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  await renderHome({ remainingCount: 0, resetsAt: dayjs().add(5, 'minute').toISOString() });
  await screen.findByText('0 of 3 left today');

  act(() => jest.advanceTimersByTime(6 * 60_000));

  expect(screen.getByText('3 of 3 left today')).toBeOnTheScreen();
});

test('a launch offline shows the last known count', async () => {
  await renderHome({ remainingCount: 1 });
  await screen.findByText('1 of 3 left today');
  screen.unmount();
  const nextRuntime = await createTestRuntime();
  nextRuntime.services.network.setOnline(false);

  await renderScreens(nextRuntime, { Home: HomeScreen });

  expect(await screen.findByText('1 of 3 left today')).toBeOnTheScreen();
});

test('a Pro user sees no count', async () => {
  const runtime = await createTestRuntime();
  grantPro(runtime);

  await renderScreens(runtime, { Home: HomeScreen });

  expect(screen.getByText('No daily limit with Pro')).toBeOnTheScreen();
});

test.each([
  ['Text', 'Prompt'],
  ['Voice', 'Prompt'],
  ['Doodle', 'Doodle'],
  ['Photo, Pro', 'Paywall'],
  ['Character', 'CharacterBuilder'],
])('"%s" opens the route %s for a free user', async (label, expectedRouteName) => {
  const { getCurrentRoute } = await renderHome();

  await pressControl(label);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});
