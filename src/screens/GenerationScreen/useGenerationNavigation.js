import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { selectCharacter } from '../../store/charactersSlice';
import { updatePromptDraft } from '../../store/promptDraftSlice';
import { selectStory } from '../../store/storiesSlice';

const CREATION_ROUTE_NAMES = [
  'Generation',
  'Prompt',
  'Doodle',
  'PhotoSource',
  'PhotoCrop',
  'PhotoOptions',
  'CharacterBuilder',
  'Scene',
];

function getResultRoute(state, destination, artworkId) {
  const { storyId, characterId } = destination ?? {};
  if (selectStory(state, storyId)) return { name: 'StoryEditor', params: { storyId } };
  if (selectCharacter(state, characterId)) return { name: 'Character', params: { characterId } };
  return { name: 'Studio', params: { artworkId } };
}

/** Returns the ways out of the Generation screen. */
export function useGenerationNavigation({ request, destination }) {
  const { dispatch, getState } = useStore();
  const navigation = useNavigation();
  const isCreationRoute = (route) => CREATION_ROUTE_NAMES.includes(route.name);
  // False when the generation was picked up from Home or the Library.
  const hasFormBelow = navigation
    .getState()
    .routes.some((route) => isCreationRoute(route) && route.name !== 'Generation');

  /** Removes the creation screens from the stack, so Back from `nextRoute` returns to where the user began. */
  function leaveCreation(nextRoute) {
    const routes = navigation.getState().routes.filter((route) => !isCreationRoute(route));
    if (nextRoute && nextRoute.name !== routes.at(-1).name) routes.push(nextRoute);
    navigation.reset({ index: routes.length - 1, routes });
  }

  function editRequest() {
    if (hasFormBelow || request.kind !== 'text') {
      navigation.goBack();
      return;
    }
    const { prompt, style, pageLayout, isColored } = request;
    dispatch(updatePromptDraft({ prompt, style, pageLayout, isColored }));
    navigation.replace('Prompt');
  }

  return {
    canEditRequest: hasFormBelow || request.kind === 'text',
    editRequest,
    closeGeneration: () => leaveCreation(),
    openResult: (artworkId) => leaveCreation(getResultRoute(getState(), destination, artworkId)),
    openTemplates: () => navigation.popTo('Tabs', { screen: 'Templates' }),
  };
}
