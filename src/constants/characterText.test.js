import '../locales';
import { ACCESSORIES, SPECIES_IMAGES } from './avatars';
import { MAX_DESCRIPTION_LENGTH, MAX_DETAILS_LENGTH, MAX_SCENE_CHARACTER_COUNT, MAX_TRAIT_LENGTH } from './characters';
import { buildScenePrompt, buildSheetPrompt, createProfile } from './characterText';
import { MAX_CAPTION_LENGTH, MAX_CHARACTER_NAME_LENGTH, MAX_PROMPT_LENGTH, MAX_TRAIT_COUNT } from './limits';

const createText = (length) => 'x'.repeat(length);
const listSlotAccessories = (slot) => Object.keys(ACCESSORIES).filter((key) => ACCESSORIES[key].slot === slot);

test.each([
  [{ species: 'cat', accessories: [], details: '' }, 'A cat.'],
  [
    { species: 'cat', accessories: ['crown', 'bowTie'], details: 'Spotty' },
    'A cat wearing a crown and a bow tie. Spotty',
  ],
  [{ species: 'photo', accessories: ['crown'], details: '' }, 'Wearing a crown.'],
  [{ species: 'custom', accessories: [], details: 'A teapot' }, 'A teapot'],
])('the draft %j is described as "%s"', (draft, expectedDescription) => {
  expect(createProfile(draft).description).toBe(expectedDescription);
});

test('every description that the builder makes can be saved again by the editor', () => {
  const accessoryLists = ['face', 'neck', 'head'].reduce(
    (lists, slot) => lists.flatMap((list) => listSlotAccessories(slot).map((key) => [...list, key])),
    [[]],
  );
  const details = createText(MAX_DETAILS_LENGTH);
  const lengths = Object.keys(SPECIES_IMAGES).flatMap((species) =>
    accessoryLists.map((accessories) => createProfile({ species, accessories, details }).description.length),
  );

  expect(Math.max(...lengths)).toBeLessThanOrEqual(MAX_DESCRIPTION_LENGTH);
});

test('the longest sheet prompt is within the limit of the server', () => {
  const traits = Array(MAX_TRAIT_COUNT).fill(createText(MAX_TRAIT_LENGTH));

  const prompt = buildSheetPrompt({ traits, description: createText(MAX_DESCRIPTION_LENGTH) });

  expect(prompt.length).toBeLessThanOrEqual(MAX_PROMPT_LENGTH);
});

test('the longest scene prompt is within the limit of the server', () => {
  const characters = Array(MAX_SCENE_CHARACTER_COUNT).fill({ name: createText(MAX_CHARACTER_NAME_LENGTH) });

  expect(buildScenePrompt(createText(MAX_CAPTION_LENGTH), characters).length).toBeLessThanOrEqual(MAX_PROMPT_LENGTH);
});

test('a character without a description or traits still has a prompt', () => {
  expect(buildSheetPrompt({ traits: [], description: '' })).toBe('A friendly character.');
});
