import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestRuntime, createUsage } from '../../../test/createTestRuntime';
import { drawOnCanvas, layOutCanvas } from '../../../test/drawOnCanvas';
import { readImageBytes } from '../../../test/engine/fixtures';
import { pressControl } from '../../../test/pressControl';
import { renderScreens } from '../../../test/renderScreens';
import { completeGeneration, selectGenerations } from '../../store/generationsSlice';
import { setAiConsent } from '../../store/preferencesSlice';
import { DoodleScreen } from '.';

const LINE_POINTS = [
  [300, 500],
  [500, 500],
  [700, 500],
];

let runtime;

beforeEach(async () => {
  runtime = await createTestRuntime();
});

async function openPad() {
  const view = await renderScreens(runtime, { Doodle: DoodleScreen });
  await layOutCanvas();
  return view;
}

async function openPadAndDraw() {
  const view = await openPad();
  await drawOnCanvas(LINE_POINTS);
  await waitFor(() => expect(screen.getByLabelText('Refine')).toBeEnabled());
  return view;
}

async function waitForGeneration() {
  await waitFor(() => expect(selectGenerations(runtime.store.getState())).toHaveLength(1));
  return selectGenerations(runtime.store.getState())[0];
}

test('Refine is disabled while the pad is empty', async () => {
  await openPad();

  expect(screen.getByLabelText('Refine')).toBeDisabled();
});

test('Refine is disabled again after everything is erased', async () => {
  await openPadAndDraw();

  await pressControl('Eraser');
  await drawOnCanvas(LINE_POINTS);

  await waitFor(() => expect(screen.getByLabelText('Refine')).toBeDisabled());
});

test('Refine sends the hint and a PNG on opaque white', async () => {
  runtime.store.dispatch(setAiConsent(true));
  await openPadAndDraw();
  fireEvent.changeText(screen.getByLabelText('Hint'), ' a snake ');

  await pressControl('Refine');

  const { request, inputImagePath } = await waitForGeneration();
  const image = Skia.Image.MakeImageFromEncoded(
    Skia.Data.fromBytes(await runtime.services.files.readBytes(inputImagePath)),
  );
  expect(request).toMatchObject({ kind: 'doodle', conversionMode: 'illustrate', prompt: 'a snake' });
  expect([...readImageBytes(image).slice(0, 4)]).toEqual([255, 255, 255, 255]);
});

test('"Keep my lines" needs neither the AI notice nor a remaining creation', async () => {
  runtime.server.onGet('/usage').reply(200, createUsage({ remainingCount: 0 }));
  await openPadAndDraw();

  await pressControl('Keep my lines');

  expect((await waitForGeneration()).request).toMatchObject({ kind: 'doodle', conversionMode: 'scan' });
});

test('the sketch survives the Paywall', async () => {
  runtime.server.onGet('/usage').reply(200, createUsage({ remainingCount: 0 }));
  const { getCurrentRoute, navigation } = await openPadAndDraw();
  await pressControl('Refine');
  await waitFor(() => expect(getCurrentRoute().name).toBe('Paywall'));

  await act(async () => navigation.goBack());

  await waitFor(() => expect(screen.getByLabelText('Refine')).toBeEnabled());
});

test('the sketch survives a restart', async () => {
  await openPadAndDraw();
  screen.unmount();
  runtime = await createTestRuntime({ files: runtime.services.files });

  await openPad();

  expect(screen.getByLabelText('Refine')).toBeEnabled();
});

test('the pad is blank after the sketch has become a page', async () => {
  await openPadAndDraw();
  await pressControl('Keep my lines');
  const generation = await waitForGeneration();
  screen.unmount();

  runtime.store.dispatch(completeGeneration({ generation, artworkId: 'artwork-1' }));
  await openPad();

  expect(screen.getByLabelText('Refine')).toBeDisabled();
});
