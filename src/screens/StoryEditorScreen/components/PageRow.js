import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PressableScale } from '../../../components/PressableScale';
import { StoredImage } from '../../../components/StoredImage';
import { theme } from '../../../constants/theme';

const THUMBNAIL_SIZE = 92;
const CARD_PADDING = 8;
const ROW_GAP = 10;

/** The height of a `PageRow` with the gap below it. */
export const PAGE_ROW_HEIGHT = THUMBNAIL_SIZE + 2 * CARD_PADDING + ROW_GAP;

/** A story page: its picture, its caption, a menu and a drag handle. */
export function PageRow({ page: { artwork, caption }, pageNumber, dragGesture, onColor, onEditCaption, onOpenMenu }) {
  const { t } = useTranslation('stories');
  return (
    <Card style={styles.card}>
      <PressableScale label={t('page.colorLabel', { pageNumber, title: artwork.title })} onPress={onColor}>
        <StoredImage path={artwork.thumbnailUri} style={styles.thumbnail} />
        <View style={styles.pageNumber}>
          <AppText variant="captionBold" color="textInverse">
            {pageNumber}
          </AppText>
        </View>
      </PressableScale>
      <PressableScale
        label={t('page.captionLabel', { pageNumber })}
        accessibilityHint={caption}
        onPress={onEditCaption}
        style={styles.caption}
      >
        <AppText color={caption ? 'text' : 'textSecondary'} numberOfLines={3} style={styles.captionText}>
          {caption || t('page.captionPlaceholder')}
        </AppText>
      </PressableScale>
      <View>
        <IconButton
          icon="ellipsis-horizontal"
          iconSize={18}
          variant="plain"
          label={t('page.menuLabel', { pageNumber })}
          onPress={onOpenMenu}
        />
        {/* A screen reader reorders through the menu. */}
        <GestureDetector gesture={dragGesture}>
          <View testID="drag-handle" style={styles.handle}>
            <Icon name="reorder-three" size={24} color="textSecondary" />
          </View>
        </GestureDetector>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: CARD_PADDING, paddingLeft: CARD_PADDING, paddingRight: 2, flexDirection: 'row' },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
  pageNumber: {
    position: 'absolute',
    top: -2,
    left: -2,
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: 6,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.text,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { flex: 1, paddingLeft: 14, justifyContent: 'center' },
  // Three lines fit the thumbnail's height at the largest font scale.
  captionText: { fontSize: 15, lineHeight: 20 },
  handle: { width: theme.minTouchSize, height: theme.minTouchSize, alignItems: 'center', justifyContent: 'center' },
});
