import { act, screen, waitFor } from '@testing-library/react-native';
import { useSelector } from 'react-redux';

import { createDevice, dropRequest, EMAIL, interceptMethod } from '../../../test/account/createDevice';
import { grantPro } from '../../../test/grantPro';
import { passParentalGate } from '../../../test/passParentalGate';
import { pressControl } from '../../../test/pressControl';
import { renderScreens } from '../../../test/renderScreens';
import { returnToForeground } from '../../../test/returnToForeground';
import { SyncBadge } from '../../components/SyncBadge';
import { useAccountSync } from '../../hooks/useAccountSync';
import { selectArtworks } from '../../store/artworksSlice';
import { selectHasAiConsent, setAiConsent } from '../../store/preferencesSlice';
import { PermissionScreen } from '../PermissionScreen';
import { SettingsScreen } from '.';

let device;

beforeEach(async () => {
  device = await createDevice();
});

/** Settings with the app's background sync, and a badge for each artwork. */
function SettingsWithSync() {
  useAccountSync();
  const badges = useSelector(selectArtworks).map((artwork) => <SyncBadge key={artwork.id} record={artwork} />);
  return (
    <>
      <SettingsScreen />
      {badges}
    </>
  );
}

const renderSettings = () => renderScreens(device, { Settings: SettingsWithSync, Permission: PermissionScreen });

test('an edit is backed up without any action', async () => {
  await device.signIn();
  await renderSettings();

  await act(() => device.addArtwork('Fox'));

  expect(await screen.findByLabelText('Backed up')).toBeVisible();
  expect(screen.getByText('All backed up')).toBeVisible();
});

test('a full account is explained, and the badge retries the upload', async () => {
  const { intercept: defaultIntercept } = device.connection;
  await device.signIn();
  await device.addArtwork('Fox');
  device.connection.intercept = interceptMethod('put', () => [413, { code: 'storage_limit_reached' }]);
  await renderSettings();
  await screen.findByText('Your backup is full');
  device.connection.intercept = defaultIntercept;

  await pressControl('Retry backing up Fox');

  expect(await screen.findByLabelText('Backed up')).toBeVisible();
});

test('a token that outlived a reinstall signs the user in', async () => {
  device.connection.email = EMAIL;

  await renderSettings();

  expect(await screen.findByText(EMAIL)).toBeVisible();
});

test('signing out warns of work that is not backed up', async () => {
  await device.signIn();
  await device.addArtwork('Fox');
  device.connection.intercept = dropRequest;
  await renderSettings();

  await pressControl('Sign out');

  expect(screen.getByText(/1 change isn't backed up yet/)).toBeVisible();
});

test('the account is deleted only after the parental gate and a confirmation', async () => {
  await renderSettings();

  await pressControl('Delete account');
  await passParentalGate();
  await screen.findByText('Cancel it in the App Store or Google Play.');
  expect(device.server.history.delete).toHaveLength(0);

  await pressControl('Delete my account');
  expect(device.server.history.delete).toMatchObject([{ url: '/account' }]);
});

test('deleting the account of an expired session leads to sign-in', async () => {
  await device.signIn();
  device.connection.email = null;
  const { getCurrentRoute } = await renderSettings();
  await screen.findByText('You were signed out');

  await pressControl('Delete account');
  await pressControl('Continue');

  expect(getCurrentRoute().name).toBe('SignIn');
  expect(device.server.history.delete).toHaveLength(0);
});

test('a Pro user sees the end of the subscription', async () => {
  grantPro(device);

  await renderSettings();

  expect(screen.getByText(/^Runs until/)).toBeVisible();
});

test('Restore reports its outcome', async () => {
  device.server.onPost('/billing/verify').reply(200, { isPro: false, proExpiresAt: null });
  await renderSettings();

  await pressControl('Restore purchases');

  expect(await screen.findByText(/We found no active subscription/)).toBeOnTheScreen();
});

test('a permission changed in the system settings shows on return', async () => {
  await renderSettings();
  await screen.findByLabelText('Camera, Not asked');

  device.services.permissions.setStatus('camera', 'granted');
  await returnToForeground();

  expect(screen.getByLabelText('Camera, Allowed')).toBeVisible();
});

test('tracking stays off until its pre-prompt is accepted', async () => {
  await renderSettings();

  await pressControl('Tracking');
  expect(device.services.crashReports.isTrackingAllowed).toBe(false);

  await pressControl(/^(Continue|I agree)$/);
  await waitFor(() => expect(device.services.crashReports.isTrackingAllowed).toBe(true));
});

test('the AI consent can be withdrawn', async () => {
  device.dispatch(setAiConsent(true));
  await renderSettings();

  await pressControl('AI drawing');

  expect(selectHasAiConsent(device.getState())).toBe(false);
});
