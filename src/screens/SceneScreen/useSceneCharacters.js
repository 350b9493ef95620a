import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { MAX_SCENE_CHARACTER_COUNT } from '../../constants/characters';
import { toggleItem } from '../../constants/toggleItem';
import { useToast } from '../../hooks/useToast';
import { selectCharacters, selectCharacterSheet } from '../../store/charactersSlice';
import { selectStoryCharacters } from '../../store/storiesSlice';

/** Holds which characters are in a scene. The story's own come first, and those with a sheet start selected. */
export function useSceneCharacters(storyId) {
  const { t } = useTranslation('stories');
  const { getState } = useStore();
  const showToast = useToast();
  const storyCharacters = useSelector((state) => selectStoryCharacters(state, storyId));
  const allCharacters = useSelector(selectCharacters);
  const characters = [...new Set([...storyCharacters, ...allCharacters])];
  const hasSheet = (character) => Boolean(selectCharacterSheet(getState(), character));
  const [selectedIds, setSelectedIds] = useState(() =>
    storyCharacters
      .filter(hasSheet)
      .slice(0, MAX_SCENE_CHARACTER_COUNT)
      .map(({ id }) => id),
  );

  function toggleCharacter(character) {
    const nextIds = toggleItem(selectedIds, character.id);
    if (!hasSheet(character)) {
      showToast(t('scene.needsSheet', { name: character.name }), { isError: true });
    } else if (nextIds.length > MAX_SCENE_CHARACTER_COUNT) {
      showToast(t('scene.tooManyCharacters', { maxCharacterCount: MAX_SCENE_CHARACTER_COUNT }), { isError: true });
    } else {
      setSelectedIds(nextIds);
    }
  }

  const selectedCharacters = characters.filter(
    (character) => selectedIds.includes(character.id) && hasSheet(character),
  );
  return { characters, selectedCharacters, toggleCharacter };
}
