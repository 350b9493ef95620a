import { readFileSync } from 'node:fs';

import { FakeFonts } from '../../dev/services/FakeFonts';
import { getRectanglePath } from '../../src/engine/export/shapes';

const readFontFile = (path) => new Uint8Array(readFileSync(require.resolve(`@expo-google-fonts/${path}.ttf`)));

/** Creates a fonts service with the app's real fonts. `hasEmoji` adds a stand-in for the system's emoji font. */
export function createTestFonts({ hasEmoji = false } = {}) {
  return new FakeFonts({
    Fredoka_600SemiBold: readFontFile('fredoka/600SemiBold/Fredoka_600SemiBold'),
    Nunito_600SemiBold: readFontFile('nunito/600SemiBold/Nunito_600SemiBold'),
    Nunito_800ExtraBold: readFontFile('nunito/800ExtraBold/Nunito_800ExtraBold'),
    ...(hasEmoji && { Emoji: readFontFile('noto-color-emoji/400Regular/NotoColorEmoji_400Regular') }),
  });
}

let sourceCount = 0;

/** Creates an `ExportSource` that has the suggested colors of `page`. */
export function createSource(page, fields) {
  sourceCount += 1;
  return { key: `source-${sourceCount}`, title: 'Dragon', loadPage: async () => page, ...fields };
}

/** Creates an `ExportJob` with small rasters. */
export const createJob = (output, sources, fields) => ({
  output,
  sources,
  title: 'Dragon',
  isColored: false,
  longEdge: 256,
  paperSize: 'letter',
  labels: { name: 'Name:', belongsTo: 'This book belongs to' },
  ...fields,
});

/** Creates a rectangular region with rectangular holes. */
export function createRegion(bounds, { holes = [], suggestedColor = null } = {}) {
  const area = holes.reduce((sum, hole) => sum - hole[2] * hole[3], bounds[2] * bounds[3]);
  return {
    path: [bounds, ...holes].map((rectangle) => getRectanglePath(rectangle)).join(''),
    bounds,
    area,
    suggestedColor,
  };
}
