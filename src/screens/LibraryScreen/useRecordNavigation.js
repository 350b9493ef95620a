import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useNewStory } from '../../hooks/useNewStory';
import { useAddToStory } from './useAddToStory';

/** Returns, for a record type, `openRecord(record)`, `createRecord()` and its own menu entries, `getMenuActions(record)`. */
export function useRecordNavigation(recordType) {
  const { t } = useTranslation('library');
  const { navigate } = useNavigation();
  const openNewStory = useNewStory();
  const addToStory = useAddToStory();
  const createAction = (key, icon, tint, onSelect) => ({ title: t(`actions.${key}`), icon, tint, onSelect });

  const navigationByType = {
    artwork: {
      openRecord: ({ id }) => navigate('Studio', { artworkId: id }),
      createRecord: () => navigate('Templates'),
      getMenuActions: ({ id }) => [
        createAction('export', 'share-outline', 'blue', () => navigate('Export', { artworkIds: [id] })),
        createAction('addToStory', 'book-outline', 'violet', () => addToStory(id)),
      ],
    },
    character: {
      openRecord: ({ id }) => navigate('Character', { characterId: id }),
      createRecord: () => navigate('CharacterBuilder'),
      getMenuActions: ({ id }) => [
        createAction('edit', 'pencil', 'blue', () => navigate('CharacterBuilder', { characterId: id })),
      ],
    },
    story: {
      openRecord: ({ id }) => navigate('StoryEditor', { storyId: id }),
      createRecord: () => openNewStory(),
      getMenuActions({ id, pages }) {
        if (pages.length === 0) return [];
        return [
          createAction('read', 'book-outline', 'violet', () => navigate('StoryReader', { storyId: id })),
          createAction('makeBook', 'print-outline', 'blue', () => navigate('Export', { storyId: id })),
        ];
      },
    },
  };
  return navigationByType[recordType];
}
