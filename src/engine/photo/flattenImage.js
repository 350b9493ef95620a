import { ImageFormat, Skia } from '@shopify/react-native-skia';

const JPEG_QUALITY = 92;

/** Draws an encoded image over white and returns JPEG bytes. A JPEG encoder alone turns transparency black. */
export function flattenImage(imageBytes) {
  const data = Skia.Data.fromBytes(imageBytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  const surface = Skia.Surface.Make(image.width(), image.height());
  surface.getCanvas().clear(Skia.Color('white'));
  surface.getCanvas().drawImage(image, 0, 0);
  const snapshot = surface.makeImageSnapshot();
  const jpegBytes = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);

  [snapshot, surface, image, data].forEach((skiaObject) => skiaObject.dispose());
  return jpegBytes;
}
