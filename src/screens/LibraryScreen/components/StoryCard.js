import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { BookCover } from '../../../components/BookCover';
import { RecordCard } from '../../../components/RecordCard';
import { getRecordColors } from '../../../constants/recordColors';
import { selectStoryPages } from '../../../store/storiesSlice';

/** A `RecordCard` with a story's cover and page count. */
export function StoryCard({ record: story, width, ...cardProps }) {
  const { t } = useTranslation('stories');
  const count = useSelector((state) => selectStoryPages(state, story.id).length);
  return (
    <RecordCard record={story} title={story.title} subtitle={t('pageCount', { count })} width={width} {...cardProps}>
      <View style={[styles.picture, { height: width, backgroundColor: getRecordColors(story.id).tint }]}>
        <BookCover story={story} width={width * 0.62} style={styles.cover} />
      </View>
    </RecordCard>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  cover: { transform: [{ rotate: '-4deg' }] },
});
