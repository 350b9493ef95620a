import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { pressControl } from '../../../test/pressControl';
import { renderScreens } from '../../../test/renderScreens';
import { returnToForeground } from '../../../test/returnToForeground';
import { Button } from '../../components/Button';
import { usePermissionRequest } from '../../hooks/usePermissionRequest';
import { useTrackingRefresh } from '../../hooks/usePermissionStatus';
import { giveConsent, selectIsTrackingAllowed, withdrawConsent } from '../../store/permissionsSlice';
import { PermissionScreen } from '.';

const IS_IOS = Platform.OS === 'ios';
const DEVICE_NAMES = ['camera', 'photos', 'microphone'];
const SYSTEM_NAMES = IS_IOS ? [...DEVICE_NAMES, 'tracking'] : DEVICE_NAMES;
const CONSENT_NAMES = IS_IOS ? ['speech'] : ['speech', 'tracking'];
const ALTERNATIVE_LABELS = {
  camera: 'Choose a photo instead',
  photos: 'Take a photo instead',
  microphone: 'Type instead',
  tracking: 'Keep it off',
};

const listButtonLabels = () => screen.getAllByRole('button').map((button) => button.props.accessibilityLabel);

/** Renders a feature that needs the permission `name`, whose system status is `status`. */
async function renderFeature(name, status = 'undetermined') {
  const runtime = await createTestRuntime();
  const { permissions } = runtime.services;
  const outcomes = [];
  permissions.setStatus(name, status);

  function FeatureScreen() {
    const requestPermission = usePermissionRequest();
    useTrackingRefresh();
    return <Button label="Start" onPress={async () => outcomes.push(await requestPermission(name))} />;
  }
  await renderScreens(runtime, { Prompt: FeatureScreen, Permission: PermissionScreen });
  return { ...runtime.services, outcomes, store: runtime.store };
}

describe.each(SYSTEM_NAMES)('%s with a system request', (name) => {
  test('undetermined: only Android can decline the pre-prompt', async () => {
    await renderFeature(name);

    await pressControl('Start');

    expect(listButtonLabels()).toEqual(IS_IOS ? ['Continue'] : ['Continue', 'Not now']);
  });

  test('undetermined: the system request follows the pre-prompt', async () => {
    const { permissions } = await renderFeature(name);
    await pressControl('Start');
    expect(permissions.requestedNames).toEqual([]);

    await pressControl('Continue');

    expect(permissions.requestedNames).toEqual([name]);
  });

  test.each(['granted', 'limited'])('%s: the pre-prompt does not appear again', async (status) => {
    const { permissions, outcomes } = await renderFeature(name);
    permissions.setRequestResult(name, status);
    await pressControl('Start');
    await pressControl('Continue');

    await pressControl('Start');

    expect(outcomes).toEqual(['granted', 'granted']);
  });

  test('denied: asking again passes through the pre-prompt', async () => {
    const { outcomes } = await renderFeature(name, 'denied');
    await pressControl('Start');

    await pressControl('Ask me again');
    await pressControl('Continue');

    expect(outcomes).toEqual(['granted']);
  });

  test('blocked by the system request: Settings and the alternative are offered', async () => {
    const { permissions } = await renderFeature(name);
    permissions.setRequestResult(name, 'blocked');
    await pressControl('Start');

    await pressControl('Continue');

    expect(listButtonLabels()).toEqual(['Close', 'Open Settings', ALTERNATIVE_LABELS[name]]);
  });

  test.each(['denied', 'blocked'])('%s: Open Settings opens the system settings', async (status) => {
    const { permissions } = await renderFeature(name, status);
    await pressControl('Start');

    await pressControl('Open Settings');

    expect(permissions.openSettingsCount).toBe(1);
  });

  test('blocked: the feature learns that the user chose the alternative', async () => {
    const { outcomes } = await renderFeature(name, 'blocked');
    await pressControl('Start');

    await pressControl(ALTERNATIVE_LABELS[name]);

    expect(outcomes).toEqual(['alternative']);
  });
});

describe.each(CONSENT_NAMES)('%s as a consent', (name) => {
  test('agreeing is remembered and makes no system request', async () => {
    const { permissions, outcomes } = await renderFeature(name);
    await pressControl('Start');

    await pressControl('I agree');
    await pressControl('Start');

    expect(outcomes).toEqual(['granted', 'granted']);
    expect(permissions.requestedNames).toEqual([]);
  });

  test('it can be declined', async () => {
    const { outcomes } = await renderFeature(name);
    await pressControl('Start');

    await pressControl('Not now');

    expect(outcomes).toEqual(['declined']);
  });

  test('it is asked for again once withdrawn', async () => {
    const { store } = await renderFeature(name);
    await pressControl('Start');
    await pressControl('I agree');

    await act(async () => store.dispatch(withdrawConsent(name)));
    await pressControl('Start');

    expect(listButtonLabels()).toEqual(['I agree', 'Not now']);
  });
});

test.each(DEVICE_NAMES)('the feature continues after %s is turned on in Settings', async (name) => {
  const { permissions, outcomes } = await renderFeature(name, 'blocked');
  await pressControl('Start');
  await pressControl('Open Settings');

  permissions.setStatus(name, 'granted');
  await returnToForeground();

  expect(outcomes).toEqual(['granted']);
});

test('the explanation stays when nothing changed in Settings', async () => {
  await renderFeature('camera', 'blocked');
  await pressControl('Start');
  await pressControl('Open Settings');

  await returnToForeground();

  expect(screen.getByText('The camera is turned off')).toBeOnTheScreen();
});

test('tracking stays off when the system allows it but the user has not agreed', async () => {
  const { store } = await renderFeature('tracking', 'granted');

  await pressControl('Start');
  await pressControl('Not now');

  expect(selectIsTrackingAllowed(store.getState())).toBe(false);
});

test('blocking tracking in the system withdraws the consent, on iOS only', async () => {
  const { permissions, store } = await renderFeature('tracking', 'granted');
  await act(async () => store.dispatch(giveConsent('tracking')));

  permissions.setStatus('tracking', 'blocked');
  await returnToForeground();

  expect(selectIsTrackingAllowed(store.getState())).toBe(!IS_IOS);
});

test('a system request that throws does not trap the user on the pre-prompt', async () => {
  const { permissions, crashReports, outcomes } = await renderFeature('camera');
  jest.spyOn(crashReports, 'reportError').mockReturnValue();
  jest.spyOn(permissions, 'requestAccess').mockRejectedValue(new Error('No current activity'));
  await pressControl('Start');

  await pressControl('Continue');

  expect(outcomes).toEqual(['declined']);
});
