import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { SelectionRing } from '../../../components/SelectionRing';
import { StoredImage } from '../../../components/StoredImage';
import { TemplateImage } from '../../../components/TemplateImage';
import { theme } from '../../../constants/theme';

const TILE_SIZE = 66;
const TILE_MARGIN = 7;
export const TILE_STRIDE = TILE_SIZE + 2 * TILE_MARGIN;

function PageThumbnail({ source, pageNumber }) {
  return (
    <>
      {source.template ? (
        <TemplateImage template={source.template} style={styles.image} />
      ) : (
        <StoredImage path={source.thumbnailUri} style={styles.image} />
      )}
      <View style={styles.number}>
        <AppText variant="captionBold" color="textInverse" maxFontSizeMultiplier={1.2}>
          {pageNumber}
        </AppText>
      </View>
    </>
  );
}

/** The thumbnail of a book's page or, without `source`, of its cover. */
export function BookPageTile({ source, index, isSelected, onPress }) {
  const { t } = useTranslation('export');
  const label = source ? t('book.page', { pageNumber: index + 1, title: source.title }) : t('book.cover');
  return (
    <PressableScale role="radio" label={label} aria-checked={isSelected} onPress={onPress} style={styles.tile}>
      {source ? <PageThumbnail source={source} pageNumber={index + 1} /> : <Icon name="book" size={28} />}
      {isSelected && <SelectionRing />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    marginHorizontal: TILE_MARGIN,
    borderRadius: theme.radii.card,
    backgroundColor: theme.tints.yellow,
    alignItems: 'center',
    justifyContent: 'center',
    ...theme.shadows.card,
  },
  image: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: theme.radii.card },
  number: {
    position: 'absolute',
    right: 3,
    bottom: 3,
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 5,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.text,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
