import { createColumnPage, createEngineServices } from '../../../test/engine/fixtures';
import { decodeImage } from '../../../test/export/decodeImage';
import { createJob, createRegion, createSource, createTestFonts } from '../../../test/export/fixtures';
import { theme } from '../../constants/theme';
import { containsPoint, expandBounds } from '../geometry';
import { ArtworkCache } from './ArtworkCache';
import { CARD_LAYOUTS } from './card/cardDrawing';
import { sanitizeFileName } from './fileName';
import { renderExportPng } from './renderExport';
import { getRectanglePath } from './shapes';
import { segmentPage } from './sticker/segmentation';
import { breakLines, loadFonts } from './text';

const services = { ...createEngineServices(), fonts: createTestFonts({ hasEmoji: true }) };
const cache = new ArtworkCache(services);
const columnSource = createSource(createColumnPage(['#FF0000', null]));

const WHITE = [255, 255, 255, 255];
const INK = [0x22, 0x1f, 0x33, 255];

const renderImage = async (output, source, fields) =>
  decodeImage(await renderExportPng(cache, createJob(output, [source], fields)));
const listAlphas = ({ pixels }) => [...new Set(pixels.filter((_, offset) => offset % 4 === 3))];
const readRow = (image, y) => Array.from({ length: image.width }, (_, x) => image.getPixel(x, y));

afterAll(() => cache.releaseArtwork());

describe('PNG', () => {
  test('every pixel is opaque', async () => {
    const image = await renderImage('png', columnSource, { isColored: true });

    expect(listAlphas(image)).toEqual([255]);
  });

  test('the outline is drawn at the full size, with no blur from scaling', async () => {
    const image = await renderImage('png', columnSource, { longEdge: 2048 });

    expect([image.getPixel(1015, 10), image.getPixel(1016, 10)]).toEqual([WHITE, INK]);
  });
});

describe('sticker', () => {
  const [BODY, BELLY, STAR] = [
    [362, 28, 300, 200],
    [462, 88, 100, 80],
    [860, 100, 60, 60],
  ];
  const WHISKER = [262, 124, 96, 8];
  const getRingPath = (bounds) =>
    getRectanglePath(expandBounds(bounds, 4)) + getRectanglePath(expandBounds(bounds, -4));
  const page = {
    version: 1,
    width: 1024,
    height: 256,
    outlinePath: [BODY, BELLY, STAR].map(getRingPath).join(''),
    regions: [
      createRegion([0, 0, 1024, 256], { holes: [BODY, STAR], suggestedColor: '#0000FF' }),
      createRegion(BODY, { holes: [BELLY], suggestedColor: '#FF0000' }),
      createRegion(BELLY),
      createRegion(STAR),
    ],
  };
  let sticker;

  beforeAll(async () => {
    sticker = await renderImage('sticker', createSource(page), { isColored: true });
  });

  test('the subject is the large central object, without the background or a separate small one', async () => {
    const { subjectIndexes } = await segmentPage(services.rasterizer, page);

    expect(subjectIndexes).toEqual([1, 2]);
  });

  test('the subject of a page whose regions all reach its edge is the whole page', async () => {
    const { subjectIndexes } = await segmentPage(services.rasterizer, createColumnPage([null, null, null]));

    expect(subjectIndexes).toEqual([0, 1, 2]);
  });

  test('the outermost pixels are fully transparent', () => {
    const alphas = [...readRow(sticker, 0), ...readRow(sticker, sticker.height - 1)].map((pixel) => pixel[3]);

    expect(Math.max(...alphas)).toBe(0);
  });

  test('a white border, the outline and the color follow each other from the outside', () => {
    const row = readRow(sticker, sticker.height / 2);

    expect([row[6], row[13], row[30]]).toEqual([WHITE, INK, [255, 0, 0, 255]]);
  });

  test('a white area inside the subject stays opaque', () => {
    expect(sticker.getPixel(sticker.width / 2, sticker.height / 2)).toEqual(WHITE);
  });

  test('the antialiased edge is white, with no dark fringe', () => {
    const edgePixels = Array.from({ length: sticker.height }, (_, y) => readRow(sticker, y))
      .flat()
      .filter(([, , , alpha]) => alpha > 0 && alpha < 255);

    expect(edgePixels.length).toBeGreaterThan(100);
    expect(Math.min(...edgePixels.flatMap((pixel) => pixel.slice(0, 3)))).toBeGreaterThan(250);
  });

  test('an open line that is attached to the subject is kept', async () => {
    const pageWithWhisker = { ...page, outlinePath: page.outlinePath + getRectanglePath(WHISKER) };

    const image = await renderImage('sticker', createSource(pageWithWhisker));

    expect(image.getPixel(30, image.height / 2)).toEqual(INK);
  });
});

describe('card', () => {
  const LONGEST_MESSAGE = 'Joyeux anniversaire à Zoë, Łucja et Søren! 🎂 '.repeat(3);
  const renderCard = (cardLayout, message) => renderImage('card', columnSource, { cardLayout, message, longEdge: 280 });

  async function listMessagePixels(cardLayout, message) {
    const [emptyCard, card] = [await renderCard(cardLayout, ''), await renderCard(cardLayout, message)];
    const unitsPerPixel = CARD_LAYOUTS[cardLayout].width / card.width;
    return Array.from({ length: card.width * card.height }, (_, index) => index)
      .filter((index) => card.pixels[4 * index + 1] !== emptyCard.pixels[4 * index + 1])
      .map((index) => [index % card.width, Math.floor(index / card.width)])
      .map(([x, y]) => ({ x: x * unitsPerPixel, y: y * unitsPerPixel, color: card.getPixel(x, y) }));
  }

  test.each([
    ...Object.keys(CARD_LAYOUTS).map((cardLayout) => [cardLayout, 'a long message', LONGEST_MESSAGE]),
    ['postcard', 'one very long word', 'W'.repeat(140)],
    ['party', 'many short lines', 'a\n'.repeat(70)],
  ])('the %s layout fits %s', async (cardLayout, _, message) => {
    const allowedBounds = expandBounds(CARD_LAYOUTS[cardLayout].messageStyle.bounds, 6);

    const pixels = await listMessagePixels(cardLayout, message);

    expect(pixels).not.toHaveLength(0);
    expect(pixels.filter((pixel) => !containsPoint(allowedBounds, pixel))).toEqual([]);
  });

  test('an emoji is drawn in its own colors', async () => {
    const pixels = await listMessagePixels('night', '🍀');

    expect(pixels.filter(({ color: [red, green, blue] }) => green > red + 30 && green > blue + 30)).not.toHaveLength(0);
  });

  test('wrapping keeps every accent and emoji whole', async () => {
    const block = { text: LONGEST_MESSAGE, bounds: [0, 0, 200, 200], fontFamily: theme.fonts.body, maxFontSize: 20 };

    const { lines } = breakLines(await loadFonts(services.fonts), { ...block, color: '#000000' });

    expect(lines.length).toBeGreaterThan(3);
    expect(lines.map((line) => line.text).join(' ')).toBe(LONGEST_MESSAGE.trim());
  });
});

describe('file name', () => {
  test.each([
    ['Zoë & the dragon 🐉', 'Zoë & the dragon 🐉'],
    [`Mom's "cat/dog" <3`, "Mom's cat dog 3"],
    ['../../notes', 'notes'],
    ['100% [mine] #1?', '100 mine 1'],
    ['???', ''],
  ])('%s becomes %j', (title, expectedName) => {
    expect(sanitizeFileName(title)).toBe(expectedName);
  });

  test('a title of 60 emoji fits in 255 bytes with the longest suffix', () => {
    expect(Buffer.byteLength(`${sanitizeFileName('🐉'.repeat(60))} sticker sheet.pdf`)).toBeLessThanOrEqual(255);
  });
});
