import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { CharacterOption } from '../../../components/CharacterOption';
import { Icon } from '../../../components/Icon';
import { OptionGrid, OptionTile } from '../../../components/OptionTile';
import { theme } from '../../../constants/theme';
import { toggleItem } from '../../../constants/toggleItem';
import { selectCharacters } from '../../../store/charactersSlice';
import { editStory, selectStory } from '../../../store/storiesSlice';

/** Toggles a story's characters. Resolves to true when the user asks for a new character. */
export function CharactersDialog({ storyId, onResolve }) {
  const { t } = useTranslation('stories');
  const dispatch = useDispatch();
  const characters = useSelector(selectCharacters);
  const characterIds = useSelector((state) => selectStory(state, storyId)?.characterIds) ?? [];
  const toggleCharacter = ({ id }) =>
    dispatch(editStory({ id: storyId, changes: { characterIds: toggleItem(characterIds, id) } }));

  return (
    <>
      <AppText variant="heading">{t('cast.title')}</AppText>
      <AppText color="textSecondary">{t('cast.hint')}</AppText>
      <OptionGrid>
        <OptionTile name={t('cast.new')} label={t('cast.newLabel')} onPress={() => onResolve(true)}>
          <View style={styles.newCharacter}>
            <Icon name="add" size={32} />
          </View>
        </OptionTile>
        {characters.map((character) => (
          <CharacterOption
            key={character.id}
            character={character}
            isSelected={characterIds.includes(character.id)}
            onPress={toggleCharacter}
          />
        ))}
      </OptionGrid>
      <Button label={t('common:done')} onPress={() => onResolve(false)} style={styles.button} />
    </>
  );
}

const styles = StyleSheet.create({
  newCharacter: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: theme.tints.violet },
  button: { marginTop: 4 },
});
