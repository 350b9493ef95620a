import dayjs from 'dayjs';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { openApp, openTab } from './app';

const USER_ID = '00000000-0000-4000-8000-000000000000';
const THUMBNAIL_SIZE_PX = 512;

/** Ids count up, because the colors of a character or story derive from its id. */
let recordCount = 0;

function createRecord({ ageInHours = 0, ...fields }) {
  recordCount += 1;
  const id = `00000000-0000-4000-8000-${String(recordCount).padStart(12, '0')}`;
  const createdAt = dayjs().subtract(ageInHours, 'hour').toISOString();
  return { id, userId: USER_ID, createdAt, updatedAt: createdAt, syncState: 'local', ...fields };
}

/** Returns the record of an artwork of a bundled template. A higher `progress` colors more of its regions. */
export function createArtwork(templateId, fields) {
  const record = createRecord({ source: 'template', status: 'draft', progress: 1, templateId, ...fields });
  const directory = `artworks/${record.id}`;
  const paths = {
    lineArtUri: `${directory}/page.json`,
    thumbnailUri: `${directory}/thumbnail-1.png`,
    colorLayerUri: null,
  };
  return { ...record, ...paths, width: 1024, height: 1024, operationCount: 1, characterId: null, cloudKey: null };
}

/** Returns the record of a character. */
export const createCharacter = (fields) =>
  createRecord({ traits: [], description: '', sheetArtworkId: null, ...fields });

/** Returns the record of a story. */
export const createStory = (fields) => createRecord({ characterIds: [], pages: [], ...fields });

async function createArtworkFiles({ id, templateId, progress, lineArtUri, thumbnailUri }) {
  const pageText = readFileSync(`assets/templates/${templateId}.page.json`, 'utf8');
  const { width, height, regions, outlinePath } = JSON.parse(pageText);
  const regionIndexes = [...regions.keys()].slice(0, Math.round(regions.length * progress ** 3));
  const colors = regionIndexes.map((index) => regions[index].suggestedColor ?? '#FFFFFF');
  const fills = regionIndexes.map((index) => `<path d="${regions[index].path}" fill="${colors[index]}"/>`).join('');
  const svg = `<svg viewBox="0 0 ${width} ${height}" fill-rule="evenodd">${fills}<path d="${outlinePath}" fill="#221F33"/></svg>`;
  const thumbnail = await sharp(Buffer.from(svg))
    .resize(THUMBNAIL_SIZE_PX)
    .flatten({ background: '#FFFFFF' })
    .png()
    .toBuffer();
  return {
    [lineArtUri]: Buffer.from(pageText),
    [`artworks/${id}/operations.jsonl`]: Buffer.from(
      `${JSON.stringify({ type: 'autoColor', regionIndexes, colors })}\n`,
    ),
    [thumbnailUri]: thumbnail,
  };
}

const createSliceState = (records) => ({
  ids: records.map(({ id }) => id),
  entities: Object.fromEntries(records.map((record) => [record.id, record])),
});

/** Opens the app with these records already stored, and switches to the Library. */
export async function openLibrary(page, { artworks = [], characters = [], stories = [] } = {}) {
  const state = {
    account: { localUserId: USER_ID },
    artworks: createSliceState(artworks),
    characters: createSliceState(characters),
    stories: createSliceState(stories),
  };
  await openApp(page, { state });
  for (const artwork of artworks) {
    for (const [path, content] of Object.entries(await createArtworkFiles(artwork))) {
      const uri = `data:;base64,${content.toString('base64')}`;
      await page.evaluate((file) => window.tintling.services.files.importFile(file.uri, file.path), { uri, path });
    }
  }
  await openTab(page, 'Library');
}
