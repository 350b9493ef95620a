import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
// jest-expo mocks the native side of Expo's modules, but without expo-audio's classes or a permission response.
jest.mock('expo-audio', () => ({ RecordingPresets: { HIGH_QUALITY: {} } }));
jest.mock('expo-tracking-transparency', () => ({
  getTrackingPermissionsAsync: async () => ({ status: 'undetermined' }),
}));
// The adapters are real. Only the HTTP transport is replaced, by one whose requests never complete.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  return { ...axios, create: (config) => axios.create({ ...config, adapter: () => new Promise(() => {}) }) };
});

// The query cache's long timers would keep Jest from exiting.
jest.useFakeTimers({ advanceTimers: true });
afterAll(() => jest.useRealTimers());

process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1';
jest.requireActual('../index');
const [Root] = registerRootComponent.mock.lastCall;

test('index.js renders the onboarding with the device adapters', async () => {
  render(<Root />);

  expect(await screen.findByText(/^Dream it up/)).toBeOnTheScreen();
});

test('index.js reaches Home when the onboarding and the sign-in are skipped', async () => {
  render(<Root />);

  fireEvent.press(await screen.findByLabelText('Skip'));
  fireEvent.press(await screen.findByLabelText('Skip'));

  expect(await screen.findByText('3 of 3 left today')).toBeOnTheScreen();
});

test('the onboarding is shown only at the first launch', async () => {
  render(<Root />);
  fireEvent.press(await screen.findByLabelText('Skip'));
  await waitFor(async () => expect(await AsyncStorage.getItem('persist:tintling')).toMatch(/hasSeenOnboarding\W+true/));
  screen.unmount();

  render(<Root />);

  expect(await screen.findByText('What shall we color today?')).toBeOnTheScreen();
});
