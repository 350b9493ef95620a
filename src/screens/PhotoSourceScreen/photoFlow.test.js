import { act, fireEvent, screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createTestRuntime, createUsage } from '../../../test/createTestRuntime';
import { grantPro } from '../../../test/grantPro';
import { pressControl } from '../../../test/pressControl';
import { renderScreens } from '../../../test/renderScreens';
import { useInterruptedFlowRecovery } from '../../hooks/useInterruptedFlowRecovery';
import { selectGenerations } from '../../store/generationsSlice';
import { selectDraftPhoto, updatePhotoDraft } from '../../store/photoDraftSlice';
import { setAiConsent } from '../../store/preferencesSlice';
import { receiveSubscription } from '../../store/subscriptionSlice';
import { PermissionScreen } from '../PermissionScreen';
import { PhotoCropScreen } from '../PhotoCropScreen';
import { PhotoOptionsScreen } from '../PhotoOptionsScreen';
import { PhotoSourceScreen } from '.';

const STAGE_SIZE = 336;
const CHARACTER_PARAMS = {
  generation: { request: { kind: 'character', prompt: 'a brave pug' }, title: 'Biscuit', source: 'character' },
};
const SCREENS = {
  PhotoSource: PhotoSourceScreen,
  PhotoCrop: PhotoCropScreen,
  PhotoOptions: PhotoOptionsScreen,
  Permission: PermissionScreen,
};

let runtime;
let services;

const getGeneration = () => selectGenerations(runtime.store.getState())[0];
const listDraftFiles = () => services.files.listNames('photo-draft');

beforeEach(async () => {
  runtime = await createTestRuntime();
  ({ services } = runtime);
  grantPro(runtime);
  runtime.store.dispatch(setAiConsent(true));
  services.permissions.setStatus('camera', 'granted');
  services.permissions.setStatus('photos', 'granted');
});

async function choosePhoto(params) {
  const app = await renderScreens(runtime, SCREENS, params);
  await pressControl('Choose a photo');
  return app;
}

async function openOptions(params) {
  const app = await choosePhoto(params);
  await pressControl('Use this photo');
  return app;
}

function LaunchScreen() {
  useInterruptedFlowRecovery();
  return null;
}

function relaunchApp() {
  screen.unmount();
  return renderScreens(runtime, { Onboarding: LaunchScreen, ...SCREENS });
}

test('cancelling the picker stays on the source screen', async () => {
  services.photoPicker.nextPhoto = null;

  const { getCurrentRoute } = await choosePhoto();

  expect(getCurrentRoute().name).toBe('PhotoSource');
});

test('a blocked camera leads to the library', async () => {
  services.permissions.setStatus('camera', 'blocked');
  await renderScreens(runtime, SCREENS);
  await pressControl('Take a photo');

  await pressControl('Choose a photo instead');

  expect(services.photoPicker.openedSources).toEqual(['photos']);
});

test.each([
  ['photoPicker', 'pickPhoto', "We couldn't open that photo"],
  ['photoEditor', 'convertPhoto', "We can't read that picture"],
  ['files', 'importFile', 'Your phone is full'],
])('a failure of %s.%s names its cause', async (serviceName, methodName, expectedTitle) => {
  jest.spyOn(services[serviceName], methodName).mockRejectedValue(new Error('Native call failed'));

  await choosePhoto();

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test("the picker's copy, which holds the metadata, is deleted", async () => {
  await choosePhoto();

  expect(services.files.deletedUris).toContain(services.photoPicker.nextPhoto.uri);
});

test('a pinch and a drag decide what is cut out', async () => {
  await choosePhoto();
  fireEvent(screen.getByTestId('crop-area'), 'layout', {
    nativeEvent: { layout: { width: STAGE_SIZE, height: STAGE_SIZE } },
  });
  await pressControl('Square');
  const focus = { focalX: STAGE_SIZE / 2, focalY: STAGE_SIZE / 2 };

  fireGestureHandler(getByGestureTestId('crop-pinch'), [
    { ...focus, scale: 1 },
    { ...focus, scale: 2 },
  ]);
  fireGestureHandler(getByGestureTestId('crop-pan'), [{ translationX: 0 }, { translationX: 150 }]);
  await pressControl('Use this photo');

  expect(services.photoEditor.crops[0].bounds).toEqual({ originX: 200, originY: 300, width: 600, height: 600 });
});

test('cropping again deletes the earlier crop', async () => {
  await openOptions();

  await pressControl('Crop');
  await pressControl('Use this photo');

  expect(listDraftFiles()).toHaveLength(2);
});

test('Generate requests the chosen style and coloring in the layout of the crop', async () => {
  await openOptions();

  await pressControl('Cute');
  await pressControl('Color it for me');
  await pressControl('Generate');

  expect(getGeneration().request).toMatchObject({
    kind: 'photo',
    conversionMode: 'illustrate',
    style: 'cute',
    isColored: true,
    pageLayout: 'landscape',
  });
});

test.each([
  ['Illustrate', true],
  ['Trace', false],
  ['Scan', false],
])('whether %s needs the AI notice is %s', async (modeName, expectsNotice) => {
  runtime.store.dispatch(setAiConsent(false));
  await openOptions();
  await pressControl(modeName);

  await pressControl('Generate');

  expect(screen.queryByText('Before we draw') !== null).toBe(expectsNotice);
});

test('a character is illustrated whatever mode was used last', async () => {
  runtime.store.dispatch(updatePhotoDraft({ conversionMode: 'scan' }));
  await openOptions(CHARACTER_PARAMS);

  await pressControl('Generate');

  expect(getGeneration()).toMatchObject({
    title: 'Biscuit',
    request: { kind: 'character', conversionMode: 'illustrate' },
  });
});

test('Generate opens the Paywall once Pro has expired', async () => {
  const { getCurrentRoute } = await openOptions();
  await act(async () => runtime.store.dispatch(receiveSubscription({ isPro: false, proExpiresAt: null })));

  await pressControl('Generate');

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'photo' } });
});

test('at the fair-use cap a Pro user is told when it resets', async () => {
  runtime.server.onGet('/usage').reply(200, createUsage({ dailyLimit: 100, remainingCount: 0 }));
  await openOptions();

  await pressControl('Generate');

  expect(screen.getByText(/fair-use limit of 100 pages. It resets at \d/)).toBeOnTheScreen();
});

test('a photo taken while Android destroyed the activity opens in the crop screen of the same flow', async () => {
  jest.spyOn(services.photoPicker, 'pickPhoto').mockReturnValue(new Promise(() => {}));
  await renderScreens(runtime, SCREENS, CHARACTER_PARAMS);
  await pressControl('Take a photo');
  services.photoPicker.pendingPhoto = services.photoPicker.nextPhoto;

  const { getCurrentRoute } = await relaunchApp();

  expect(getCurrentRoute()).toMatchObject({ name: 'PhotoCrop', params: CHARACTER_PARAMS });
});

test('the source screen reopens when the system ended the app during a visit to Settings', async () => {
  services.permissions.setStatus('photos', 'blocked');
  await choosePhoto();
  await pressControl('Open Settings');

  const { getCurrentRoute } = await relaunchApp();

  expect(getCurrentRoute().name).toBe('PhotoSource');
});

test('a day-old draft is deleted at launch', async () => {
  await openOptions();
  const photo = {
    ...selectDraftPhoto(runtime.store.getState()),
    importedAt: dayjs().subtract(25, 'hour').toISOString(),
  };
  await act(async () => runtime.store.dispatch(updatePhotoDraft({ photo })));

  await relaunchApp();

  expect(listDraftFiles()).toEqual([]);
});
