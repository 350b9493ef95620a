import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { CharacterOption } from '../../components/CharacterOption';
import { ColoredSwitch } from '../../components/ColoredSwitch';
import { DictationField } from '../../components/DictationField';
import { OptionGrid } from '../../components/OptionTile';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { StylePicker } from '../../components/StylePicker';
import { UsageLabel } from '../../components/UsageLabel';
import { MAX_CAPTION_LENGTH } from '../../constants/limits';
import { SceneIdeas } from './components/SceneIdeas';
import { useSceneCharacters } from './useSceneCharacters';
import { useSceneForm } from './useSceneForm';

/** Takes what happens on a story's next page, and who is in it. */
export function SceneScreen({ route }) {
  const { t } = useTranslation('stories');
  const { storyId } = route.params;
  const { characters, selectedCharacters, toggleCharacter } = useSceneCharacters(storyId);
  const form = useSceneForm(storyId, selectedCharacters);

  return (
    <Screen
      header={<ScreenHeader title={t('scene.title')} />}
      footer={
        <>
          <UsageLabel />
          <Button label={t('scene.draw')} icon="sparkles" isBusy={form.isSubmitting} onPress={form.submitScene} />
        </>
      }
    >
      <View style={styles.section}>
        <DictationField
          control={form.control}
          name="caption"
          label={t('scene.label')}
          isLabelHidden
          placeholder={t('scene.placeholder')}
          maxLength={MAX_CAPTION_LENGTH}
          inputStyle={styles.input}
        />
        <SceneIdeas control={form.control} characters={selectedCharacters} />
      </View>
      {characters.length > 0 && (
        <View style={styles.section}>
          <SectionHeader title={t('cast.title')} />
          <OptionGrid>
            {characters.map((character) => (
              <CharacterOption
                key={character.id}
                character={character}
                isSelected={selectedCharacters.includes(character)}
                onPress={toggleCharacter}
              />
            ))}
          </OptionGrid>
        </View>
      )}
      <StylePicker value={form.style} onChange={(style) => form.updateOptions({ style })} />
      <ColoredSwitch value={form.isColored} onChange={(isColored) => form.updateOptions({ isColored })} />
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: 12 }, input: { minHeight: 84, fontSize: 20 } });
