import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { getRecordColors } from '../constants/recordColors';
import { theme } from '../constants/theme';
import { selectStoryPages } from '../store/storiesSlice';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { StoredImage } from './StoredImage';

/** A cover's width divided by its height. */
export const COVER_ASPECT_RATIO = 0.76;

const SHORT_TITLE_LENGTH = 28;

/** A story as a closed book, with its title and first picture. `children` replaces the picture's thumbnail. */
export function BookCover({ story, width, style, children }) {
  const thumbnailUri = useSelector((state) => selectStoryPages(state, story.id)[0]?.artwork.thumbnailUri);
  const { tint, cover, spine } = getRecordColors(story.id);
  // Every length is a percentage of the width, so that the cover looks the same at any size.
  const unit = width / 100;
  const isTitleLong = story.title.length > SHORT_TITLE_LENGTH;
  const fontSize = (isTitleLong ? 8 : 11.5) * unit;
  const corners = { borderRadius: 3 * unit, borderTopRightRadius: 8 * unit, borderBottomRightRadius: 8 * unit };
  const thumbnail = thumbnailUri ? (
    <StoredImage path={thumbnailUri} style={StyleSheet.absoluteFill} />
  ) : (
    <Icon name="sparkles" size={30 * unit} style={{ color: spine }} />
  );

  return (
    <View aria-hidden style={[styles.book, corners, { width, paddingRight: 3 * unit }, style]}>
      <View style={[styles.cover, corners, { backgroundColor: cover }]}>
        <View style={{ width: 8 * unit, backgroundColor: spine }} />
        <View style={[styles.face, { padding: 8 * unit, paddingTop: 2 * unit }]}>
          <View style={styles.title}>
            <AppText
              align="center"
              numberOfLines={isTitleLong ? 4 : 3}
              allowFontScaling={false}
              style={{ fontFamily: theme.fonts.heading, fontSize, lineHeight: fontSize * 1.15 }}
            >
              {story.title}
            </AppText>
          </View>
          <View style={[styles.picture, { borderRadius: 8 * unit, borderWidth: 2.5 * unit, backgroundColor: tint }]}>
            {children ?? thumbnail}
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  book: { aspectRatio: COVER_ASPECT_RATIO, backgroundColor: theme.colors.card, ...theme.shadows.raised },
  cover: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  face: { flex: 1 },
  title: { flex: 1, justifyContent: 'center' },
  picture: {
    aspectRatio: 1,
    borderColor: theme.colors.card,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
