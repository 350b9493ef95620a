import { Skia } from '@shopify/react-native-skia';

const BYTES_PER_PIXEL = 4;

/** Counts the bytes in the surfaces and images that are created and not yet disposed, until `stop` is called. */
export function trackRasterMemory() {
  const memory = { byteCount: 0, peakByteCount: 0 };

  function trackRaster(raster) {
    const byteCount = raster.width() * raster.height() * BYTES_PER_PIXEL;
    memory.byteCount += byteCount;
    memory.peakByteCount = Math.max(memory.peakByteCount, memory.byteCount);
    const dispose = raster.dispose.bind(raster);
    raster.dispose = () => {
      memory.byteCount -= byteCount;
      dispose();
    };
    if (raster.makeImageSnapshot) trackFactory(raster, 'makeImageSnapshot');
    return raster;
  }

  function trackFactory(owner, methodName) {
    const createRaster = owner[methodName];
    owner[methodName] = (...methodArguments) => trackRaster(createRaster.apply(owner, methodArguments));
    return () => (owner[methodName] = createRaster);
  }

  const restoreCallbacks = [
    trackFactory(Skia.Surface, 'Make'),
    trackFactory(Skia.Image, 'MakeImage'),
    trackFactory(Skia.Image, 'MakeImageFromEncoded'),
  ];
  memory.stop = () => restoreCallbacks.forEach((restore) => restore());
  return memory;
}
