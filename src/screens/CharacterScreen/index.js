import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { MissingRecord } from '../../components/MissingRecord';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TintBackground } from '../../components/TintBackground';
import { UsageLabel } from '../../components/UsageLabel';
import { getRecordColors } from '../../constants/recordColors';
import { useNewStory } from '../../hooks/useNewStory';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useSheetGeneration } from '../../hooks/useSheetGeneration';
import { selectCharacter, selectCharacterSheet } from '../../store/charactersSlice';
import { CharacterProfile } from './components/CharacterProfile';
import { CharacterStories } from './components/CharacterStories';

function CharacterDetails({ character, navigation }) {
  const { t } = useTranslation('characters');
  const sheet = useSelector((state) => selectCharacterSheet(state, character));
  const { openRecordMenu } = useRecordActions('character', navigation.goBack);
  const generateSheet = useSheetGeneration();
  const openNewStory = useNewStory();
  const { id: characterId, name } = character;

  const colorSheet = () => navigation.navigate('Studio', { artworkId: sheet.id });
  const exportSheet = () => navigation.navigate('Export', { artworkIds: [sheet.id] });
  const editProfile = () => navigation.navigate('CharacterBuilder', { characterId });
  const drawSheet = () => generateSheet(character, { destination: { characterId } });

  const menuButton = (
    <IconButton
      icon="ellipsis-horizontal"
      label={t('library:menuLabel', { title: name })}
      onPress={() => openRecordMenu(character)}
    />
  );
  const footer = sheet ? (
    <Button label={t('profile.startStory')} icon="book" onPress={() => openNewStory({ character })} />
  ) : (
    <>
      <UsageLabel />
      <Button label={t('profile.draw', { name })} icon="sparkles" onPress={drawSheet} />
    </>
  );

  return (
    <Screen
      background={<TintBackground color={getRecordColors(characterId).tint} />}
      header={<ScreenHeader accessory={menuButton} />}
      footer={footer}
    >
      <CharacterProfile character={character} onPressPortrait={sheet ? colorSheet : editProfile} />
      <View style={styles.actions}>
        {sheet && <Chip label={t('profile.color')} icon="color-palette-outline" onPress={colorSheet} />}
        {sheet && <Chip label={t('profile.share')} icon="share-outline" onPress={exportSheet} />}
        <Chip label={t('library:actions.edit')} icon="pencil" onPress={editProfile} />
      </View>
      <CharacterStories character={character} />
    </Screen>
  );
}

/** A character with its sheet and stories. */
export function CharacterScreen({ navigation, route }) {
  const character = useSelector((state) => selectCharacter(state, route.params.characterId));
  if (!character) return <MissingRecord namespace="characters" />;
  return <CharacterDetails character={character} navigation={navigation} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});
