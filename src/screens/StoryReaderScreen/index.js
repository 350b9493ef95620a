import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { MissingRecord } from '../../components/MissingRecord';
import { Screen, ScreenFooter, ScreenFrame } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TintBackground } from '../../components/TintBackground';
import { getRecordColors } from '../../constants/recordColors';
import { selectStory, selectStoryPages } from '../../store/storiesSlice';
import { BookPager } from './components/BookPager';
import { ReaderControls } from './components/ReaderControls';

function StoryReader({ story, pages, navigation }) {
  const { t } = useTranslation('stories');
  const pagerRef = useRef(null);
  const [selectedPosition, setSelectedPosition] = useState(0);
  // Sync can remove pages while the book is open.
  const position = Math.min(selectedPosition, pages.length + 1);
  const artworkId = pages[position - 1]?.artworkId;

  const exportBook = () => navigation.navigate('Export', { storyId: story.id });
  const colorPage = () => navigation.navigate('Studio', { artworkId });
  const headerButton = artworkId ? (
    <IconButton icon="color-palette-outline" label={t('reader.color')} onPress={colorPage} />
  ) : (
    position === 0 && <IconButton icon="print-outline" label={t('library:actions.makeBook')} onPress={exportBook} />
  );

  return (
    <ScreenFrame>
      <TintBackground color={getRecordColors(story.id).tint} />
      <ScreenHeader isModal title={position > 0 && story.title} accessory={headerButton} />
      <BookPager
        pagerRef={pagerRef}
        story={story}
        pages={pages}
        position={position}
        onPageSelected={(event) => setSelectedPosition(event.nativeEvent.position)}
        onExport={exportBook}
      />
      <ScreenFooter>
        <ReaderControls
          position={position}
          pageCount={pages.length}
          onChangePosition={(nextPosition) => pagerRef.current.setPage(nextPosition)}
        />
      </ScreenFooter>
    </ScreenFrame>
  );
}

/** Shows a story as a book, one page at a time. */
export function StoryReaderScreen({ navigation, route }) {
  const { t } = useTranslation('stories');
  const { storyId } = route.params;
  const story = useSelector((state) => selectStory(state, storyId));
  const pages = useSelector((state) => selectStoryPages(state, storyId));
  if (!story) return <MissingRecord namespace="stories" />;
  if (pages.length > 0) return <StoryReader story={story} pages={pages} navigation={navigation} />;
  return (
    <Screen header={<ScreenHeader isModal title={story.title} />}>
      <EmptyState
        illustration="emptyStories"
        title={t('reader.emptyTitle')}
        message={t('editor.emptyMessage')}
        action={{ label: t('editor.addPage'), onPress: () => navigation.popTo('StoryEditor', { storyId }) }}
      />
    </Screen>
  );
}
