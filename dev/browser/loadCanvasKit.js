import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';

/** Loads Skia's WebAssembly build. Skia's modules read it when they are imported, so this must finish first. */
export const loadCanvasKit = () => LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
