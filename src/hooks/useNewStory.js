import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { addStoryPages, createStory } from '../store/storyThunks';

/** Returns `openNewStory({character, artworkId})`, which opens a new story that can start with either. */
export function useNewStory() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return ({ character, artworkId } = {}) => {
    const story = dispatch(createStory(character));
    if (artworkId) dispatch(addStoryPages(story.id, [artworkId]));
    navigation.navigate('StoryEditor', { storyId: story.id });
  };
}
