import { Image } from 'expo-image';

import { useServices } from '../hooks/useServices';

/** An image file in the document directory, such as an artwork's `thumbnailUri`. */
export function StoredImage({ path, ...imageProps }) {
  const { files } = useServices();
  return <Image source={{ uri: files.getUri(path) }} recyclingKey={path} cachePolicy="memory" alt="" {...imageProps} />;
}
