import foxPage from '../assets/templates/forest-fox.page.json';
import { createEmail, signIn, syncLibrary } from './support/account';
import { getControl, getVisibleText, openApp, openTab, passParentalGate, setOffline, tapControl } from './support/app';
import { createArtwork, createCharacter, createStory, openLibrary } from './support/library';
import { expectPageColor, pickSwatch, tapPage } from './support/studio';
import { expect, test as baseTest } from './support/test';

const CORAL = '#FF7A66';
const YELLOW = '#FFD35C';
const WHITE = '#FFFFFF';
const INITIAL_SKY_COLOR = foxPage.regions[0].suggestedColor;
const SKY_POSITION = [0.5, 0.04];

const getCard = (page, title) => getControl(page, new RegExp(`^${title.replace(/[()]/g, '\\$&')}(,|$)`));

/** `page` is a phone with a small synced library, and `tablet` is a second browser context on the same account. */
const test = baseTest.extend({
  async tablet({ page, browser }, runTest) {
    const email = createEmail();
    const artwork = createArtwork('forest-fox', { title: 'Fox' });
    const character = createCharacter({ name: 'Pip' });
    const story = createStory({ title: 'At sea', pages: [{ artworkId: artwork.id, caption: 'Ahoy 🦊' }] });
    const context = await browser.newContext();
    const tablet = await context.newPage();
    await Promise.all([
      openLibrary(page, { artworks: [artwork], characters: [character], stories: [story] }),
      openApp(tablet),
    ]);
    await signIn(page, email);
    await signIn(tablet, email);
    await runTest(tablet);
    await context.close();
  },
});

async function openArtwork(page, title) {
  await openTab(page, 'Library');
  await getCard(page, title).last().click();
}

async function fillSky(page, color) {
  await openArtwork(page, 'Fox');
  await pickSwatch(page, color);
  await tapPage(page, SKY_POSITION);
  await expectPageColor(page, SKY_POSITION, color);
  await tapControl(page, 'Back');
}

async function expectSkyColor(page, title, color) {
  await openArtwork(page, title);
  await expectPageColor(page, SKY_POSITION, color);
  await tapControl(page, 'Back');
}

test('a new device gets the library back, still editable', async ({ tablet }) => {
  await openArtwork(tablet, 'Fox');
  await expectPageColor(tablet, SKY_POSITION, INITIAL_SKY_COLOR);
  await tapControl(tablet, 'Undo');
  await expectPageColor(tablet, SKY_POSITION, WHITE);
  await tapControl(tablet, 'Back');
  await tapControl(tablet, 'Characters', 'radio');
  await expect(getCard(tablet, 'Pip')).toBeVisible();
  await tapControl(tablet, 'Stories', 'radio');
  await expect(getCard(tablet, 'At sea')).toBeVisible();
});

test('conflicting edits keep both versions', async ({ page, tablet }) => {
  await setOffline(tablet, true);
  await Promise.all([fillSky(page, CORAL), fillSky(tablet, YELLOW)]);
  await syncLibrary(page);

  await setOffline(tablet, false);
  await syncLibrary(tablet);
  await syncLibrary(page);

  await expectSkyColor(page, 'Fox', CORAL);
  await expectSkyColor(page, 'Fox (copy)', YELLOW);
});

test('an offline deletion survives a restart and reaches the other device', async ({ page, tablet }) => {
  await setOffline(page, true);
  await openTab(page, 'Library');
  await tapControl(page, 'More for Fox');
  await tapControl(page, 'Delete');
  await expect(getControl(page, 'Cancel')).toBeVisible();
  await tapControl(page, 'Delete');
  await expect(getControl(page, 'Cancel')).toBeHidden();
  await page.reload();

  await setOffline(page, false);

  for (const device of [page, tablet]) {
    await syncLibrary(device);
    await openTab(device, 'Library');
    await expect(getControl(device, 'In progress', 'radio')).toBeVisible();
    await expect(getCard(device, 'Fox')).toHaveCount(0);
  }
});

test('deleting the account signs out both devices and leaves their artworks', async ({ page, tablet }) => {
  await tapControl(page, 'Delete account');
  await passParentalGate(page);
  await tapControl(page, 'Delete my account');
  await expect(getControl(page, 'Sign in')).toBeVisible();
  await tapControl(tablet, /^Sync now/);

  await expect(getVisibleText(tablet, 'You were signed out')).toBeVisible();
  for (const device of [page, tablet]) {
    await openTab(device, 'Library');
    await expect(getControl(device, 'More for Fox')).toBeVisible();
  }
});
