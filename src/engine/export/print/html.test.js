import { createColumnPage, createEngineServices } from '../../../../test/engine/fixtures';
import { trackRasterMemory } from '../../../../test/engine/rasterMemory';
import { decodeImage } from '../../../../test/export/decodeImage';
import { createJob, createSource, createTestFonts } from '../../../../test/export/fixtures';
import { getUnionBounds } from '../../geometry';
import { createBlankPage } from '../../page';
import { ArtworkCache } from '../ArtworkCache';
import { renderExportHtml } from '../renderExport';
import { createPageSheet } from './pageSheet';
import { getPrintLongEdge, getRegionPaperSize, PAPER_SIZES } from './paper';

const cache = new ArtworkCache({ ...createEngineServices(), fonts: createTestFonts() });
const landscapePage = createColumnPage(['#FF0000', null]);
const portraitPage = createBlankPage(1024, 1448);

const createSources = (count, page = landscapePage) => Array.from({ length: count }, () => createSource(page));
const renderHtml = (output, sources, fields) => renderExportHtml(cache, createJob(output, sources, fields));
const listMatches = (html, pattern) => [...html.matchAll(pattern)].map((match) => match[1]);
const listTexts = (html) => listMatches(html, /<text [^>]*>(.*?)<\/text>/g);
const listImageUris = (html) => listMatches(html, /<image [^>]*href="([^"]*)"/g);
const listSheetHeights = (html) => listMatches(html, /<svg viewBox="0 0 \d+ (\d+)"/g).map(Number);

afterEach(() => cache.releaseArtwork());

test('a book has one sheet for each artwork, in order, with its caption and number', async () => {
  const sources = ['First', 'Second'].map((caption) => createSource(portraitPage, { caption }));

  const html = await renderHtml('pdfBook', sources);

  expect(html.split('<section>').slice(1).map(listTexts)).toEqual([
    ['First', '1'],
    ['Second', '2'],
  ]);
});

test('a cover with the title and the owner line comes before the pages', async () => {
  const html = await renderHtml('pdfBook', createSources(1), { hasCover: true });

  expect(html.split('<section>').slice(1).map(listTexts)).toEqual([['Dragon', 'This book belongs to'], ['1']]);
});

test.each(['letter', 'a4'])('a sheet is shorter than %s paper, so no blank page follows it', async (paperSize) => {
  const html = await renderHtml('pdfPage', createSources(1, portraitPage), { paperSize });

  expect(listSheetHeights(html)[0]).toBeLessThan(PAPER_SIZES[paperSize].height - 10);
});

test('a page break comes only between sheets, never after the last', async () => {
  const html = await renderHtml('pdfBook', createSources(2));

  expect(html.split('\n').filter((line) => line.includes('break-'))).toEqual([
    'section + section { page-break-before: always; }',
  ]);
});

test('every image and font is embedded, because iOS loads no file into the page', async () => {
  const html = await renderHtml('pdfPage', createSources(1), { isColored: true });

  const uriPrefixes = listMatches(html, /(?:href="|src="|url\()([^,")]*)/g);
  expect([...new Set(uriPrefixes)]).toEqual(['data:font/ttf;base64', 'data:image/jpeg;base64']);
});

test('a colored page embeds its colors', async () => {
  const html = await renderHtml('pdfPage', createSources(1), { isColored: true });

  const [red, green] = decodeImage(listImageUris(html)[0]).getPixel(20, 20);
  expect(red - green).toBeGreaterThan(245);
});

test('a blank page is only a vector', async () => {
  const html = await renderHtml('pdfPage', createSources(1));

  expect(html).toContain(`d="${landscapePage.outlinePath}"`);
  expect(listImageUris(html)).toEqual([]);
});

test("a sticker's transparent corner is white on a sheet, not black", async () => {
  const html = await renderHtml('stickerSheet', createSources(1), { stickerSize: 'medium' });

  expect(Math.min(...decodeImage(listImageUris(html)[0]).getPixel(0, 0))).toBeGreaterThan(245);
});

test('a sheet of 24 stickers embeds the image once', async () => {
  const html = await renderHtml('stickerSheet', createSources(1), { stickerSize: 'small' });

  expect([listImageUris(html).length, html.match(/<use /g).length]).toEqual([1, 23]);
});

test.each([
  ['landscape', landscapePage, true],
  ['portrait', portraitPage, false],
])('only landscape art is turned: %s', async (_, page, isRotated) => {
  const html = await renderHtml('pdfPage', createSources(1, page));

  expect(html.includes('rotate(-90)')).toBe(isRotated);
});

test.each([landscapePage, portraitPage])('a $width x $height page stays half an inch from the edges', (page) => {
  const job = createJob('pdfBook', [createSource(page, { caption: 'Hello' })], { hasTitles: true, hasNameLine: true });

  const sheet = createPageSheet({ page, colorLayer: null }, { ...job, sourceIndex: 0 });

  const [x, y, width, height] = getUnionBounds([sheet.outline, ...sheet.textBlocks].map((part) => part.bounds));
  expect(Math.min(x, y, sheet.width - x - width, sheet.height - y - height)).toBeCloseTo(36);
});

test('markup characters in a title and a caption stay text', async () => {
  const text = `</text> & "a/b" 'c'`;
  const escapedText = '&lt;/text&gt; &amp; &quot;a/b&quot; &#39;c&#39;';
  const source = createSource(portraitPage, { title: text, caption: text });

  const html = await renderHtml('pdfPage', [source], { title: text, hasTitles: true });

  expect([...listMatches(html, /<title>(.*)<\/title>/g), ...listTexts(html)]).toEqual(Array(3).fill(escapedText));
});

test('a longer book holds no more raster memory than one page does', async () => {
  async function measurePeakByteCount(pageCount) {
    const memory = trackRasterMemory();
    await renderHtml('pdfBook', createSources(pageCount), { isColored: true });
    await cache.releaseArtwork();
    memory.stop();
    return memory.peakByteCount;
  }

  expect(await measurePeakByteCount(4)).toBe(await measurePeakByteCount(1));
});

test('an aborted book loads no further page', async () => {
  const controller = new AbortController();
  const loadPage = jest.fn();
  const job = createJob('pdfBook', [createSource(portraitPage), createSource(portraitPage, { loadPage })]);

  const result = renderExportHtml(cache, job, { signal: controller.signal, onProgress: () => controller.abort() });

  await expect(result).rejects.toThrow('aborted');
  expect(loadPage).not.toHaveBeenCalled();
});

test('a book of more than 40 pages gets smaller rasters', () => {
  expect([1, 40, 100].map(getPrintLongEdge)).toEqual([2048, 2048, 1295]);
});

test('the paper size follows the region, and is A4 when that is unknown', () => {
  expect(['US', 'CA', 'DE', 'JP', null].map(getRegionPaperSize)).toEqual(['letter', 'letter', 'a4', 'a4', 'a4']);
});
