import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { MAX_BOOK_PAGE_COUNT } from '../../constants/limits';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useNewStory } from '../../hooks/useNewStory';
import { useToast } from '../../hooks/useToast';
import { selectStories } from '../../store/storiesSlice';
import { addStoryPages, getRemainingPageCount } from '../../store/storyThunks';

/** Returns `addToStory(artworkId)`, which asks for a new or existing story and appends the artwork to it. */
export function useAddToStory() {
  const { t } = useTranslation('stories');
  const { dispatch, getState } = useStore();
  const openActionMenu = useActionMenu();
  const openNewStory = useNewStory();
  const showToast = useToast();

  function appendPage(story, artworkId) {
    if (story.pages.some((page) => page.artworkId === artworkId)) {
      showToast(t('alreadyInStory', { title: story.title }));
    } else if (getRemainingPageCount(story) <= 0) {
      showToast(t('isFull', { maxPageCount: MAX_BOOK_PAGE_COUNT }), { isError: true });
    } else {
      dispatch(addStoryPages(story.id, [artworkId]));
      showToast(t('addedToStory', { title: story.title }));
    }
  }

  return (artworkId) =>
    openActionMenu(t('library:actions.addToStory'), [
      {
        title: t('library:empty.stories.action'),
        icon: 'add',
        tint: 'green',
        onSelect: () => openNewStory({ artworkId }),
      },
      ...selectStories(getState()).map((story) => ({
        title: story.title,
        description: t('pageCount', { count: story.pages.length }),
        icon: 'book-outline',
        tint: 'violet',
        onSelect: () => appendPage(story, artworkId),
      })),
    ]);
}
