import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { BookCover } from '../../../components/BookCover';
import { CharacterStack } from '../../../components/CharacterStack';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { formatList } from '../../../constants/formatting';
import { theme } from '../../../constants/theme';
import { useDialog } from '../../../hooks/useDialog';
import { selectStoryCharacters } from '../../../store/storiesSlice';
import { CharactersDialog } from './CharactersDialog';

const MAX_COVER_WIDTH = 170;

function CharactersButton({ storyId }) {
  const { t } = useTranslation('stories');
  const navigation = useNavigation();
  const openDialog = useDialog();
  const characters = useSelector((state) => selectStoryCharacters(state, storyId));
  const credits = t('starring', { names: formatList(characters.map(({ name }) => name)) });

  async function chooseCharacters() {
    if (await openDialog(CharactersDialog, { storyId })) navigation.navigate('CharacterBuilder', { storyId });
  }

  if (characters.length === 0) {
    return <Chip label={t('cast.add')} icon="happy-outline" onPress={chooseCharacters} style={styles.chip} />;
  }
  return (
    <PressableScale
      label={t('cast.edit')}
      accessibilityHint={credits}
      onPress={chooseCharacters}
      style={styles.characters}
    >
      <View style={styles.row}>
        <CharacterStack characters={characters} size={theme.minTouchSize} />
        <Icon name="add-circle" size={28} />
      </View>
      <AppText variant="caption" numberOfLines={2}>
        {credits}
      </AppText>
    </PressableScale>
  );
}

/** The story's cover beside its title and characters, which a tap edits. */
export function StorySummary({ story, onRename }) {
  const { t } = useTranslation('stories');
  const coverWidth = Math.min(MAX_COVER_WIDTH, useWindowDimensions().width * 0.3);
  return (
    <View style={styles.summary}>
      <BookCover story={story} width={coverWidth} style={styles.cover} />
      <View style={styles.details}>
        <PressableScale label={t('editor.renameLabel', { title: story.title })} onPress={onRename} style={styles.row}>
          <AppText variant="subtitle" style={styles.title}>
            {story.title}
          </AppText>
          <Icon name="create-outline" color="textSecondary" />
        </PressableScale>
        <CharactersButton storyId={story.id} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingLeft: 4, paddingBottom: 8, flexDirection: 'row', alignItems: 'center', gap: 20 },
  cover: { transform: [{ rotate: '-4deg' }] },
  details: { flex: 1, gap: 8 },
  row: { minHeight: theme.minTouchSize, flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  characters: { gap: 4 },
  chip: { alignSelf: 'flex-start', maxWidth: '100%', backgroundColor: theme.colors.card },
});
