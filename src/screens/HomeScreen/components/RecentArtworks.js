import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { PressableScale } from '../../../components/PressableScale';
import { StoredImage } from '../../../components/StoredImage';
import { theme } from '../../../constants/theme';
import { selectArtworks } from '../../../store/artworksSlice';
import { Shelf } from './Shelf';

const MAX_ARTWORK_COUNT = 8;

/** The most recently edited artworks. Renders nothing without any. */
export function RecentArtworks() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const artworks = useSelector(selectArtworks);
  if (artworks.length === 0) return null;

  const renderTile = ({ id, title, thumbnailUri }, size) => (
    <PressableScale
      key={id}
      label={title}
      onPress={() => navigation.navigate('Studio', { artworkId: id })}
      style={styles.tile}
    >
      <StoredImage path={thumbnailUri} style={[styles.image, { width: size, height: size }]} />
    </PressableScale>
  );
  return (
    <Shelf
      title={t('recentWorks')}
      onSeeAll={() => navigation.navigate('Library')}
      items={artworks.slice(0, MAX_ARTWORK_COUNT)}
      renderTile={renderTile}
    />
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: theme.radii.card, backgroundColor: theme.colors.card, ...theme.shadows.card },
  image: { borderRadius: theme.radii.card },
});
