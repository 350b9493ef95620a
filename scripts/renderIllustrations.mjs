// Renders the SVG sources of the illustrations, sample art, app icon and splash image to the PNG files in assets/.
import { mkdir, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const ASSET_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets');
const OUTPUT_DIRECTORY = path.join(ASSET_DIRECTORY, 'illustrations');
const SOURCE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sources');
const TEMPLATE_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server/tintling/templates/sources');

const ILLUSTRATION_SIZE_PX = 600;
const SAMPLE_SIZE_PX = 640;
const ICON_SIZE_PX = 1024;
const NON_OUTLINE_FILL_PATTERN = /fill="#(?!221F33)[0-9A-F]{6}"/gi;

const SAMPLE_TEMPLATES = {
  dragon: 'fantasy/reading-dragon.svg',
  whale: 'ocean/happy-whale.svg',
  fox: 'animals/forest-fox.svg',
  rocket: 'vehicles-space/moon-rocket.svg',
  mandala: 'mandalas/lotus-mandala.svg',
};

function rasterizeSvg(svgText, sizePx) {
  return sharp(Buffer.from(svgText)).resize(sizePx, sizePx);
}

async function writePalettePng(image, outputPath) {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ palette: true }).toFile(outputPath);
}

async function renderDirectory(directoryName) {
  for (const fileName of await readdir(path.join(SOURCE_DIRECTORY, directoryName))) {
    const svgText = await readFile(path.join(SOURCE_DIRECTORY, directoryName, fileName), 'utf8');
    const outputPath = path.join(OUTPUT_DIRECTORY, directoryName, `${path.parse(fileName).name}.png`);
    await writePalettePng(rasterizeSvg(svgText, ILLUSTRATION_SIZE_PX), outputPath);
  }
}

async function renderSamples() {
  for (const [name, templatePath] of Object.entries(SAMPLE_TEMPLATES)) {
    const coloredSvg = await readFile(path.join(TEMPLATE_DIRECTORY, templatePath), 'utf8');
    const lineArtSvg = coloredSvg.replace(NON_OUTLINE_FILL_PATTERN, 'fill="#FFFFFF"');
    const outputStem = path.join(OUTPUT_DIRECTORY, 'samples', name);
    await writePalettePng(rasterizeSvg(coloredSvg, SAMPLE_SIZE_PX), `${outputStem}-colored.png`);
    await writePalettePng(rasterizeSvg(lineArtSvg, SAMPLE_SIZE_PX), `${outputStem}-line-art.png`);
  }
}

async function renderBrandImage(name, { isOpaque }) {
  const svgText = await readFile(path.join(SOURCE_DIRECTORY, 'brand', `${name}.svg`), 'utf8');
  await rasterizeSvg(svgText, ICON_SIZE_PX)
    .flatten(isOpaque)
    .toFile(path.join(ASSET_DIRECTORY, `${name}.png`));
}

await renderDirectory('spots');
await renderDirectory('examples');
await renderDirectory('avatars');
await renderSamples();
// The App Store rejects an icon that has an alpha channel.
await renderBrandImage('icon', { isOpaque: true });
await renderBrandImage('adaptive-icon', { isOpaque: false });
await renderBrandImage('splash-icon', { isOpaque: false });
