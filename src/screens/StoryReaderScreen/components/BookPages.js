import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { COVER_ASPECT_RATIO } from '../../../components/BookCover';
import { CharacterStack } from '../../../components/CharacterStack';
import { Illustration } from '../../../components/EmptyState';
import { formatList } from '../../../constants/formatting';
import { getRecordColors } from '../../../constants/recordColors';
import { theme } from '../../../constants/theme';
import { fitBounds } from '../../../engine/export/drawing';
import { selectStoryCharacters } from '../../../store/storiesSlice';

const SHORT_CAPTION_LENGTH = 70;

/** A sheet of paper inside the story's cover. Its lengths are fractions of `width`, as the cover's are. */
function PageFrame({ storyId, width, children }) {
  const { cover, spine } = getRecordColors(storyId);
  const getCorners = (ratio) => ({ borderTopRightRadius: width * ratio, borderBottomRightRadius: width * ratio });
  return (
    <View style={[styles.cover, getCorners(0.08), { width, backgroundColor: cover }]}>
      <View style={[styles.spine, { width: width * 0.025, backgroundColor: spine }]} />
      <View style={[styles.paper, getCorners(0.062), { margin: width * 0.018, marginLeft: 0, padding: width * 0.04 }]}>
        {children}
      </View>
    </View>
  );
}

/** A page of the open book: `children`, which fills a frame with the artwork's aspect ratio, above the caption. */
export function ContentPage({ storyId, page: { artwork, caption }, width, children }) {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const [left, top, pictureWidth, height] = fitBounds(artwork, [0, 0, area.width, area.height]);
  const fontSize = Math.max(14, width * (caption.length <= SHORT_CAPTION_LENGTH ? 0.06 : 0.047));
  return (
    <PageFrame storyId={storyId} width={width}>
      <View style={styles.pictureArea} onLayout={(event) => setArea(event.nativeEvent.layout)}>
        <View
          accessible
          role="img"
          aria-label={artwork.title}
          style={[styles.picture, { left, top, width: pictureWidth, height }]}
        >
          {children}
        </View>
      </View>
      {caption !== '' && (
        <View style={[styles.caption, { minHeight: width * 0.32 }]}>
          <AppText align="center" style={{ fontFamily: theme.fonts.heading, fontSize, lineHeight: fontSize * 1.3 }}>
            {caption.replace(/\s+/g, ' ')}
          </AppText>
        </View>
      )}
    </PageFrame>
  );
}

/** The last page of the open book, with the story's characters. */
export function EndPage({ storyId, width, children }) {
  const { t } = useTranslation('stories');
  const characters = useSelector((state) => selectStoryCharacters(state, storyId));
  return (
    <PageFrame storyId={storyId} width={width}>
      <View style={styles.ending}>
        {characters.length > 0 ? (
          <CharacterStack characters={characters} size={width * 0.32} />
        ) : (
          <Illustration name="emptyStories" heightRatio={0.2} />
        )}
        <AppText variant="title" allowFontScaling={false} style={{ fontSize: width * 0.14, lineHeight: width * 0.17 }}>
          {t('reader.end')}
        </AppText>
        {characters.length > 0 && (
          <AppText color="textSecondary" align="center" numberOfLines={2}>
            {t('starring', { names: formatList(characters.map(({ name }) => name)) })}
          </AppText>
        )}
        {children}
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO, borderRadius: 8, flexDirection: 'row', ...theme.shadows.raised },
  spine: { borderTopLeftRadius: 8, borderBottomLeftRadius: 8 },
  paper: { flex: 1, backgroundColor: theme.colors.card },
  pictureArea: { flex: 1 },
  picture: { position: 'absolute', borderRadius: theme.radii.tile, overflow: 'hidden' },
  caption: { paddingTop: 10, justifyContent: 'center' },
  ending: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12 },
});
