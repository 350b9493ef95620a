import { render, screen, waitFor } from '@testing-library/react-native';

import { createTestRuntime } from '../../test/createTestRuntime';
import { twoRegionPage } from '../../test/engine/fixtures';
import { seedArtwork, seedCharacter, seedStory } from '../../test/library/records';
import { ROUTE_NAMES, waitForPendingWork } from '../../test/renderScreens';
import { AppProviders } from '../AppProviders';
import { BackgroundTasks } from '../BackgroundTasks';
import { updateGeneration } from '../store/generationsSlice';
import { prepareGeneration } from '../store/generationThunks';
import { selectDraftPhoto, updatePhotoDraft } from '../store/photoDraftSlice';
import { importPhoto } from '../store/photoDraftThunks';
import { setChildMode } from '../store/studioSlice';
import { NavigationRoot } from './NavigationRoot';
import { RootStack } from './RootStack';

const TAB_NAMES = ['Home', 'Templates', 'Library', 'Settings'];
const STACK_ROUTE_NAMES = ROUTE_NAMES.filter((name) => name !== 'Tabs');

/** Stores one record of each kind, and returns route parameters that every screen accepts. */
async function seedRecords(runtime) {
  const { dispatch, getState } = runtime.store;
  const artwork = seedArtwork(runtime);
  const character = seedCharacter(runtime, { sheetArtworkId: artwork.id });
  const story = seedStory(runtime, { artworks: [artwork], characterIds: [character.id] });

  const generationId = await dispatch(prepareGeneration({ request: { kind: 'text' }, title: 'Fox', source: 'text' }));
  dispatch(updateGeneration({ id: generationId, changes: { status: 'succeeded', resultKeys: ['result'] } }));
  runtime.server.onGet('/media/result').reply(200, twoRegionPage);

  await dispatch(importPhoto(runtime.services.photoPicker.nextPhoto));
  dispatch(updatePhotoDraft({ croppedPhoto: { ...selectDraftPhoto(getState()), pageLayout: 'square' } }));

  return {
    artworkId: artwork.id,
    characterId: character.id,
    storyId: story.id,
    generationId,
    name: 'camera',
    document: 'terms',
  };
}

async function renderRoutes(runtime, routes) {
  render(
    <AppProviders runtime={runtime}>
      <NavigationRoot initialState={{ routes }}>
        <RootStack />
        <BackgroundTasks />
      </NavigationRoot>
    </AppProviders>,
  );
  await waitForPendingWork();
  await waitFor(() => expect(runtime.queryClient.isFetching() + runtime.queryClient.isMutating()).toBe(0));
  await waitForPendingWork();
}

const isControl = ({ type, props }) =>
  typeof type === 'string' &&
  Boolean(props.onClick ?? props.onPress ?? props.onChangeText ?? props.onRNCSliderValueChange);

function isLabeled({ props }) {
  // Text inputs and sliders get their role from the system.
  const hasRole = props.role ?? props.accessibilityRole ?? props.onChangeText ?? props.onRNCSliderValueChange;
  return Boolean(hasRole && (props['aria-label'] ?? props.accessibilityLabel));
}

function expectLabeledControls() {
  const controls = screen.root.findAll(isControl);
  expect(controls.length).toBeGreaterThan(0);
  expect(
    controls.filter((control) => !isLabeled(control)).map(({ type, props }) => [type, Object.keys(props)]),
  ).toEqual([]);
}

test.each(TAB_NAMES)('every control of the %s tab has a role and a label', async (name) => {
  const runtime = await createTestRuntime();
  await seedRecords(runtime);

  await renderRoutes(runtime, [{ name: 'Tabs', params: { screen: name } }]);

  expectLabeledControls();
});

test.each(STACK_ROUTE_NAMES)('every control of the %s screen has a role and a label', async (name) => {
  const runtime = await createTestRuntime();
  const params = await seedRecords(runtime);

  await renderRoutes(runtime, [{ name, params }]);

  expectLabeledControls();
});

test('a launch in child mode returns to the Studio', async () => {
  const runtime = await createTestRuntime();
  seedArtwork(runtime);
  runtime.store.dispatch(setChildMode(true));

  await renderRoutes(runtime, [{ name: 'Tabs' }]);

  expect(await screen.findByLabelText('Leave Kid mode')).toBeOnTheScreen();
});
