import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { FONT_ASSETS } from '../constants/fontAssets';

async function readFontFile([fontFamily, assetModule]) {
  // On Android this copies the font out of the APK. It uses no network in a release build.
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  return [fontFamily, await new File(localUri).bytes()];
}

/** Creates the adapter that reads the bundled fonts for exports. Emoji and other scripts come from the system's fonts. */
export function createFonts() {
  return {
    /** Resolves with the bytes of each font by its family name. */
    readFontFiles: async () => Object.fromEntries(await Promise.all(Object.entries(FONT_ASSETS).map(readFontFile))),
  };
}
