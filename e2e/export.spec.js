import sharp from 'sharp';

import { setOffline, tapControl } from './support/app';
import { purchasePro } from './support/billing';
import { openBook, openExport, printPdf, shareFile, waitForPreview } from './support/export';
import { createArtwork, createStory, openLibrary } from './support/library';
import { expect, test } from './support/test';

const LETTER_SIZE = [612, 792];
const A4_SIZE = [595, 842];

const createArtworks = () => [
  createArtwork('happy-whale', { title: 'Happy whale', status: 'finished' }),
  createArtwork('forest-fox', { title: 'Forest fox', status: 'finished' }),
  createArtwork('moon-rocket', { title: 'Moon rocket', status: 'finished' }),
];

async function openFinishedArtworks(page) {
  await openLibrary(page, { artworks: createArtworks() });
  await tapControl(page, 'Finished', 'radio');
}

async function describePng({ name, bytes }) {
  const { format, width, height } = await sharp(bytes).metadata();
  const { isOpaque } = await sharp(bytes).stats();
  return { name, format, longEdge: Math.max(width, height), isOpaque };
}

test('acceptance 6: a PNG has a long edge of 1024 px for a free user and 2048 px with Pro', async ({ page }) => {
  await openFinishedArtworks(page);
  await openExport(page, 'Happy whale');

  const freeFile = await shareFile(page, 'Share picture');
  await tapControl(page, '2K', 'radio');
  await purchasePro(page);
  const proFile = await shareFile(page, 'Share picture');

  const expectedFields = { name: 'Happy whale.png', format: 'png', isOpaque: true };
  expect(await describePng(freeFile)).toEqual({ ...expectedFields, longEdge: 1024 });
  expect(await describePng(proFile)).toEqual({ ...expectedFields, longEdge: 2048 });
});

test('acceptance 7: a book of three artworks opens the print dialog with a 3-page PDF', async ({ page }) => {
  const titles = ['Moon rocket', 'Happy whale', 'Forest fox'];
  await openFinishedArtworks(page);
  await openBook(page, titles);
  await tapControl(page, 'Unlock with Pro');
  await purchasePro(page);

  const { name, pages } = await printPdf(page, 'Print book');

  expect(name).toBe('My coloring book.pdf');
  expect(pages).toEqual(
    titles.map((title) => ({ text: expect.stringContaining(title), size: LETTER_SIZE, imageCount: 1 })),
  );
});

test('a blank story prints offline on A4 as vectors, with its cover and captions as typed', async ({ page }) => {
  const [whale] = createArtworks();
  const caption = `Zoë's <b>whale</b> & "friends" 1/2`;
  const story = createStory({ title: 'Sea </title> & sky', pages: [{ artworkId: whale.id, caption }] });
  await openLibrary(page, { artworks: [whale], stories: [story] });
  await tapControl(page, 'Stories', 'radio');
  await tapControl(page, `More for ${story.title}`);
  await tapControl(page, 'Make a book');
  await tapControl(page, 'Unlock with Pro');
  await purchasePro(page);
  await setOffline(page, true);
  await tapControl(page, 'Blank', 'radio');
  await tapControl(page, 'A4', 'radio');
  await tapControl(page, 'Cover', 'switch');

  const { name, pages } = await printPdf(page, 'Print book');

  expect(name).toBe('Sea title & sky.pdf');
  expect(pages).toEqual([
    { text: `${story.title}\nThis book belongs to`, size: A4_SIZE, imageCount: 0 },
    { text: `${caption}\n1`, size: A4_SIZE, imageCount: 0 },
  ]);
});

test('a shared sticker is transparent at its corner and opaque at its center', async ({ page }) => {
  await openFinishedArtworks(page);
  await openExport(page, 'Moon rocket');
  await tapControl(page, 'Sticker, Pro', 'radio');
  await purchasePro(page);
  await waitForPreview(page, 'sticker');

  const { name, bytes } = await shareFile(page, 'Share sticker');

  const { data: alphas, info } = await sharp(bytes).extractChannel('alpha').raw().toBuffer({ resolveWithObject: true });
  const centerIndex = Math.floor(info.height / 2) * info.width + Math.floor(info.width / 2);
  expect(name).toBe('Moon rocket sticker.png');
  expect([alphas[0], alphas[centerIndex]]).toEqual([0, 255]);
});
