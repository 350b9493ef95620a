import { NotoColorEmoji_400Regular } from '@expo-google-fonts/noto-color-emoji/400Regular';
import { Asset } from 'expo-asset';

import { FONT_ASSETS } from '../../src/constants/fontAssets';

async function fetchFontFile([fontFamily, assetModule]) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return [fontFamily, new Uint8Array(await response.arrayBuffer())];
}

/** A stand-in for the fonts service. It adds an emoji font, because CanvasKit has no system fonts. */
export class FakeBrowserFonts {
  async readFontFiles() {
    const fontAssets = Object.entries({ ...FONT_ASSETS, NotoColorEmoji_400Regular });
    return Object.fromEntries(await Promise.all(fontAssets.map(fetchFontFile)));
  }
}
