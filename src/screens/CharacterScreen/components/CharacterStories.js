import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { BookCover } from '../../../components/BookCover';
import { PressableScale } from '../../../components/PressableScale';
import { SectionHeader } from '../../../components/SectionHeader';
import { theme } from '../../../constants/theme';
import { selectStories } from '../../../store/storiesSlice';

const COVER_WIDTH = 124;

/** The covers of the stories that a character is in. Renders nothing without any. */
export function CharacterStories({ character }) {
  const { t } = useTranslation('characters');
  const navigation = useNavigation();
  const stories = useSelector(selectStories).filter((story) => story.characterIds.includes(character.id));
  if (stories.length === 0) return null;
  return (
    <View>
      <SectionHeader title={t('profile.stories', { name: character.name })} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.covers}
      >
        {stories.map((story) => (
          <PressableScale
            key={story.id}
            label={story.title}
            onPress={() => navigation.navigate('StoryEditor', { storyId: story.id })}
          >
            <BookCover story={story} width={COVER_WIDTH} style={theme.shadows.card} />
          </PressableScale>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -theme.gutter },
  covers: { paddingHorizontal: theme.gutter, paddingVertical: 10, gap: 14 },
});
