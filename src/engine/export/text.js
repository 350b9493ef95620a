import { Skia, TextAlign } from '@shopify/react-native-skia';

import { theme } from '../../constants/theme';
import { withDisposables } from '../skiaObjects';

/**
 * @typedef {object} TextBlock Text that wraps, shrinks until it fits, and is centered in `bounds`.
 * @property {string} text
 * @property {import('../geometry').Bounds} bounds
 * @property {string} fontFamily One of `theme.fonts`.
 * @property {number} maxFontSize
 * @property {string} color
 */

const LINE_HEIGHT_RATIO = 1.2;
const FONT_SIZE_STEP_RATIO = 0.93;
/** Below this fraction of `maxFontSize`, a word wider than the bounds is broken instead of shrunk further. */
const MIN_UNBROKEN_WORD_RATIO = 0.45;

const fontsByService = new WeakMap();

/** Loads the files of the fonts service once. Resolves with `{fontFiles, provider}`. */
export async function loadFonts(fontsService) {
  if (!fontsByService.has(fontsService)) {
    const fontFiles = await fontsService.readFontFiles();
    const provider = Skia.TypefaceFontProvider.Make();
    for (const [fontFamily, bytes] of Object.entries(fontFiles)) {
      provider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes)), fontFamily);
    }
    fontsByService.set(fontsService, { fontFiles, provider });
  }
  return fontsByService.get(fontsService);
}

/** Lists the families tried for a glyph before the system's. The bold font has the accents that the heading font lacks. */
export const listFontFamilies = (fontFamily) => [fontFamily, theme.fonts.bold];

const normalizeText = (text) =>
  text
    .normalize('NFC')
    .trim()
    .replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '));

function createParagraph(fonts, { text, bounds, fontFamily, color }, fontSize) {
  const fontFamilies = [...listFontFamilies(fontFamily), ...Object.keys(fonts.fontFiles)];
  const paragraph = Skia.ParagraphBuilder.Make({ textAlign: TextAlign.Center }, fonts.provider)
    .pushStyle({
      color: Skia.Color(color),
      fontFamilies,
      fontSize,
      heightMultiplier: LINE_HEIGHT_RATIO,
      halfLeading: true,
    })
    .addText(normalizeText(text))
    .build();
  paragraph.layout(bounds[2]);
  return paragraph;
}

/** Lays out `block` at the largest font size that fits. The caller disposes `paragraph`. */
function fitText(fonts, block) {
  const [, y, width, height] = block.bounds;
  for (let fontSize = block.maxFontSize; ; fontSize *= FONT_SIZE_STEP_RATIO) {
    const paragraph = createParagraph(fonts, block, fontSize);
    const mayBreakWords = fontSize < block.maxFontSize * MIN_UNBROKEN_WORD_RATIO;
    const isFitting = paragraph.getHeight() <= height && (mayBreakWords || paragraph.getMinIntrinsicWidth() <= width);
    if (isFitting || fontSize < 1) return { paragraph, fontSize, top: y + (height - paragraph.getHeight()) / 2 };
    paragraph.dispose();
  }
}

/** @param {TextBlock} block */
export function drawText(canvas, fonts, block) {
  const { paragraph, top } = fitText(fonts, block);
  withDisposables((track) => track(paragraph).paint(canvas, block.bounds[0], top));
}

/**
 * Returns the layout that `drawText` would draw, for a renderer that cannot wrap text.
 * @param {TextBlock} block
 * @returns {{fontSize: number, lines: {text: string, baseline: number}[]}}
 */
export function breakLines(fonts, block) {
  const { paragraph, fontSize, top } = fitText(fonts, block);
  const metrics = withDisposables((track) => track(paragraph).getLineMetrics());
  const text = normalizeText(block.text);
  const lines = metrics.map(({ startIndex, baseline }, lineIndex) => ({
    text: text.slice(startIndex, metrics[lineIndex + 1]?.startIndex).trim(),
    baseline: top + baseline,
  }));
  return { fontSize, lines };
}
