import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { drawOnCanvas, layOutCanvas } from '../../../test/drawOnCanvas';
import { twoRegionPage } from '../../../test/engine/fixtures';
import { passParentalGate } from '../../../test/passParentalGate';
import { renderScreens, waitForPendingWork } from '../../../test/renderScreens';
import { PALETTES } from '../../constants/palettes';
import { readOperationLog } from '../../engine/storage/artworkFiles';
import { selectArtwork } from '../../store/artworksSlice';
import { createArtwork } from '../../store/artworkThunks';
import { selectPalette, selectTool } from '../../store/studioSlice';
import { StudioScreen } from '.';

/** View points inside the two regions of the fitted page. */
const LEFT_POINT = [260, 470];
const RIGHT_POINT = [760, 470];

const findControl = (name) => screen.getAllByLabelText(name).at(-1);

async function pressControls(...names) {
  for (const name of names) await act(async () => fireEvent.press(findControl(name)));
}

async function layOutStudio() {
  fireEvent(screen.getByTestId('studio-dock'), 'layout', { nativeEvent: { layout: { height: 140 } } });
  await layOutCanvas();
}

async function openStudio({ prepareFiles, ...artworkFields } = {}) {
  const runtime = await createTestRuntime();
  const { store, services } = runtime;
  const { id } = await store.dispatch(
    createArtwork({ page: twoRegionPage, title: 'Flag', source: 'text', ...artworkFields }),
  );
  prepareFiles?.(services.files);
  const navigator = await renderScreens(runtime, { Studio: StudioScreen }, { artworkId: id });
  if (!prepareFiles) await layOutStudio();
  return {
    ...navigator,
    services,
    select: (selector) => selector(store.getState()),
    getArtwork: (artworkId = id) => selectArtwork(store.getState(), artworkId),
    readLog: async () =>
      (await readOperationLog(services, id))
        .split('\n')
        .filter(Boolean)
        .map((line) => JSON.parse(line)),
  };
}

test('a tap logs a fill in the selected color', async () => {
  const { readLog } = await openStudio();
  await pressControls('Soft teal');

  await drawOnCanvas([RIGHT_POINT]);

  expect(await readLog()).toMatchObject([{ type: 'fill', color: '#3FB8AF', regionIndexes: [1] }]);
});

test('a stroke has the chosen brush, size and opacity, and stays in the lines by default', async () => {
  const { readLog } = await openStudio();
  await pressControls('Brush', 'Marker', 'More tools');
  fireEvent(findControl('Size'), 'slidingComplete', 50);
  fireEvent(findControl('Opacity'), 'slidingComplete', 40);

  await drawOnCanvas([LEFT_POINT, RIGHT_POINT]);

  expect(await readLog()).toMatchObject([{ brushType: 'marker', size: 50, opacity: 0.4, regionIndex: 0 }]);
});

test('the eyedropper selects the color under the finger without painting', async () => {
  const { select, readLog } = await openStudio();
  await drawOnCanvas([LEFT_POINT]);
  await pressControls('Soft teal', 'Brush', 'Eyedropper');

  await drawOnCanvas([LEFT_POINT]);

  expect(select(selectTool).color).toBe('#FF7A66');
  expect(await readLog()).toHaveLength(1);
});

test('a hex code with spaces and small letters starts a palette that can be saved', async () => {
  const { select } = await openStudio();
  await pressControls('Color wheel', 'Opposites');

  await act(async () => fireEvent.changeText(findControl('Hex code'), ' ff0000 '));
  await pressControls('Save palette', 'Save');

  expect(select(selectPalette)).toMatchObject({
    name: 'My palette 1',
    colors: expect.arrayContaining(['#FF0000', '#00FFFF']),
  });
});

test('choosing another color of a typed harmony keeps the harmony', async () => {
  const { select } = await openStudio();
  await pressControls('Color wheel');
  await act(async () => fireEvent.changeText(findControl('Hex code'), '#FF0000'));

  await pressControls('Deep blue', 'Use these colors');

  expect([select(selectPalette).colors[0], select(selectTool).color]).toEqual(['#FF0000', '#0000B3']);
});

test('the count of uncolored regions follows the coloring', async () => {
  await openStudio();
  await pressControls('More tools', "Show what's left");
  expect(screen.getByText('2 spots left to color')).toBeTruthy();

  await drawOnCanvas([LEFT_POINT]);

  expect(await screen.findByText('1 spot left to color')).toBeTruthy();
});

test('Done marks the artwork finished, and Keep coloring takes that back', async () => {
  const { getArtwork } = await openStudio();

  await pressControls('Done');
  expect(getArtwork().status).toBe('finished');

  await pressControls('Keep coloring');
  expect(getArtwork().status).toBe('draft');
});

test('going back updates the record of a changed template', async () => {
  const { navigation, getArtwork } = await openStudio({ isProvisional: true });
  await drawOnCanvas([LEFT_POINT]);

  await act(async () => navigation.goBack());

  await waitFor(() => expect(getArtwork()).toMatchObject({ progress: 0.5, operationCount: 1 }));
});

test('an untouched template leaves no draft', async () => {
  const { getArtwork } = await openStudio({ isProvisional: true });

  await pressControls('Back');

  expect(getArtwork()).toBeUndefined();
});

test('going back in child mode takes the parental gate', async () => {
  const { navigation, getCurrentRoute } = await openStudio();
  await pressControls('More tools', 'Kid mode');

  await act(async () => navigation.goBack());
  expect(getCurrentRoute().name).toBe('Studio');
  expect(screen.queryByLabelText('More tools')).toBeNull();

  await passParentalGate();
  expect(findControl('More tools')).toBeTruthy();
});

test('the picture picker replaces the page in child mode', async () => {
  const { getCurrentRoute, getArtwork } = await openStudio();

  await pressControls('More tools', 'Kid mode', 'Pick a new picture', 'Reading dragon');
  await waitForPendingWork();

  expect(getArtwork(getCurrentRoute().params.artworkId).templateId).toBe('reading-dragon');
});

test('a full disk is explained', async () => {
  const { services } = await openStudio();
  jest.spyOn(services.files, 'appendText').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await drawOnCanvas([LEFT_POINT]);

  expect(screen.getByText(/^Your phone is full/)).toBeTruthy();
});

test('an artwork that failed to open opens on Retry', async () => {
  await openStudio({
    prepareFiles: (files) => jest.spyOn(files, 'readText').mockRejectedValueOnce(new Error('Read failed')),
  });

  await pressControls('Retry');

  expect(await screen.findByLabelText('Magic color')).toBeTruthy();
});

test('the color sheet lists every palette by name', async () => {
  await openStudio();

  await pressControls('Palette: Storybook');

  expect(PALETTES.length).toBeGreaterThanOrEqual(12);
  expect([findControl('Skin tones'), findControl('Color-blind safe')]).not.toContain(undefined);
  expect(screen.queryByText(/^palettes\./)).toBeNull();
});
