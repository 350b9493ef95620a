import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { grantPro } from '../../../test/grantPro';
import { enterText, pressControls } from '../../../test/library/controls';
import { seedArtwork, seedCharacter, seedStory } from '../../../test/library/records';
import { pressControl } from '../../../test/pressControl';
import { renderScreens } from '../../../test/renderScreens';
import { MAX_BOOK_PAGE_COUNT } from '../../constants/limits';
import { selectArtworks } from '../../store/artworksSlice';
import { selectGenerations } from '../../store/generationsSlice';
import { setAiConsent } from '../../store/preferencesSlice';
import { removeStories, selectStories } from '../../store/storiesSlice';
import { ArtworkPickerScreen } from '../ArtworkPickerScreen';
import { SceneScreen } from '../SceneScreen';
import { StoryReaderScreen } from '../StoryReaderScreen';
import { StoryEditorScreen } from '.';

const SCREENS = {
  StoryEditor: StoryEditorScreen,
  ArtworkPicker: ArtworkPickerScreen,
  Scene: SceneScreen,
  StoryReader: StoryReaderScreen,
};

let runtime;
const select = (selector) => selector(runtime.store.getState());
const getStory = () => select(selectStories)[0];
const getCaptions = () => getStory().pages.map((page) => page.caption);
const seedArtworks = (...titles) => titles.map((title) => seedArtwork(runtime, { title }));
const renderEditor = (fields) => renderScreens(runtime, SCREENS, { storyId: seedStory(runtime, fields).id });

beforeEach(async () => {
  runtime = await createTestRuntime();
  runtime.store.dispatch(setAiConsent(true));
});

describe('the editor', () => {
  async function saveCaption(caption) {
    await renderEditor({ artworks: seedArtworks('Fox') });
    await pressControl('Words for page 1');
    await enterText('What happens?', caption);
    await pressControl('Save');
  }

  test('adds artworks in the order chosen', async () => {
    const [fox, owl] = seedArtworks('Fox', 'Owl');
    await renderEditor();

    await pressControls('My pages', /^Owl,/, /^Fox,/, 'Add 2 pages');

    expect(getStory().pages.map((page) => page.artworkId)).toEqual([owl.id, fox.id]);
  });

  test('refuses a 101st page', async () => {
    seedArtworks('Fox', 'Owl');
    await renderEditor({ artworks: Array.from({ length: MAX_BOOK_PAGE_COUNT - 1 }, (_, id) => ({ id })) });

    await pressControls('My pages', /^Owl,/, /^Fox,/);

    expect(screen.getByText('A story holds up to 100 pages.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add 1 page')).toBeOnTheScreen();
  });

  test.each([
    ['of 140 emoji', '🦊'.repeat(140)],
    ['that is empty', ''],
  ])('saves a caption %s', async (_, caption) => {
    await saveCaption(caption);

    expect(getCaptions()).toEqual([caption]);
  });

  test('refuses a caption of 141 characters', async () => {
    await saveCaption('x'.repeat(141));

    expect(screen.getByText(/Keep it to 140 characters/)).toBeOnTheScreen();
    expect(getCaptions()).toEqual(['About Fox']);
  });

  test('keeps a typed caption when its sheet is dismissed', async () => {
    await renderEditor({ artworks: seedArtworks('Fox') });
    await pressControl('Words for page 1');
    const input = screen.getByLabelText('What happens?');

    fireEvent(input, 'change', { nativeEvent: { text: 'The fox ran.' } });
    await act(async () => fireEvent(input, 'dismiss'));

    expect(getCaptions()).toEqual(['The fox ran.']);
  });

  test.each([
    [1, 'Move later', ['About B', 'About A', 'About C']],
    [3, 'Make it the first page', ['About C', 'About A', 'About B']],
  ])('reorders page %i with "%s"', async (pageNumber, action, expectedCaptions) => {
    await renderEditor({ artworks: seedArtworks('A', 'B', 'C') });

    await pressControls(`More for page ${pageNumber}`, action);

    expect(getCaptions()).toEqual(expectedCaptions);
  });

  test('removes a page and keeps its artwork', async () => {
    await renderEditor({ artworks: seedArtworks('Fox', 'Owl') });

    await pressControls('More for page 1', 'Remove from story', 'Remove');

    expect(getCaptions()).toEqual(['About Owl']);
    expect(select(selectArtworks)).toHaveLength(2);
  });

  test('adds a character', async () => {
    const character = seedCharacter(runtime);
    await renderEditor();

    await pressControls('Add characters', 'Pip', 'Done');

    expect(getStory().characterIds).toEqual([character.id]);
  });

  test('opens the Paywall when a free user adds a photo memory', async () => {
    const { getCurrentRoute } = await renderEditor({ artworks: seedArtworks('Fox') });

    await pressControls('Add a page', 'Photo memory');

    expect(getCurrentRoute().name).toBe('Paywall');
  });

  test("sends a Pro user's photo memory to this story", async () => {
    grantPro(runtime);
    const { getCurrentRoute } = await renderEditor();

    await pressControl('Photo memory');

    const generation = { destination: { storyId: getStory().id } };
    expect(getCurrentRoute()).toMatchObject({ name: 'PhotoSource', params: { generation } });
  });

  test('makes a book with one tap', async () => {
    const { getCurrentRoute } = await renderEditor({ artworks: seedArtworks('Fox') });

    await pressControl('Make a book');

    expect(getCurrentRoute()).toMatchObject({ name: 'Export', params: { storyId: getStory().id } });
  });

  test('says so when its story is deleted elsewhere', async () => {
    await renderEditor();

    await act(async () => runtime.store.dispatch(removeStories([getStory().id])));

    expect(screen.getByText('This story is gone')).toBeOnTheScreen();
  });
});

describe('a scene', () => {
  const seedDrawnCharacter = (name) => seedCharacter(runtime, { name, sheetArtworkId: seedArtwork(runtime).id }).id;

  async function drawScene(characterIds) {
    await renderEditor({ characterIds });
    await pressControls('New scene', 'Snow', 'Draw this scene');
    await waitFor(() => expect(select(selectGenerations)).toHaveLength(1));
    return select(selectGenerations)[0];
  }

  test("sends one PNG of its characters' sheets and names them in order", async () => {
    const { request, inputImagePath } = await drawScene(['Pip', 'Luna'].map(seedDrawnCharacter));

    const pngBytes = Buffer.from(await runtime.services.files.readBytes(inputImagePath));
    expect([pngBytes.readUInt32BE(16), pngBytes.readUInt32BE(20)]).toEqual([1536, 768]);
    expect(request.prompt).toBe('Pip and Luna built a very tall snowman. (Characters, in order: Pip and Luna)');
  });

  test('has no input image when no character has a sheet', async () => {
    const generation = await drawScene([seedCharacter(runtime).id]);

    expect(generation).toMatchObject({ request: { kind: 'scene' }, inputImagePath: null });
  });

  test('waits for the AI notice', async () => {
    runtime.store.dispatch(setAiConsent(false));
    await renderEditor();

    await pressControls('New scene', 'Snow', 'Draw this scene');

    expect(screen.getByLabelText('I agree')).toBeOnTheScreen();
    expect(select(selectGenerations)).toEqual([]);
  });

  test('refuses a fifth character', async () => {
    await renderEditor({ characterIds: ['A', 'B', 'C', 'D', 'E'].map(seedDrawnCharacter) });

    await pressControls('New scene', 'E');

    expect(screen.getByLabelText('E')).not.toBeChecked();
    expect(screen.getByText('Up to 4 characters fit in one scene.')).toBeOnTheScreen();
  });

  test('keeps typed words when a suggestion replaces another', async () => {
    await renderEditor();
    await pressControl('New scene');

    await enterText('What happens?', 'It was late.');
    await pressControls('Snow', 'Bedtime');

    expect(screen.getByDisplayValue('It was late. A little bear fell asleep under the stars.')).toBeOnTheScreen();
  });

  test('keeps its text after leaving the screen', async () => {
    await renderEditor();

    await pressControls('New scene', 'Snow', 'Back', 'New scene');

    expect(screen.getByDisplayValue(/snowman/)).toBeOnTheScreen();
  });
});

describe('the reader', () => {
  test('turns pages forward and back', async () => {
    await renderEditor({ artworks: seedArtworks('Fox', 'Owl') });

    await pressControls('Read', 'Open the book', 'Next page', 'Next page');
    expect(screen.getByText('The End')).toBeOnTheScreen();
    await pressControl('Previous page');

    expect(screen.getByText('About Owl')).toBeOnTheScreen();
    expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
  });

  test('opens the current page in the Studio', async () => {
    const artworks = seedArtworks('Fox', 'Owl');
    const { getCurrentRoute } = await renderEditor({ artworks });

    await pressControls('Read', 'Open the book', 'Color this page');

    expect(getCurrentRoute()).toMatchObject({ name: 'Studio', params: { artworkId: artworks[0].id } });
  });
});
