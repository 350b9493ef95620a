import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestRuntime, createUsage } from '../../../test/createTestRuntime';
import { grantPro } from '../../../test/grantPro';
import { enterText, pressControls } from '../../../test/library/controls';
import { seedArtwork, seedCharacter } from '../../../test/library/records';
import { pressControl } from '../../../test/pressControl';
import { renderScreens } from '../../../test/renderScreens';
import { selectCharacters } from '../../store/charactersSlice';
import { selectGenerations } from '../../store/generationsSlice';
import { setAiConsent } from '../../store/preferencesSlice';
import { CharacterScreen } from '../CharacterScreen';
import { CharacterBuilderScreen } from '.';

const TO_NAME_STEP = ['Next', 'Next', 'Next'];

let runtime;
const select = (selector) => selector(runtime.store.getState());
const renderBuilder = (params) =>
  renderScreens(runtime, { CharacterBuilder: CharacterBuilderScreen, Character: CharacterScreen }, params);

beforeEach(async () => {
  runtime = await createTestRuntime();
  runtime.store.dispatch(setAiConsent(true));
});

test('the choices become a sheet request that omits the name', async () => {
  await renderBuilder();

  await pressControls('Robot', 'Next', 'Scarf');
  await enterText('Description', 'Very tall.');
  await pressControls('Next', 'Brave', 'Shy', 'Next', 'Ziggy', 'Draw my character');

  const prompt = 'A robot wearing a striped scarf. Very tall. Personality: Brave and Shy.';
  expect(select(selectGenerations)).toMatchObject([{ title: 'Ziggy', request: { kind: 'character', prompt } }]);
});

test('a second hat replaces the first', async () => {
  await renderBuilder();

  await pressControls('Next', 'Crown', 'Glasses', 'Pirate');

  const selectedTiles = screen.getAllByRole('checkbox', { checked: true });
  expect(selectedTiles.map(({ props }) => props.accessibilityLabel)).toEqual(['Glasses', 'Pirate']);
});

test("the user's own idea needs a description", async () => {
  await renderBuilder();

  await pressControls('My own idea', 'Next', 'Next');

  expect(screen.getByText('Tell us what they look like.')).toBeOnTheScreen();
});

test('the missing-description error goes away with the choice of a species', async () => {
  await renderBuilder();

  await pressControls('My own idea', 'Next', 'Next', 'Back', 'Cat', 'Next');

  expect(screen.queryByText('Tell us what they look like.')).toBeNull();
});

test('a sixth trait is refused', async () => {
  await renderBuilder();

  await pressControls('Next', 'Next', 'Brave', 'Kind', 'Silly', 'Curious', 'Magical', 'Shy');

  expect(screen.getByLabelText('Shy')).not.toBeChecked();
  expect(screen.getByText(/^Up to 5 traits/)).toBeOnTheScreen();
});

test.each([
  ['   ', 'Every character needs a name.'],
  ['x'.repeat(31), /Keep it to 30 characters/],
])('the name "%s" is refused', async (name, expectedMessage) => {
  await renderBuilder();

  await pressControls(...TO_NAME_STEP);
  await enterText('Name', name);
  await pressControl('Draw my character');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(select(selectGenerations)).toEqual([]);
});

test('the draft is still there after leaving the builder', async () => {
  const { navigation } = await renderBuilder();

  await pressControls('Bunny', 'Back');
  await act(async () => navigation.navigate('CharacterBuilder'));

  expect(screen.getByLabelText('Bunny')).toBeChecked();
});

test('the daily limit opens the Paywall in place of a sheet', async () => {
  runtime.server.onGet('/usage').reply(200, createUsage({ remainingCount: 0 }));
  const { getCurrentRoute } = await renderBuilder();

  await pressControls(...TO_NAME_STEP, 'Pip', 'Draw my character');

  expect(getCurrentRoute().name).toBe('Paywall');
  expect(select(selectGenerations)).toEqual([]);
});

test('a character that was saved without a sheet can be drawn later', async () => {
  await renderBuilder();

  await pressControls(...TO_NAME_STEP, 'Pip', 'Save and draw later', 'Draw Pip');

  const [character] = select(selectCharacters);
  expect(select(selectGenerations)).toMatchObject([{ destination: { characterId: character.id } }]);
});

test('starting from a photo opens the Paywall for a free user', async () => {
  const { getCurrentRoute } = await renderBuilder();

  await pressControl('From a photo, Pro');

  expect(getCurrentRoute()).toMatchObject({ name: 'Paywall', params: { feature: 'photo' } });
});

test('a Pro user takes the character to the photo flow', async () => {
  grantPro(runtime);
  const { getCurrentRoute } = await renderBuilder();

  await pressControls('From a photo', ...TO_NAME_STEP, 'Luna', 'Add their photo');

  const generation = { request: { kind: 'character' }, destination: { newCharacter: { name: 'Luna' } } };
  expect(getCurrentRoute()).toMatchObject({ name: 'PhotoSource', params: { generation } });
});

test('Redraw asks for a new sheet of the same character', async () => {
  const { id: characterId } = seedCharacter(runtime, { sheetArtworkId: seedArtwork(runtime).id });
  await renderScreens(runtime, { Character: CharacterScreen }, { characterId });

  await pressControls('Redraw', 'From the description');

  expect(select(selectGenerations)).toMatchObject([{ request: { prompt: 'A cat.' }, destination: { characterId } }]);
});

describe('editing a character', () => {
  const renderEditor = () => renderBuilder({ characterId: seedCharacter(runtime).id });

  test('Save stores the changes and closes the screen', async () => {
    const { getCurrentRoute } = await renderEditor();

    await enterText('Name', ' Zoë ');
    await pressControls('Kind', 'Save');

    expect(select(selectCharacters)).toMatchObject([{ name: 'Zoë', traits: ['Kind'] }]);
    expect(getCurrentRoute().name).toBe('Tabs');
  });

  test('a typed trait becomes a selected chip', async () => {
    await renderEditor();

    await pressControl('Add a trait');
    await enterText('Trait', 'ticklish');
    fireEvent(screen.getByLabelText('Trait'), 'submitEditing');

    expect(await screen.findByLabelText('Ticklish')).toBeChecked();
  });

  test('Back asks before it discards changes', async () => {
    const { getCurrentRoute } = await renderEditor();

    await pressControls('Kind', 'Back');
    expect(getCurrentRoute().name).toBe('CharacterBuilder');
    await pressControl('Discard changes');

    expect(getCurrentRoute().name).toBe('Tabs');
    expect(select(selectCharacters)).toMatchObject([{ traits: [] }]);
  });
});
