import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

/** Decodes PNG bytes or a `data:` URI to `{width, height, pixels, getPixel(x, y)}`, where a pixel is `[r, g, b, a]`. */
export function decodeImage(source) {
  const data = typeof source === 'string' ? Skia.Data.fromBase64(source.split(',')[1]) : Skia.Data.fromBytes(source);
  const image = Skia.Image.MakeImageFromEncoded(data);
  const [width, height] = [image.width(), image.height()];
  const pixels = image.readPixels(0, 0, {
    width,
    height,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();

  function getPixel(x, y) {
    const offset = 4 * (Math.floor(y) * width + Math.floor(x));
    return [...pixels.subarray(offset, offset + 4)];
  }

  return { width, height, pixels, getPixel };
}
