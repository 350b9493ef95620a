import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { twoRegionPage } from '../../../test/engine/fixtures';
import { decodeImage } from '../../../test/export/decodeImage';
import {
  createExportRuntime,
  openExportScreen,
  pressControl,
  printExport,
  shareExport,
} from '../../../test/export/exportScreen';
import { waitForPendingWork } from '../../../test/renderScreens';
import { createRecordFields } from '../../store/createRecordSlice';
import { MAX_EXPORT_RECORD_COUNT, recordExport, selectExports } from '../../store/exportsSlice';
import { addStory } from '../../store/storiesSlice';

// A low pixel density keeps the previews small.
Dimensions.set({ window: { width: 390, height: 844, scale: 0.25, fontScale: 1 } });

test('a free user shares a 1024 px PNG that is named after the artwork, offline too', async () => {
  const runtime = await createExportRuntime({ titles: ['Cat/dog & "me"'] });
  runtime.services.network.setOnline(false);
  await openExportScreen(runtime);

  const { name, mimeType, bytes } = await shareExport(runtime, 'Share picture');

  expect([name, mimeType, decodeImage(bytes).width]).toEqual(['Cat dog & me.png', 'image/png', 1024]);
});

test('an export is recorded', async () => {
  const runtime = await createExportRuntime();
  await openExportScreen(runtime, { format: 'pdfPage' });

  await printExport(runtime, 'Print page');

  expect(selectExports(runtime.store.getState())).toMatchObject([
    { artworkIds: runtime.artworkIds, format: 'pdfPage', resolution: 2048 },
  ]);
});

test('only the most recent exports stay recorded', async () => {
  const { store } = await createExportRuntime();

  for (let index = 0; index <= MAX_EXPORT_RECORD_COUNT; index += 1)
    store.dispatch(recordExport({ artworkIds: [index] }));

  expect(selectExports(store.getState()).at(-1).artworkIds).toEqual([1]);
});

test.each([
  ['Sticker, Pro', 'radio', 'sticker', ['Dragon']],
  ['Card, Pro', 'radio', 'card', ['Dragon']],
  [/^2K/, 'radio', 'highResolution', ['Dragon']],
  ['Unlock with Pro', 'button', 'book', ['Dragon', 'Fox']],
])('%s opens the Paywall for a free user', async (name, role, feature, titles) => {
  const { getCurrentRoute } = await openExportScreen(await createExportRuntime({ titles }));

  await pressControl(name, role);

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature } });
});

test('a free user prints a bundled template with a name line', async () => {
  const runtime = await createExportRuntime();
  await openExportScreen(runtime, { templateIds: ['happy-whale'] });
  await pressControl('Name line', 'switch');

  const { name, texts } = await printExport(runtime, 'Print page');

  expect([name, texts]).toEqual(['Happy whale.pdf', ['Name:', 'Happy whale']]);
});

test('a variant is shared as a PDF', async () => {
  const runtime = await createExportRuntime();
  runtime.services.files.writeFile('variant.json', JSON.stringify(twoRegionPage));
  await openExportScreen(runtime, { variant: { title: 'A robot', pagePath: 'variant.json' } });

  expect(await shareExport(runtime, 'Share PDF')).toMatchObject({ name: 'A robot.pdf', mimeType: 'application/pdf' });
});

test("the paper is first chosen by the phone's region", async () => {
  const runtime = await createExportRuntime();
  runtime.services.printer.regionCode = 'FR';
  await openExportScreen(runtime, { format: 'pdfPage' });

  expect(await printExport(runtime, 'Print page')).toMatchObject({ width: 595, height: 842 });
});

test('a chosen paper size is used by the next export', async () => {
  const runtime = await createExportRuntime();
  await openExportScreen(runtime, { format: 'pdfPage' });
  await pressControl('A4', 'radio');
  screen.unmount();

  await openExportScreen(runtime, { format: 'pdfPage' });

  expect(screen.getByRole('radio', { name: 'A4' })).toBeChecked();
});

test('a book prints in the order that the user arranged, without a cover', async () => {
  const runtime = await createExportRuntime({ titles: ['Ant', 'Bee', 'Cat'], isPro: true });
  await openExportScreen(runtime);
  await pressControl('Page 3: Cat', 'radio');
  await pressControl('Move this page earlier');

  const { texts } = await printExport(runtime, 'Print book');

  expect(texts).toEqual(['Ant', '1', 'Cat', '2', 'Bee', '3']);
});

test("a story's book has its title and captions", async () => {
  const runtime = await createExportRuntime({ isPro: true });
  const pages = ['Good morning.', 'Good night.'].map((caption) => ({ artworkId: runtime.artworkIds[0], caption }));
  const story = { ...createRecordFields(runtime.store.getState()), title: 'Bedtime', characterIds: [], pages };
  runtime.store.dispatch(addStory(story));
  await openExportScreen(runtime, { storyId: story.id });

  const { name, texts } = await printExport(runtime, 'Print book');

  expect([name, texts]).toEqual(['Bedtime.pdf', ['Good morning.', '1', 'Good night.', '2']]);
});

test('more than 100 pages are refused until the user accepts the first 100', async () => {
  await openExportScreen(await createExportRuntime({ titles: Array(101).fill('Dragon') }));
  expect(screen.getByText('You picked 101 pages, and one book holds up to 100 of them.')).toBeOnTheScreen();

  await pressControl('Use the first 100');

  expect(screen.getByText('Page 1 of 100')).toBeOnTheScreen();
});

test('a deleted artwork shows the empty state', async () => {
  await openExportScreen(await createExportRuntime(), { artworkIds: ['deleted'] });

  expect(screen.getByText('No pages yet')).toBeOnTheScreen();
});

test('a tap removes a region from the sticker', async () => {
  const runtime = await createExportRuntime({ isPro: true });
  await openExportScreen(runtime, { format: 'sticker' });
  await screen.findByRole('img', { name: 'Preview of the sticker' });

  await act(async () => fireGestureHandler(getByGestureTestId('cutout-tap'), [{ state: State.ACTIVE, x: 260, y: 50 }]));
  await waitForPendingWork();
  await pressControl('Sheet to print', 'radio');
  await printExport(runtime, 'Print stickers');

  const [, width, height] = runtime.services.printer.documents[0].html.match(/<image .*? width="(.*?)" height="(.*?)"/);
  expect(Math.round(width / height)).toBe(2);
});

test('a typed message is kept when the card layout changes', async () => {
  await openExportScreen(await createExportRuntime({ isPro: true }), { format: 'card' });
  fireEvent.changeText(screen.getByLabelText('Message'), 'Merci, Zoë!');

  await pressControl('Postcard', 'radio');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Merci, Zoë!');
});

test('a card whose message is too long is not shared', async () => {
  const runtime = await createExportRuntime({ isPro: true });
  await openExportScreen(runtime, { format: 'card' });
  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(141));

  await pressControl('Share card');

  expect(screen.getByText("That's too long. Keep it to 140 characters.")).toBeOnTheScreen();
  expect(runtime.services.sharing.sharedFiles).toEqual([]);
});

test('Cancel during the progress opens no dialog and records nothing', async () => {
  const runtime = await createExportRuntime();
  const { printer } = runtime.services;
  let resolvePdf;
  printer.createPdf = () => new Promise((resolve) => (resolvePdf = resolve));
  await openExportScreen(runtime, { format: 'pdfPage' });
  await pressControl('Print page');

  await pressControl('Cancel');
  await act(async () => resolvePdf('data:;base64,'));

  expect([printer.printedFiles, selectExports(runtime.store.getState())]).toEqual([[], []]);
  expect(screen.getByRole('button', { name: 'Print page' })).toBeOnTheScreen();
});

test('a second tap does not open a second print dialog', async () => {
  const runtime = await createExportRuntime();
  runtime.services.printer.printFile = jest.fn(() => new Promise(() => {}));
  await openExportScreen(runtime, { format: 'pdfPage' });

  await pressControl('Print page');
  await pressControl('Print page');

  expect(runtime.services.printer.printFile).toHaveBeenCalledTimes(1);
});

test('a full disk is named as the cause', async () => {
  const runtime = await createExportRuntime();
  runtime.services.files.importFile = () => Promise.reject(new Error('No space left on device'));
  await openExportScreen(runtime, { format: 'pdfPage' });

  await pressControl('Print page');

  expect(await screen.findByText('Your phone is full')).toBeOnTheScreen();
});

test('Retry shows a preview that failed to load', async () => {
  const runtime = await createExportRuntime();
  jest.spyOn(runtime.services.files, 'readText').mockRejectedValueOnce(new Error('I/O error'));
  await openExportScreen(runtime);
  await screen.findByText("We couldn't make that");

  await pressControl('Retry');

  expect(await screen.findByRole('img', { name: 'Preview of the picture' })).toBeOnTheScreen();
});
