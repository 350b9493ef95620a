import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { MissingRecord } from '../../components/MissingRecord';
import { PendingGenerations } from '../../components/PendingGenerations';
import { ProBadge } from '../../components/ProBadge';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TintBackground } from '../../components/TintBackground';
import { UsageLabel } from '../../components/UsageLabel';
import { getRecordColors } from '../../constants/recordColors';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useIsPro } from '../../hooks/useIsPro';
import { useNewStory } from '../../hooks/useNewStory';
import { useRecordActions } from '../../hooks/useRecordActions';
import { useSheetGeneration } from '../../hooks/useSheetGeneration';
import { selectCharacter, selectCharacterSheet } from '../../store/charactersSlice';
import { selectGenerations } from '../../store/generationsSlice';
import { ActionButton } from './components/ActionButton';
import { CharacterProfile } from './components/CharacterProfile';
import { CharacterStories } from './components/CharacterStories';

function CharacterDetails({ character, navigation }) {
  const { t } = useTranslation('characters');
  const sheet = useSelector((state) => selectCharacterSheet(state, character));
  const { openRecordMenu } = useRecordActions('character', navigation.goBack);
  const generateSheet = useSheetGeneration();
  const openNewStory = useNewStory();
  const openActionMenu = useActionMenu();
  const isPro = useIsPro();
  const { id: characterId, name } = character;
  const generations = useSelector(selectGenerations).filter(
    ({ destination }) => destination?.characterId === characterId,
  );

  const colorSheet = () => navigation.navigate('Studio', { artworkId: sheet.id });
  const exportSheet = () => navigation.navigate('Export', { artworkIds: [sheet.id] });
  const editProfile = () => navigation.navigate('CharacterBuilder', { characterId });
  const drawSheet = () => generateSheet(character, { destination: { characterId } });
  const drawFromPhoto = () => generateSheet(character, { destination: { characterId }, usesPhoto: true });
  const openRedrawMenu = () =>
    openActionMenu(t('redraw.title', { name }), [
      {
        title: t('redraw.fromDescription'),
        description: t('redraw.fromDescriptionHint'),
        icon: 'sparkles',
        tint: 'violet',
        onSelect: drawSheet,
      },
      {
        title: t('species.photo'),
        description: t('redraw.fromPhotoHint'),
        icon: 'camera',
        tint: 'blue',
        accessory: !isPro && <ProBadge />,
        onSelect: drawFromPhoto,
      },
    ]);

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
      <CharacterProfile character={character} onPressPortrait={sheet ? colorSheet : editProfile}>
        <View style={styles.actions}>
          {sheet && <ActionButton label={t('profile.color')} icon="color-palette-outline" onPress={colorSheet} />}
          {sheet && <ActionButton label={t('profile.share')} icon="share-outline" onPress={exportSheet} />}
          <ActionButton label={t('library:actions.edit')} icon="create-outline" onPress={editProfile} />
          {sheet ? (
            <ActionButton label={t('profile.redraw')} icon="sparkles-outline" onPress={openRedrawMenu} />
          ) : (
            <ActionButton
              label={t('profile.photo')}
              icon={isPro ? 'camera-outline' : 'lock-closed'}
              onPress={drawFromPhoto}
            />
          )}
        </View>
      </CharacterProfile>
      <PendingGenerations generations={generations} />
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
  actions: { flexDirection: 'row', justifyContent: 'center' },
});
