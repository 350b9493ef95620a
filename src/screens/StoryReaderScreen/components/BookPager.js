import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BookCover, COVER_ASPECT_RATIO } from '../../../components/BookCover';
import { Chip } from '../../../components/Chip';
import { ArtworkCache } from '../../../engine/export/ArtworkCache';
import { useServices } from '../../../hooks/useServices';
import { ContentPage, EndPage } from './BookPages';
import { PageImage } from './PageImage';

const BOOK_MARGIN = 14;
const MIN_BOOK_WIDTH = 200;
/** Only the pages this close to the current one are rendered, so that memory does not grow with a story's length. */
const RENDERED_PAGE_DISTANCE = 1;

function getBookWidth({ width, height }) {
  const fittingWidth = Math.min(width - 2 * BOOK_MARGIN, (height - 3 * BOOK_MARGIN) * COVER_ASPECT_RATIO);
  return Math.max(MIN_BOOK_WIDTH, fittingWidth);
}

/** The cover, the story's pages and the end page, which a swipe turns. */
export function BookPager({ pagerRef, story, pages, position, onPageSelected, onExport }) {
  const { t } = useTranslation('library');
  const services = useServices();
  const isFocused = useIsFocused();
  const [artworkCache] = useState(() => new ArtworkCache(services));
  const [width, setWidth] = useState(MIN_BOOK_WIDTH);
  const frameProps = { storyId: story.id, width };

  // The cache is also emptied while the Studio or an export, which need the memory, covers the reader.
  useEffect(() => () => void artworkCache.releaseArtwork(), [artworkCache, isFocused]);

  const renderImage = ({ artwork }) => <PageImage artwork={artwork} artworkCache={artworkCache} />;
  const bookPages = [
    <BookCover key="cover" story={story} width={width}>
      {renderImage(pages[0])}
    </BookCover>,
    ...pages.map((page) => (
      <ContentPage key={page.artworkId} page={page} {...frameProps}>
        {renderImage(page)}
      </ContentPage>
    )),
    <EndPage key="end" {...frameProps}>
      <Chip label={t('actions.makeBook')} icon="print-outline" onPress={onExport} />
    </EndPage>,
  ];

  return (
    <View style={styles.pager} onLayout={(event) => setWidth(getBookWidth(event.nativeEvent.layout))}>
      <services.Pager ref={pagerRef} onPageSelected={onPageSelected} style={styles.pager}>
        {bookPages.map((bookPage, index) => (
          <View key={bookPage.key} collapsable={false} style={styles.page}>
            {Math.abs(index - position) <= RENDERED_PAGE_DISTANCE && bookPage}
          </View>
        ))}
      </services.Pager>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { width: '100%', height: '100%', paddingBottom: BOOK_MARGIN, alignItems: 'center', justifyContent: 'center' },
});
