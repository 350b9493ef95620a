import sharp from 'sharp';

import { getControl, getVisibleText, openApp, openTab, tapControl } from './support/app';
import { waitForVariants } from './support/generation';
import { createArtwork, createStory, openLibrary } from './support/library';
import { expect, test } from './support/test';
import { API_URL } from './support/urls';

function createLibrary() {
  const dragon = createArtwork('reading-dragon', { title: 'Reading dragon' });
  const fox = createArtwork('forest-fox', { title: 'Forest fox' });
  const pages = [
    { artworkId: dragon.id, caption: 'The dragon read a book.' },
    { artworkId: fox.id, caption: 'The fox listened.' },
  ];
  return { artworks: [dragon, fox], stories: [createStory({ title: 'Bedtime', pages })] };
}

async function openStory(page, title) {
  await tapControl(page, 'Stories', 'radio');
  await tapControl(page, title);
}

async function readUploadedImage(page, uploadResponse) {
  const { inputImageKey } = await uploadResponse.json();
  const { authorization } = await uploadResponse.request().allHeaders();
  const response = await page.request.get(`${API_URL}/media/${inputImageKey}`, { headers: { authorization } });
  return sharp(await response.body());
}

test('acceptance 10: a deleted artwork is gone from the Library and from its story', async ({ page }) => {
  const library = createLibrary();
  await openLibrary(page, library);

  await tapControl(page, 'More for Reading dragon');
  await tapControl(page, 'Delete');
  await expect(page.getByText('It will also be taken out of “Bedtime”.')).toBeVisible();
  await tapControl(page, 'Delete');

  await expect(getControl(page, /^Reading dragon,/)).toBeHidden();
  await expect(getControl(page, /^Forest fox,/)).toBeVisible();
  const storedIds = await page.evaluate(() => window.tintling.services.files.listNames('artworks'));
  expect(storedIds).toEqual([library.artworks[1].id]);
  await openStory(page, 'Bedtime');
  await expect(getControl(page, /^Words for page/)).toHaveText(['The fox listened.']);
});

test('a new character goes into a scene, and the reader shows that scene', async ({ page }) => {
  await openApp(page);
  await tapControl(page, 'Character');
  await tapControl(page, 'Cat', 'radio');
  await tapControl(page, 'Next');
  await tapControl(page, 'Crown', 'checkbox');
  await tapControl(page, 'Next');
  await tapControl(page, 'Brave', 'checkbox');
  await tapControl(page, 'Next');
  await getControl(page, 'Name', 'textbox').fill('Zoë');
  await tapControl(page, 'Draw my character');
  await waitForVariants(page);
  await tapControl(page, "That's my character");
  await expect(getVisibleText(page, 'A cat wearing a crown.')).toBeVisible();

  await tapControl(page, 'Start a story');
  await tapControl(page, 'New scene');
  await expect(getVisibleText(page, '2 of 3 left today')).toBeVisible();
  await tapControl(page, 'Space');
  const uploadResponse = page.waitForResponse(`${API_URL}/uploads`);
  await tapControl(page, 'Draw this scene');
  const sheets = await readUploadedImage(page, await uploadResponse);
  expect(await sheets.metadata()).toMatchObject({ width: 768, height: 768 });
  await waitForVariants(page);
  await tapControl(page, 'Add to the story');

  await tapControl(page, 'Read');
  await tapControl(page, 'Open the book');
  await expect(getVisibleText(page, 'Page 1 of 1')).toBeVisible();
  await expect(getVisibleText(page, 'Zoë flew a rocket to the moon.')).toBeVisible();
  await tapControl(page, 'Next page');
  await expect(getVisibleText(page, 'Starring Zoë')).toBeVisible();
});

test('a dragged story page keeps its new position after a restart', async ({ page }) => {
  await openLibrary(page, createLibrary());
  await openStory(page, 'Bedtime');

  const handles = page.getByTestId('drag-handle');
  await handles.first().hover();
  const target = await handles.last().boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 8 });
  await page.mouse.up();
  await expect(getControl(page, 'Words for page 1')).toHaveText('The fox listened.');

  await page.reload();
  await openTab(page, 'Library');
  await openStory(page, 'Bedtime');
  await expect(getControl(page, /^Words for page/)).toHaveText(['The fox listened.', 'The dragon read a book.']);
});
