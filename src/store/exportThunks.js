import { t } from 'i18next';

import { sanitizeFileName } from '../engine/export/fileName';
import { PAPER_SIZES } from '../engine/export/print/paper';
import { isPdfOutput, renderExportHtml, renderExportPng } from '../engine/export/renderExport';
import { recordExport } from './exportsSlice';

/** Holds only the latest export. It outlives the dialog, because Android's receiving app reads the file later. */
const EXPORTS_DIRECTORY = 'exports';

async function storeExportFile(files, name, writeToPath) {
  const path = `${EXPORTS_DIRECTORY}/${name}`;
  files.deletePath(EXPORTS_DIRECTORY);
  try {
    await writeToPath(path);
  } catch (error) {
    files.deletePath(EXPORTS_DIRECTORY);
    throw Object.assign(new Error('Cannot write the export file', { cause: error }), { code: 'storage_full' });
  }
  return { name, uri: files.getUri(path) };
}

async function createPngFile({ files }, cache, job, { baseName, ...renderOptions }) {
  const bytes = await renderExportPng(cache, job, renderOptions);
  const file = await storeExportFile(files, `${baseName}.png`, (path) => files.writeFile(path, bytes));
  return { ...file, mimeType: 'image/png' };
}

async function createPdfFile({ files, printer }, cache, job, { baseName, ...renderOptions }) {
  const html = await renderExportHtml(cache, job, renderOptions);
  const temporaryUri = await printer.createPdf({ html, ...PAPER_SIZES[job.paperSize] });
  try {
    // A canceled export must not replace the file of one that was started after it.
    if (renderOptions.signal.aborted) return null;
    const file = await storeExportFile(files, `${baseName}.pdf`, (path) => files.importFile(temporaryUri, path));
    return { ...file, mimeType: 'application/pdf' };
  } finally {
    files.deleteUri(temporaryUri);
  }
}

/** Renders `job` to a file and records it. Resolves with `{uri, name, mimeType}`, or null if `signal` was aborted. */
export const createExportFile =
  ({ cache, job, format, signal, onProgress }) =>
  async (dispatch, getState, { services }) => {
    const baseName = t(`export:fileNames.${job.output}`, { title: sanitizeFileName(job.title) || t('common:appName') });
    const createFile = isPdfOutput(job.output) ? createPdfFile : createPngFile;
    const file = await createFile(services, cache, job, { baseName, signal, onProgress }).catch((error) => {
      if (!signal.aborted) throw error;
    });
    if (signal.aborted) return null;

    const artworkIds = job.sources.flatMap((source) => source.artworkId ?? []);
    dispatch(recordExport({ artworkIds, format, resolution: job.longEdge }));
    return file;
  };
