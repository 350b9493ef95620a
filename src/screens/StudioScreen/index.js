import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useEditor } from '../../components/DrawingCanvas';
import { MissingRecord } from '../../components/MissingRecord';
import { theme } from '../../constants/theme';
import { getArtworkDirectory } from '../../engine/storage/artworkFiles';
import { selectArtwork } from '../../store/artworksSlice';
import { StudioError, StudioLoading } from './components/StudioPlaceholders';
import { Workspace } from './components/Workspace';
import { useOpenArtwork } from './useArtworkAutosave';

function ArtworkLoader({ artwork }) {
  const { t } = useTranslation('studio');
  useOpenArtwork(artwork.id);
  const { editor, error, rebuildProgress, retryOpening } = useEditor(getArtworkDirectory(artwork.id));

  if (error) {
    const action = { label: t('common:retry'), onPress: retryOpening };
    return <StudioError title={t('errors.openTitle')} message={t('errors.openMessage')} action={action} />;
  }
  return (
    <View style={styles.backdrop}>
      {editor ? (
        <Workspace editor={editor} artwork={artwork} />
      ) : (
        <StudioLoading artwork={artwork} rebuildProgress={rebuildProgress} />
      )}
    </View>
  );
}

/** Colors the artwork `route.params.artworkId`. */
export function StudioScreen({ route }) {
  const artwork = useSelector((state) => selectArtwork(state, route.params.artworkId));
  if (!artwork) return <MissingRecord namespace="studio" />;
  return <ArtworkLoader key={artwork.id} artwork={artwork} />;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: theme.colors.studioBackdrop },
});
