import { openEditor } from '../../engine/Editor';
import { getArtworkDirectory } from '../../engine/storage/artworkFiles';
import { getOperationLog } from '../../engine/storage/OperationLog';
import { writePageFile } from '../../engine/storage/pageFile';

const STAGING_DIRECTORY = 'sync-staging';

async function renderFiles(services, { page, operationLog }) {
  const { files } = services;
  let editor;
  try {
    files.deletePath(STAGING_DIRECTORY);
    writePageFile(files, STAGING_DIRECTORY, page);
    files.writeFile(getOperationLog(files, STAGING_DIRECTORY).path, operationLog);
    editor = await openEditor(services, STAGING_DIRECTORY);
    const summary = await editor.saveSummary();
    const paths = files.listNames(STAGING_DIRECTORY).map((name) => `${STAGING_DIRECTORY}/${name}`);
    const stagedFiles = await Promise.all(paths.map(async (path) => ({ path, bytes: await files.readBytes(path) })));
    return { summary, stagedFiles };
  } finally {
    await editor?.close();
    files.deletePath(STAGING_DIRECTORY);
  }
}

/**
 * Renders the thumbnail and checkpoint of `content` outside the library. Resolves to a synchronous function that makes
 * them the files of artwork `id` and returns its file fields, so that the Studio never opens half of a download.
 */
export async function stageArtworkFiles(services, id, content) {
  const { files } = services;
  const { summary, stagedFiles } = await renderFiles(services, content);
  const directory = getArtworkDirectory(id);
  const getFinalPath = (path) => path && path.replace(STAGING_DIRECTORY, directory);

  return function commitFiles() {
    const isNewArtwork = !files.hasPath(directory);
    try {
      stagedFiles.forEach(({ path, bytes }) => files.writeFile(getFinalPath(path), bytes));
    } catch (error) {
      if (isNewArtwork) files.deletePath(directory);
      throw error;
    }
    files
      .listNames(directory)
      .map((name) => `${directory}/${name}`)
      .filter((oldPath) => !stagedFiles.some(({ path }) => getFinalPath(path) === oldPath))
      .forEach((oldPath) => files.deletePath(oldPath));
    return {
      ...summary,
      lineArtUri: getFinalPath(summary.lineArtUri),
      colorLayerUri: getFinalPath(summary.colorLayerUri),
      thumbnailUri: getFinalPath(summary.thumbnailUri),
    };
  };
}
