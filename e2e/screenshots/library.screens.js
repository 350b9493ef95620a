import { getControl, getVisibleText, openTab, tapControl } from '../support/app';
import { purchasePro } from '../support/billing';
import { captureScreen } from '../support/captureScreen';
import { waitForVariants } from '../support/generation';
import { createArtwork, createCharacter, createStory, openLibrary } from '../support/library';
import { choosePhoto, createPhotoFile } from '../support/photo';
import { expect, test } from '../support/test';

function createLibrary() {
  const dragon = createArtwork('reading-dragon', { title: 'Pip', status: 'finished', ageInHours: 3 });
  const fox = createArtwork('forest-fox', { title: 'Juniper', status: 'finished', ageInHours: 50 });
  const rocket = createArtwork('moon-rocket', { title: 'Moon rocket', progress: 0.8, ageInHours: 100 });
  const whale = createArtwork('happy-whale', {
    title: 'A whale who wanted to see the whole wide world',
    progress: 0.3,
    ageInHours: 900,
  });
  const drafts = [
    createArtwork('reading-dragon', { title: 'Reading dragon', progress: 0.62 }),
    createArtwork('forest-fox', { title: 'Forest fox', progress: 0.45, ageInHours: 24 }),
    createArtwork('lotus-mandala', { title: 'Lotus', progress: 0.55, ageInHours: 170 }),
  ];
  const characters = [
    createCharacter({
      name: 'Pip',
      traits: ['Curious', 'Kind', 'Bookish'],
      description: 'A little dragon with purple wings who never goes anywhere without a book.',
      sheetArtworkId: dragon.id,
    }),
    createCharacter({ name: 'Juniper', traits: ['Clever', 'Speedy'], sheetArtworkId: fox.id, ageInHours: 1 }),
    createCharacter({ name: 'Captain Giggles the Third', description: 'A robot wearing a pirate hat.', ageInHours: 2 }),
  ];
  const pages = [
    { artworkId: dragon.id, caption: 'Pip read about a moon made of cheese.' },
    {
      artworkId: rocket.id,
      caption:
        'So Pip and Juniper built a rocket out of boxes, packed three sandwiches and a torch, and counted down from ten as loudly as they could.',
    },
    { artworkId: whale.id, caption: '' },
  ];
  const stories = [
    createStory({ title: 'Pip goes to the moon', characterIds: [characters[0].id, characters[1].id], pages }),
    createStory({
      title: 'Our summer at Grandma and Grandpa’s house in the big forest',
      pages: [{ artworkId: fox.id, caption: '' }],
      ageInHours: 1,
    }),
    createStory({ title: 'My story', ageInHours: 2 }),
  ];
  return { artworks: [dragon, fox, rocket, whale, ...drafts], characters, stories };
}

async function captureTabs(page, prefix) {
  for (const tab of ['Finished', 'Characters', 'Stories', 'In progress']) {
    await tapControl(page, tab, 'radio');
    await captureScreen(page, `${prefix}-${tab.toLowerCase().replace(' ', '-')}`);
  }
}

test('empty Library and a new story', async ({ page }) => {
  await openLibrary(page);
  await captureTabs(page, 'library-empty');
  await tapControl(page, 'Stories', 'radio');
  await tapControl(page, 'New story');
  await captureScreen(page, 'story-editor-empty');
  await tapControl(page, 'My pages');
  await captureScreen(page, 'story-picker-empty');
  await tapControl(page, 'Draw a new scene');
  await tapControl(page, 'Draw this scene');
  await captureScreen(page, 'story-scene-invalid');
});

test('full Library', async ({ page }) => {
  await openLibrary(page, createLibrary());
  await captureTabs(page, 'library');
  await tapControl(page, 'Sort');
  await captureScreen(page, 'library-sort');
  await tapControl(page, 'Newest first', 'radio');
  await tapControl(page, 'More for Moon rocket');
  await captureScreen(page, 'library-menu');
  await tapControl(page, 'Rename');
  await captureScreen(page, 'library-rename');
  await tapControl(page, 'Save');
  await tapControl(page, 'Select');
  await tapControl(page, /^Moon rocket/, 'checkbox');
  await tapControl(page, /^Forest fox/, 'checkbox');
  await captureScreen(page, 'library-selection');
  await tapControl(page, 'Delete');
  await captureScreen(page, 'library-delete');
  await tapControl(page, 'Delete');
  await getControl(page, 'Search by title', 'searchbox').fill('juniper');
  await captureScreen(page, 'library-no-match');
});

test('Home with recent artworks', async ({ page }) => {
  await openLibrary(page, createLibrary());
  // Home first rendered before the thumbnails were stored.
  await page.reload();
  await expect(getVisibleText(page, 'Keep coloring')).toBeVisible();
  await captureScreen(page, 'home-recent-artworks');
});

test('character builder', async ({ page }) => {
  await openLibrary(page);
  await openTab(page, 'Home');
  await tapControl(page, 'Character');
  await captureScreen(page, 'builder-species');
  await tapControl(page, 'My own idea', 'radio');
  await tapControl(page, 'Next');
  await tapControl(page, 'Wizard', 'checkbox');
  await tapControl(page, 'Scarf', 'checkbox');
  await tapControl(page, 'Next');
  await captureScreen(page, 'builder-invalid');
  await tapControl(page, 'Back');
  await tapControl(page, 'Cat', 'radio');
  await tapControl(page, 'Next');
  await captureScreen(page, 'builder-appearance');
  await tapControl(page, 'Next');
  for (const trait of ['Brave', 'Silly', 'Magical']) await tapControl(page, trait, 'checkbox');
  await captureScreen(page, 'builder-traits');
  await tapControl(page, 'Next');
  await tapControl(page, 'Ziggy');
  await captureScreen(page, 'builder-name');
  await tapControl(page, 'Save and draw later');
  await captureScreen(page, 'character-without-sheet');
});

test('character profile', async ({ page }) => {
  await openLibrary(page, createLibrary());
  await tapControl(page, 'Characters', 'radio');
  await tapControl(page, 'Pip');
  await captureScreen(page, 'character');
  await tapControl(page, 'Edit');
  await captureScreen(page, 'character-edit');
  await tapControl(page, 'Shy', 'checkbox');
  await tapControl(page, 'Back');
  await captureScreen(page, 'character-discard');
  await tapControl(page, 'Discard changes');
  await tapControl(page, 'Redraw');
  await captureScreen(page, 'character-redraw');
});

test('story editor and reader', async ({ page }) => {
  await openLibrary(page, createLibrary());
  await tapControl(page, 'Stories', 'radio');
  await tapControl(page, 'Pip goes to the moon');
  await captureScreen(page, 'story-editor');
  await tapControl(page, 'Read');
  await captureScreen(page, 'reader-cover');
  await tapControl(page, 'Open the book');
  for (const name of ['reader-page', 'reader-long-caption', 'reader-no-caption']) {
    await captureScreen(page, name);
    await tapControl(page, 'Next page');
  }
  await captureScreen(page, 'reader-end');
  await tapControl(page, 'Close');

  await tapControl(page, 'Choose characters');
  await captureScreen(page, 'story-characters');
  await tapControl(page, 'Done');
  await tapControl(page, 'More for page 2');
  await captureScreen(page, 'story-page-menu');
  await tapControl(page, 'Change the words');
  await captureScreen(page, 'story-caption');
});

test('story pages from the Library and from a scene', async ({ page }) => {
  await openLibrary(page, createLibrary());
  await tapControl(page, 'Stories', 'radio');
  await tapControl(page, 'Pip goes to the moon');
  await tapControl(page, 'My pages');
  await tapControl(page, /^Juniper/, 'checkbox');
  await captureScreen(page, 'story-picker');
  await tapControl(page, 'Add 1 page');
  await tapControl(page, 'New scene');
  await tapControl(page, 'Sea');
  await captureScreen(page, 'story-scene');
  await tapControl(page, 'Draw this scene');
  await waitForVariants(page);
  await tapControl(page, 'Close');
  await captureScreen(page, 'story-pending-scene');
  await tapControl(page, 'Back');
  await captureScreen(page, 'library-pending-generation');
});

test('a character and a memory from photos', async ({ page }) => {
  async function convertPhoto() {
    await tapControl(page, 'Use this photo');
    await tapControl(page, 'Generate');
    await waitForVariants(page);
    await tapControl(page, 'Add to the story');
  }
  await openLibrary(page);
  await tapControl(page, 'Stories', 'radio');
  for (const name of ['New story', 'Add characters', 'New character']) await tapControl(page, name);
  await tapControl(page, 'From a photo, Pro', 'radio');
  await purchasePro(page);
  for (const name of ['Next', 'Next', 'Next', 'Mochi', 'Add their photo']) await tapControl(page, name);
  await choosePhoto(page, await createPhotoFile());
  await convertPhoto();

  await tapControl(page, 'Photo memory');
  const fileChooser = page.waitForEvent('filechooser');
  await tapControl(page, 'Choose a photo');
  await (await fileChooser).setFiles(await createPhotoFile());
  await convertPhoto();
  await expect(page.getByText('Starring Mochi')).toBeVisible();
  await captureScreen(page, 'story-photo-memory');
  await tapControl(page, 'Add a page');
  await captureScreen(page, 'story-add-page');
});
