import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { waitForPendingWork } from './renderScreens';

/** Sends `active` to each subscribed listener of React Native's mocked `AppState`. */
export async function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter((call, callIndex) => results[callIndex].value.remove.mock.calls.length === 0);
  await act(async () => activeCalls.forEach(([, listener]) => listener('active')));
  await waitForPendingWork();
}
