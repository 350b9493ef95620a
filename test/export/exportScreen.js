import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ExportScreen } from '../../src/screens/ExportScreen';
import { addArtwork } from '../../src/store/artworksSlice';
import { createArtworkRecord } from '../../src/store/artworkThunks';
import { getArtworkDirectory } from '../../src/engine/storage/artworkFiles';
import { writePageFile } from '../../src/engine/storage/pageFile';
import { createTestRuntime } from '../createTestRuntime';
import { twoRegionPage } from '../engine/fixtures';
import { grantPro } from '../grantPro';
import { renderScreens, waitForPendingWork } from '../renderScreens';
import { createTestFonts } from './fixtures';

const fonts = createTestFonts();

function addBlankArtwork({ store, services }, title) {
  const record = createArtworkRecord(store.getState(), { title, operationCount: 0, thumbnailUri: 'thumbnail.png' });
  writePageFile(services.files, getArtworkDirectory(record.id), twoRegionPage);
  store.dispatch(addArtwork(record));
  return record.id;
}

/** Creates a test runtime with one blank artwork for each of `titles`, and adds their `artworkIds` to it. */
export async function createExportRuntime({ titles = ['Dragon'], isPro = false } = {}) {
  const runtime = await createTestRuntime({ fonts });
  if (isPro) grantPro(runtime);
  return { ...runtime, artworkIds: titles.map((title) => addBlankArtwork(runtime, title)) };
}

/** Opens the Export screen, by default for all of the runtime's artworks. */
export const openExportScreen = (runtime, params) =>
  renderScreens(runtime, { Export: ExportScreen }, { artworkIds: runtime.artworkIds, ...params });

/** Presses a control and waits for the work that it starts. */
export async function pressControl(name, role = 'button') {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await waitForPendingWork();
}

/** Presses a share button and resolves with the shared file and its `bytes`. */
export async function shareExport({ services: { files, sharing } }, buttonName) {
  await pressControl(buttonName);
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  const [file] = sharing.sharedFiles;
  return { ...file, bytes: await files.readBytes(`exports/${file.name}`) };
}

/** Presses a print button and resolves with the printed file, its paper size and the `texts` on its pages. */
export async function printExport({ services: { printer } }, buttonName) {
  await pressControl(buttonName);
  await waitFor(() => expect(printer.printedFiles).toHaveLength(1));
  const { html, width, height } = printer.documents.at(-1);
  const texts = [...html.matchAll(/<text [^>]*>(.*?)<\/text>/g)].map((match) => match[1]);
  return { ...printer.printedFiles[0], width, height, texts };
}
