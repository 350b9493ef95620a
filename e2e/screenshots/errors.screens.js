import { getVisibleText, openApp, tapControl } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { createStory } from '../support/library';
import { expect, test } from '../support/test';

const MISSING_RECORD_STATES = [
  { name: 'studio-missing', route: { name: 'Studio', params: { artworkId: 'deleted' } }, title: 'This page is gone' },
  {
    name: 'character-missing',
    route: { name: 'Character', params: { characterId: 'deleted' } },
    title: 'This character has left',
  },
  {
    name: 'story-missing',
    route: { name: 'StoryEditor', params: { storyId: 'deleted' } },
    title: 'This story is gone',
  },
];

/** Makes the next launch open `route` from a navigation snapshot. Users reach these states only after a sync or a bug. */
function setLaunchRoute(page, route) {
  const snapshot = JSON.stringify({ routes: [{ name: 'Tabs' }, route], savedAt: new Date().toISOString() });
  return page.addInitScript((snapshotText) => {
    // The preview assigns `window.tintling` before it renders the app.
    Object.defineProperty(window, 'tintling', {
      configurable: true,
      set: ({ services }) => services.files.writeFile('navigation-snapshot.json', snapshotText),
    });
  }, snapshot);
}

for (const { name, route, title } of MISSING_RECORD_STATES) {
  test(`${route.name} with a deleted record`, async ({ page }) => {
    await setLaunchRoute(page, route);
    await openApp(page);
    await expect(getVisibleText(page, title)).toBeVisible();
    await captureScreen(page, name);
  });
}

test('a story without pages', async ({ page }) => {
  const story = createStory({ title: 'My story' });
  await setLaunchRoute(page, { name: 'StoryReader', params: { storyId: story.id } });
  const stories = { ids: [story.id], entities: { [story.id]: story } };
  await openApp(page, { state: { account: { localUserId: story.userId }, stories } });
  await expect(getVisibleText(page, 'Nothing to read yet')).toBeVisible();
  await captureScreen(page, 'reader-empty');

  await setLaunchRoute(page, { name: 'Export', params: { storyId: story.id } });
  await page.reload();
  await expect(getVisibleText(page, 'No pages yet')).toBeVisible();
  await captureScreen(page, 'export-empty');
});

test('a render error', async ({ page }) => {
  // The Studio throws without route parameters.
  await setLaunchRoute(page, { name: 'Studio' });
  await openApp(page);
  await expect(getVisibleText(page, 'Oops, we spilled the paint')).toBeVisible();
  await captureScreen(page, 'crash');

  await tapControl(page, 'Start again');
  await expect(getVisibleText(page, 'What shall we color today?')).toBeVisible();
});
