import { createTestRuntime } from '../../test/createTestRuntime';
import { createColumnPage, RED } from '../../test/engine/fixtures';
import { PAST_TIME, seedArtwork, seedCharacter, seedStory } from '../../test/library/records';
import { MAX_BOOK_PAGE_COUNT } from '../constants/limits';
import { readOperationLog } from '../engine/storage/artworkFiles';
import { selectArtwork, selectArtworks } from './artworksSlice';
import { createArtwork, deleteArtworks } from './artworkThunks';
import { selectCharacter, selectCharacterDraft, selectCharacters, updateCharacterDraft } from './charactersSlice';
import { createCharacterRecord, deleteCharacters } from './characterThunks';
import { duplicateArtwork } from './duplicateArtwork';
import { completeGeneration, selectGeneration } from './generationsSlice';
import { prepareGeneration } from './generationThunks';
import { selectSceneDraft, selectStories, selectStory, selectStoryPages, updateSceneDraft } from './storiesSlice';
import { createStory, deleteStories, moveStoryPage } from './storyThunks';

let runtime;
const dispatch = (action) => runtime.store.dispatch(action);
const select = (selector, id) => selector(runtime.store.getState(), id);
const startGeneration = (destination) => dispatch(prepareGeneration({ request: {}, title: 'Page', destination }));

async function pickVariant(destination, artworkId = 'picked-artwork') {
  const generation = select(selectGeneration, await startGeneration(destination));
  dispatch(completeGeneration({ generation, artworkId }));
}

function createCharacterDestination(fields) {
  const newCharacter = createCharacterRecord(runtime.store.getState(), { name: 'Pip', traits: [], description: '' });
  return { characterId: newCharacter.id, newCharacter, ...fields };
}

beforeEach(async () => {
  runtime = await createTestRuntime();
});

describe('deleting an artwork', () => {
  test('removes only its page from a story', () => {
    const artworks = [seedArtwork(runtime), seedArtwork(runtime)];
    const story = seedStory(runtime, { artworks });

    dispatch(deleteArtworks([artworks[0].id]));

    expect(select(selectStory, story.id).pages).toEqual([story.pages[1]]);
  });

  test('marks only the stories that used it as edited', () => {
    const artwork = seedArtwork(runtime);
    const stories = [seedStory(runtime, { artworks: [artwork] }), seedStory(runtime)];

    dispatch(deleteArtworks([artwork.id]));

    expect(stories.map(({ id }) => select(selectStory, id).updatedAt > PAST_TIME)).toEqual([true, false]);
  });

  test('keeps the character whose sheet it was', () => {
    const artwork = seedArtwork(runtime);
    const character = seedCharacter(runtime, { sheetArtworkId: artwork.id });

    dispatch(deleteArtworks([artwork.id]));

    expect(select(selectCharacter, character.id)).toMatchObject({ name: 'Pip', sheetArtworkId: null });
  });
});

describe('deleting a character', () => {
  test('keeps its artworks and their files', () => {
    const character = seedCharacter(runtime);
    const artwork = seedArtwork(runtime, { characterId: character.id });

    dispatch(deleteCharacters([character.id]));

    expect(select(selectArtwork, artwork.id)).toEqual({ ...artwork, characterId: null });
    expect(runtime.services.files.hasPath(artwork.lineArtUri)).toBe(true);
  });

  test('removes it from stories', () => {
    const characterIds = [seedCharacter(runtime).id, seedCharacter(runtime).id];
    const story = seedStory(runtime, { characterIds });

    dispatch(deleteCharacters([characterIds[0]]));

    expect(select(selectStory, story.id).characterIds).toEqual([characterIds[1]]);
  });
});

test('deleting a story detaches its pending scene', async () => {
  const story = seedStory(runtime);
  const generationId = await startGeneration({ storyId: story.id });

  dispatch(deleteStories([story.id]));

  expect(select(selectGeneration, generationId).destination.storyId).toBeNull();
});

describe('duplicating an artwork', () => {
  test('keeps the colors after the original is deleted', async () => {
    const original = await dispatch(
      createArtwork({ page: createColumnPage([RED, RED]), isColored: true, title: 'Fox' }),
    );

    await dispatch(duplicateArtwork(original, 'Fox (2)'));
    dispatch(deleteArtworks([original.id]));

    const [copy] = select(selectArtworks);
    expect(copy).toMatchObject({ title: 'Fox (2)', progress: 1 });
    expect(await readOperationLog(runtime.services, copy.id)).toContain(RED);
  });

  test('leaves no record or file on a full disk', async () => {
    const original = seedArtwork(runtime);
    jest.spyOn(runtime.services.rasterizer, 'encodePng').mockRejectedValue(new Error('ENOSPC'));

    await expect(dispatch(duplicateArtwork(original, 'Fox (2)'))).rejects.toThrow('ENOSPC');

    expect(select(selectArtworks)).toEqual([original]);
    expect(runtime.services.files.listNames('artworks')).toEqual([original.id]);
  });
});

describe('picking a character sheet', () => {
  test('creates the new character', async () => {
    await pickVariant(createCharacterDestination());

    expect(select(selectCharacters)).toMatchObject([{ name: 'Pip', sheetArtworkId: 'picked-artwork' }]);
  });

  test('a second time replaces the sheet and creates no second character', async () => {
    const destination = createCharacterDestination();

    await pickVariant(destination, 'first');
    await pickVariant(destination, 'second');

    expect(runtime.store.getState().characters.ids).toEqual([destination.characterId]);
    expect(select(selectCharacter, destination.characterId).sheetArtworkId).toBe('second');
  });

  test.each([
    ['clears its own draft', 'Pip ', ''],
    ['keeps the draft of another character', 'Luna', 'Luna'],
  ])('%s', async (_, name, expectedName) => {
    dispatch(updateCharacterDraft({ name }));

    await pickVariant(createCharacterDestination());

    expect(select(selectCharacterDraft).name).toBe(expectedName);
  });

  test('adds the character, and no page, to the story that asked for it', async () => {
    const destination = createCharacterDestination({ storyId: seedStory(runtime).id });

    await pickVariant(destination);

    expect(select(selectStory, destination.storyId)).toMatchObject({
      characterIds: [destination.characterId],
      pages: [],
    });
  });
});

describe('picking a scene', () => {
  test('appends a captioned page and the characters that are new to the story', async () => {
    const story = seedStory(runtime, { characterIds: ['pip'] });

    await pickVariant({ storyId: story.id, caption: 'Hello', characterIds: ['pip', 'luna'] });

    expect(select(selectStory, story.id)).toMatchObject({
      pages: [{ artworkId: 'picked-artwork', caption: 'Hello' }],
      characterIds: ['pip', 'luna'],
    });
  });

  test('clears its draft', async () => {
    dispatch(updateSceneDraft({ caption: 'Hello ' }));

    await pickVariant({ storyId: seedStory(runtime).id, caption: 'Hello' });

    expect(select(selectSceneDraft).caption).toBe('');
  });

  test('adds no page to a story that has become full', async () => {
    const artworks = Array.from({ length: MAX_BOOK_PAGE_COUNT }, (_, index) => ({ id: `artwork-${index}` }));
    const story = seedStory(runtime, { artworks });

    await pickVariant({ storyId: story.id, caption: 'Hello' });

    expect(select(selectStory, story.id).pages).toEqual(story.pages);
  });
});

describe('a story that was never edited', () => {
  test('is not listed', () => {
    dispatch(createStory());

    expect(select(selectStories)).toEqual([]);
  });

  test('is replaced by the next new story', () => {
    dispatch(createStory());
    const secondStory = dispatch(createStory());

    expect(runtime.store.getState().stories.ids).toEqual([secondStory.id]);
  });

  test('is kept for its pending scene, and listed after the pick', async () => {
    const story = dispatch(createStory());
    const generation = select(selectGeneration, await startGeneration({ storyId: story.id }));

    dispatch(createStory());
    dispatch(completeGeneration({ generation, artworkId: 'scene' }));

    expect(select(selectStories)).toMatchObject([{ id: story.id }]);
  });
});

describe('a page whose artwork has not been downloaded', () => {
  const seedPartialStory = () =>
    seedStory(runtime, { artworks: [seedArtwork(runtime), { id: 'remote' }, seedArtwork(runtime)] });

  test('is not shown', () => {
    expect(select(selectStoryPages, seedPartialStory().id)).toHaveLength(2);
  });

  test('survives a reorder', () => {
    const { id, pages } = seedPartialStory();

    dispatch(moveStoryPage(id, pages[0].artworkId, pages[2].artworkId));

    expect(select(selectStory, id).pages).toEqual([pages[1], pages[2], pages[0]]);
  });
});
