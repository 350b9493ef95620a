import { fireEvent, screen } from '@testing-library/react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { enterText, pressControls } from '../../../test/library/controls';
import { seedArtwork, seedCharacter, seedStory } from '../../../test/library/records';
import { pressControl } from '../../../test/pressControl';
import { renderScreens } from '../../../test/renderScreens';
import { prepareGeneration } from '../../store/generationThunks';
import { LibraryScreen } from '.';

let runtime;
let artworks;

const renderLibrary = (tab) => renderScreens(runtime, { Library: LibraryScreen }, { tab });
const getListedTitles = () =>
  screen.queryAllByLabelText(/^More for /).map(({ props }) => props.accessibilityLabel.replace('More for ', ''));

const chooseMenuAction = (title, action) => pressControls(`More for ${title}`, action);

beforeEach(async () => {
  runtime = await createTestRuntime();
  artworks = {
    zebra: seedArtwork(runtime, { title: 'Zebra', updatedAt: '2026-01-02T12:00:00.000Z', progress: 0.4 }),
    eclair: seedArtwork(runtime, { title: 'Éclair', updatedAt: '2026-01-03T12:00:00.000Z' }),
    apple: seedArtwork(runtime, { title: 'apple', updatedAt: '2026-01-01T12:00:00.000Z' }),
    castle: seedArtwork(runtime, { title: 'Castle', status: 'finished' }),
  };
});

test('In progress lists the drafts, newest first, without untouched templates', async () => {
  seedArtwork(runtime, { title: 'Untouched', isProvisional: true });

  await renderLibrary();

  expect(getListedTitles()).toEqual(['Éclair', 'Zebra', 'apple']);
});

test('a card names its progress and opens the Studio', async () => {
  const { getCurrentRoute } = await renderLibrary();

  await pressControl('Zebra, 40% colored');

  expect(getCurrentRoute()).toMatchObject({ name: 'Studio', params: { artworkId: artworks.zebra.id } });
});

test.each([
  ['Oldest first', ['apple', 'Zebra', 'Éclair']],
  ['A to Z', ['apple', 'Éclair', 'Zebra']],
])('the list sorts by "%s"', async (sortOrder, expectedTitles) => {
  await renderLibrary();

  await pressControl('Sort');
  await pressControl(sortOrder);

  expect(getListedTitles()).toEqual(expectedTitles);
});

test('search ignores case and accents', async () => {
  await renderLibrary();

  await enterText('Search by title', ' ECLA');

  expect(getListedTitles()).toEqual(['Éclair']);
});

test('a search without a match leads to the tab that has one', async () => {
  await renderLibrary();

  await enterText('Search by title', 'castle');
  await pressControl('See 1 in Finished');

  expect(getListedTitles()).toEqual(['Castle']);
});

test.each([
  ['characters', 'New character', 'CharacterBuilder'],
  ['stories', 'New story', 'StoryEditor'],
])('the empty %s tab offers "%s"', async (tab, action, expectedRouteName) => {
  const { getCurrentRoute } = await renderLibrary(tab);

  await pressControl(action);

  expect(getCurrentRoute().name).toBe(expectedRouteName);
});

test('a pending generation can be picked up', async () => {
  const generationId = await runtime.store.dispatch(prepareGeneration({ request: {}, title: 'A dragon' }));
  const { getCurrentRoute } = await renderLibrary();

  await pressControl('A dragon');

  expect(getCurrentRoute()).toMatchObject({ name: 'Generation', params: { generationId } });
});

describe('Rename', () => {
  async function renameCastle(title) {
    await renderLibrary('finished');
    await chooseMenuAction('Castle', 'Rename');
    fireEvent.changeText(screen.getByLabelText('Title'), title);
    await pressControl('Save');
  }

  test('trims the title and keeps its emoji and symbols', async () => {
    await renameCastle('  Mia & <Leo> 🏰 ');

    expect(getListedTitles()).toEqual(['Mia & <Leo> 🏰']);
  });

  test('refuses a title of 61 characters', async () => {
    await renameCastle('x'.repeat(61));

    expect(screen.getByText(/Keep it to 60 characters/)).toBeOnTheScreen();
  });
});

test.each([
  ['finished', 'Castle'],
  ['characters', 'Pip'],
  ['stories', 'Bedtime'],
])('Duplicate adds a numbered copy to the %s tab', async (tab, title) => {
  seedCharacter(runtime);
  seedStory(runtime);
  await renderLibrary(tab);

  await chooseMenuAction(title, 'Duplicate');
  await screen.findByText(`Made a copy: ${title} (2)`);

  expect(getListedTitles().sort()).toEqual([title, `${title} (2)`]);
});

test('the deletion of an artwork names the stories and characters that use it', async () => {
  seedStory(runtime, { title: 'Knights', artworks: [artworks.castle] });
  seedStory(runtime, { title: 'Safari', artworks: [artworks.zebra] });
  seedCharacter(runtime, { sheetArtworkId: artworks.castle.id });
  await renderLibrary('finished');

  await chooseMenuAction('Castle', 'Delete');

  expect(screen.getByText(/taken out of “Knights”\. Pip will need a new picture\./)).toBeOnTheScreen();
});

test('a cancelled deletion keeps the artwork', async () => {
  await renderLibrary('finished');

  await chooseMenuAction('Castle', 'Delete');
  await pressControl('Cancel');

  expect(getListedTitles()).toEqual(['Castle']);
});

test('a selection is deleted after one confirmation', async () => {
  await renderLibrary();

  await pressControls('Select', /^Zebra,/, /^apple,/, 'Delete');
  expect(screen.getByText('Delete 2 pages?')).toBeOnTheScreen();
  fireEvent.press(screen.getAllByLabelText('Delete').at(-1));
  await screen.findByLabelText('Select');

  expect(getListedTitles()).toEqual(['Éclair']);
});

test('a book takes pages from both artwork tabs in the order chosen', async () => {
  const { getCurrentRoute } = await renderLibrary();

  await pressControls('Select', /^apple,/, /^Éclair,/, 'Finished', /^Castle,/, 'Make a book');

  const artworkIds = [artworks.apple.id, artworks.eclair.id, artworks.castle.id];
  expect(getCurrentRoute()).toMatchObject({ name: 'Export', params: { artworkIds } });
});

test('an artwork that is added to a story twice is on one page', async () => {
  seedStory(runtime);
  await renderLibrary();

  for (let attempt = 0; attempt < 2; attempt += 1) {
    await chooseMenuAction('Zebra', 'Add to a story');
    await pressControl('Bedtime');
  }
  await pressControl('Stories');

  expect(screen.getByText('1 page')).toBeOnTheScreen();
});
