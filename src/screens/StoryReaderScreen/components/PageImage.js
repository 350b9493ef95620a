import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { StoredImage } from '../../../components/StoredImage';
import { createArtworkDrawing, renderJpegUri } from '../../../engine/export/drawing';
import { readPage } from '../../../engine/storage/artworkFiles';
import { useServices } from '../../../hooks/useServices';

const IMAGE_LONG_EDGE_PX = 1400;

/** Fills its parent with an artwork: the thumbnail at once, then a rendering that is sharp at full-screen size. */
export function PageImage({ artwork: { id, thumbnailUri }, artworkCache }) {
  const services = useServices();
  // The thumbnail's path changes with each edit, so it identifies the artwork's version.
  const source = { key: thumbnailUri, artworkId: id, loadPage: () => readPage(services, id) };
  const renderImage = (artwork) =>
    renderJpegUri(services.rasterizer, createArtworkDrawing(artwork), IMAGE_LONG_EDGE_PX);
  const { data: uri } = useQuery({
    queryKey: ['readerImage', thumbnailUri],
    queryFn: ({ signal }) => artworkCache.runWithArtwork(source, { isColored: true, signal }, renderImage),
    staleTime: Infinity,
    gcTime: 0,
    networkMode: 'always',
  });
  return (
    <>
      <StoredImage path={thumbnailUri} style={StyleSheet.absoluteFill} />
      {uri && <Image source={{ uri }} alt="" cachePolicy="none" transition={150} style={StyleSheet.absoluteFill} />}
    </>
  );
}
