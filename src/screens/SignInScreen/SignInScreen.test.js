import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDevice, dropRequest, EMAIL } from '../../../test/account/createDevice';
import { VALID_CODE } from '../../../test/account/FakeAccountServer';
import { pressControl } from '../../../test/pressControl';
import { renderScreens, waitForPendingWork } from '../../../test/renderScreens';
import { selectAccount } from '../../store/accountSlice';
import { SignInScreen } from '.';

let device;
let getCurrentRoute;

beforeEach(async () => {
  device = await createDevice();
  ({ getCurrentRoute } = await renderScreens(device, { SignIn: SignInScreen }, { isOnboarding: true }));
});

afterEach(() => jest.restoreAllMocks());

const listCodeRequests = () =>
  device.server.history.post.filter(({ url }) => url === '/auth/email-code').map(({ data }) => JSON.parse(data));

async function submitEmail(email = EMAIL) {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressControl('Email me a code');
}

async function enterCode(text) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), text);
  await waitForPendingWork();
}

test('Skip closes the screen without a request', async () => {
  await pressControl('Skip');

  expect(getCurrentRoute().name).toBe('Tabs');
  expect(device.server.history).toHaveLength(0);
});

test('an address with capitals and spaces is normalized', async () => {
  await submitEmail(' Robin@Example.com ');

  expect(listCodeRequests()).toEqual([{ email: EMAIL }]);
});

test('an invalid address is explained and not sent', async () => {
  await submitEmail('robin@');

  expect(screen.getByText("That doesn't look like an email address.")).toBeVisible();
  expect(listCodeRequests()).toEqual([]);
});

test('a pasted code with other text signs in and closes the screen', async () => {
  await submitEmail();

  await enterCode('Your code is 123 456. It works for 10 minutes.');

  await screen.findByText("You're signed in");
  expect(selectAccount(device.getState()).email).toBe(EMAIL);
  expect(getCurrentRoute().name).toBe('Tabs');
});

test('a wrong code is explained and cleared', async () => {
  await submitEmail();

  await enterCode('000000');

  expect(await screen.findByText(/That code isn't right/)).toBeVisible();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test.each([
  ['code_expired', /That code has expired/],
  ['too_many_attempts', /Too many tries/],
])('%s is explained and offers a new code at once', async (code, expectedMessage) => {
  device.server.onPost('/auth/verify').reply(400, { code });
  await submitEmail();
  await enterCode(VALID_CODE);
  await screen.findByText(expectedMessage);

  await pressControl('Send a new code');

  expect(listCodeRequests()).toHaveLength(2);
});

test('resending becomes available after 30 seconds', async () => {
  await submitEmail();
  await screen.findByText(/Send a new code in \d+ s/);

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30_000);

  expect(await screen.findByLabelText('Send a new code')).toBeVisible();
});

test('a code that cannot be sent for checking is kept', async () => {
  await submitEmail();
  device.connection.intercept = dropRequest;

  await enterCode(VALID_CODE);

  expect(await screen.findByText(/You're offline/)).toBeVisible();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(VALID_CODE);
});

test('the offline state shows before anything is submitted', () => {
  act(() => device.services.network.setOnline(false));

  expect(screen.getByText(/You're offline/)).toBeVisible();
});

test('Back returns to the typed address', async () => {
  await submitEmail();

  await pressControl('Back');

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});
