import { ImageFormat, Skia } from '@shopify/react-native-skia';

import { withDisposables } from '../skiaObjects';

const JPEG_QUALITY = 92;

/** Draws an encoded image over white and returns JPEG bytes. A JPEG encoder alone turns transparency black. */
export function flattenImage(imageBytes) {
  return withDisposables((track) => {
    const image = track(Skia.Image.MakeImageFromEncoded(track(Skia.Data.fromBytes(imageBytes))));
    const surface = track(Skia.Surface.Make(image.width(), image.height()));
    surface.getCanvas().clear(Skia.Color('white'));
    surface.getCanvas().drawImage(image, 0, 0);
    return track(surface.makeImageSnapshot()).encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
  });
}
