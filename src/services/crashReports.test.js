import { waitFor } from '@testing-library/react-native';

import { createCrashReports } from './crashReports';

jest.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: {}, digestStringAsync: async () => 'digest' }));
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: () => {} }));

const API_KEY = '0123456789abcdef0123456789abcdef';
const ENDPOINTS = { notify: 'https://notify.invalid', sessions: 'https://sessions.invalid' };
const PRIVATE_TEXT = 'Robin and the dragon, robin@example.com';

let fetchMock;

beforeEach(() => {
  fetchMock = jest.fn(async () => ({ ok: true, text: async () => '' }));
  global.fetch = fetchMock;
});

afterEach(() => jest.restoreAllMocks());

async function startCrashReports(apiKey = API_KEY) {
  const crashReports = createCrashReports({ apiKey, endpoints: ENDPOINTS });
  // Bugsnag queues its reports until NetInfo has answered.
  await new Promise((resolve) => setTimeout(resolve));
  return crashReports;
}

/** Reports `error` and resolves to the body that Bugsnag sends. */
async function capturePayload(crashReports, error = new Error('Render failed')) {
  crashReports.reportError(error);
  await waitFor(() => expect(fetchMock).toHaveBeenCalledWith(ENDPOINTS.notify, expect.anything()));
  return fetchMock.mock.lastCall[1].body;
}

const captureEvent = async (...captureArguments) => JSON.parse(await capturePayload(...captureArguments)).events[0];

test("a report holds the error's class, code and stack", async () => {
  const error = Object.assign(new TypeError(PRIVATE_TEXT), { code: 'ERR_WRITE' });

  const { exceptions } = await captureEvent(await startCrashReports(), error);

  expect(exceptions).toMatchObject([{ errorClass: 'TypeError', message: 'ERR_WRITE' }]);
  expect(exceptions[0].stacktrace[0].file).toContain('crashReports.test.js');
});

test.each([
  ['a message', new Error(`Cannot write ${PRIVATE_TEXT}.png`)],
  ['a cause', new Error('Export failed', { cause: new Error(PRIVATE_TEXT) })],
  ['a cause that is not an Error', new Error('Export failed', { cause: { title: PRIVATE_TEXT } })],
  ['a thrown object', { prompt: PRIVATE_TEXT, image: 'data:image/png;base64,AAAA' }],
  ['a thrown string', PRIVATE_TEXT],
])('user data in %s is not sent', async (description, error) => {
  const payload = await capturePayload(await startCrashReports(), error);

  expect(payload).not.toMatch(/robin|dragon|base64/i);
});

test('only navigation leaves breadcrumbs', async () => {
  jest.spyOn(console, 'log').mockReturnValue();
  const crashReports = await startCrashReports();
  console.log(PRIVATE_TEXT);
  await fetch('https://api.invalid/generations');
  crashReports.recordNavigation('Studio');

  const { breadcrumbs } = await captureEvent(crashReports);

  expect(breadcrumbs).toMatchObject([{ type: 'navigation', name: 'Studio' }]);
});

test('by default a report has no user or device id, and no session is sent', async () => {
  const { user, device } = await captureEvent(await startCrashReports());

  expect(user).toEqual({});
  expect(device).not.toHaveProperty('id');
  expect(fetchMock).toHaveBeenCalledTimes(1);
});

test('with tracking allowed a report has the device id', async () => {
  const crashReports = await startCrashReports();
  crashReports.setTrackingAllowed(true);

  const { user, device } = await captureEvent(crashReports);

  expect(device.id).toEqual(expect.any(String));
  expect(user).toEqual({ id: device.id });
});

test('without an API key nothing is sent', async () => {
  const crashReports = await startCrashReports('');

  crashReports.reportError(new Error('Render failed'));
  await new Promise((resolve) => setTimeout(resolve));

  expect(fetchMock).not.toHaveBeenCalled();
});

test('a failed delivery is retried without logging', async () => {
  const consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
  fetchMock.mockRejectedValueOnce(new Error('Network request failed'));

  await capturePayload(await startCrashReports());

  await waitFor(() => expect(fetchMock).toHaveBeenCalledTimes(2));
  consoleSpies.forEach((spy) => expect(spy).not.toHaveBeenCalled());
});
