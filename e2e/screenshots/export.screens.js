import { getControl, getVisibleText, openApp, openTab, tapControl } from '../support/app';
import { purchasePro } from '../support/billing';
import { captureScreen } from '../support/captureScreen';
import { openBook, openExport, waitForPreview } from '../support/export';
import { createArtwork, createStory, openLibrary } from '../support/library';
import { expect, test } from '../support/test';
import { API_URL } from '../support/urls';

const TEMPLATE_TITLES = {
  'reading-dragon': 'Reading dragon',
  'forest-fox': 'Forest fox',
  'happy-whale': 'Happy whale',
  'moon-rocket': 'Moon rocket',
  'lotus-mandala': 'Lotus',
};

const createArtworks = () => Object.entries(TEMPLATE_TITLES).map(([id, title]) => createArtwork(id, { title }));

async function capturePreview(page, subject, name) {
  await waitForPreview(page, subject);
  await captureScreen(page, name);
}

const scrollToTop = (page) =>
  page.getByRole('img', { name: /^Preview of/ }).evaluate((preview) => preview.scrollIntoView({ block: 'end' }));

async function openStoryBook(page, title) {
  await tapControl(page, 'Stories', 'radio');
  await tapControl(page, `More for ${title}`);
  await tapControl(page, 'Make a book');
}

test('export of a picture and a page', async ({ page }) => {
  await openLibrary(page, { artworks: createArtworks().slice(0, 1) });
  await openExport(page, 'Reading dragon');
  await capturePreview(page, 'picture', 'export-picture');

  await tapControl(page, 'Page', 'radio');
  await tapControl(page, 'Blank', 'radio');
  await tapControl(page, 'Name line', 'switch');
  await scrollToTop(page);
  await capturePreview(page, 'page', 'export-page');

  await page.evaluate(() => {
    window.tintling.services.files.importFile = () => Promise.reject(new Error('No space left on device'));
  });
  await tapControl(page, 'Print page');
  await expect(getVisibleText(page, 'Your phone is full')).toBeVisible();
  await captureScreen(page, 'export-storage-full');
  await tapControl(page, 'OK');

  await page.evaluate(() => {
    window.tintling.services.rasterizer.runTask = () => new Promise(() => {});
  });
  await tapControl(page, 'Picture', 'radio');
  await captureScreen(page, 'export-loading');
});

test('export of stickers and cards', async ({ page }) => {
  await openLibrary(page, { artworks: createArtworks().slice(0, 1) });
  await openExport(page, 'Reading dragon');
  await tapControl(page, 'Sticker, Pro', 'radio');
  await purchasePro(page);
  const cutout = await waitForPreview(page, 'sticker');
  const { width, height } = await cutout.boundingBox();
  await cutout.tap({ position: { x: 0.83 * width, y: 0.28 * height } });
  await expect(getControl(page, 'Undo')).toBeEnabled();
  await expect(page.getByRole('alert')).toBeHidden();
  await capturePreview(page, 'sticker', 'export-sticker');
  await tapControl(page, 'Sheet to print', 'radio');
  await capturePreview(page, 'sticker sheet', 'export-sticker-sheet');

  await tapControl(page, 'Card', 'radio');
  await capturePreview(page, 'card', 'export-card');
  await tapControl(page, 'Hearts', 'radio');
  await getControl(page, 'Message', 'textbox').fill('Joyeux anniversaire, Mamie Zoë! 🎂');
  await tapControl(page, 'Print and fold', 'radio');
  await capturePreview(page, 'card to fold', 'export-card-folded');
});

test('export of a book', async ({ page }) => {
  const artworks = createArtworks();
  const caption = 'Once upon a time, a little dragon found a book that was bigger than his dreams.';
  const pages = artworks.map(({ id }) => ({ artworkId: id, caption }));
  const stories = [
    createStory({ title: 'Pip and the big book', pages }),
    createStory({ title: 'The longest story', pages: Array(101).fill(pages[0]) }),
  ];
  await openLibrary(page, { artworks, stories });
  await openStoryBook(page, 'The longest story');
  await expect(getControl(page, 'Use the first 100')).toBeVisible();
  await captureScreen(page, 'export-too-many-pages');
  await tapControl(page, 'Close');

  await openStoryBook(page, 'Pip and the big book');
  await capturePreview(page, 'book', 'export-story-locked');
  await tapControl(page, 'Unlock with Pro');
  await purchasePro(page);
  await tapControl(page, 'Close');

  await tapControl(page, 'In progress', 'radio');
  await openBook(page, Object.values(TEMPLATE_TITLES));
  await tapControl(page, 'Cover', 'switch');
  await getControl(page, 'Page titles', 'switch').scrollIntoViewIfNeeded();
  await capturePreview(page, 'book', 'export-book-options');

  await scrollToTop(page);
  await page.evaluate(() => {
    window.tintling.services.files.readText = () => new Promise(() => {});
  });
  await tapControl(page, 'Print book');
  await expect(getVisibleText(page, 'Preparing page 3 of 6…')).toBeVisible();
  await captureScreen(page, 'export-book-progress');
});

test('export of a landscape template that needs a download', async ({ page }) => {
  const pageUrl = `${API_URL}/templates/*/page`;
  await openApp(page);
  await openTab(page, 'Templates');
  await getControl(page, 'Search templates', 'searchbox').fill('train');
  await page.route(pageUrl, (route) => route.abort('internetdisconnected'));
  await tapControl(page, /^Print /);
  await purchasePro(page);
  await expect(getVisibleText(page, "You're offline")).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await captureScreen(page, 'export-offline');

  await page.unroute(pageUrl);
  await tapControl(page, 'Retry');
  await capturePreview(page, 'page', 'export-page-landscape');
});
