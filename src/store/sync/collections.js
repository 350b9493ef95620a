import { getArtworkDirectory, readOperationLog, readPage } from '../../engine/storage/artworkFiles';
import { artworksSlice } from '../artworksSlice';
import { charactersSlice } from '../charactersSlice';
import { storiesSlice } from '../storiesSlice';
import { stageArtworkFiles } from './stageArtworkFiles';

/**
 * @typedef {object} Collection
 * @property {string} name The name of its slice and of its API path.
 * @property {object} actions Its slice's actions.
 * @property {string[]} fieldNames The record's fields that sync, besides its timestamps.
 * @property {(services, id) => Promise<object>} readFiles Resolves to the part of the content that files hold.
 * @property {(services, id, content) => Promise<() => object>} stageFiles Does the slow work of storing `content`. The
 * function that it resolves to finishes synchronously and returns the record's file fields.
 * @property {(services, id) => void} deleteFiles
 */

const WITHOUT_FILES = { readFiles: async () => ({}), stageFiles: async () => () => ({}), deleteFiles: () => {} };

/** @type {Collection[]} A collection comes after those that it refers to. */
export const COLLECTIONS = [
  {
    name: 'artworks',
    actions: artworksSlice.actions,
    fieldNames: ['title', 'source', 'status', 'templateId', 'characterId'],
    readFiles: async (services, id) => ({
      page: await readPage(services, id),
      operationLog: await readOperationLog(services, id),
    }),
    stageFiles: stageArtworkFiles,
    deleteFiles: ({ files }, id) => files.deletePath(getArtworkDirectory(id)),
  },
  {
    name: 'characters',
    actions: charactersSlice.actions,
    fieldNames: ['name', 'traits', 'description', 'sheetArtworkId'],
    ...WITHOUT_FILES,
  },
  { name: 'stories', actions: storiesSlice.actions, fieldNames: ['title', 'characterIds', 'pages'], ...WITHOUT_FILES },
];
