import { HIGH_RESOLUTION_LONG_EDGE_PX, STANDARD_LONG_EDGE_PX } from '../../engine/export/constants';
import { getPrintLongEdge } from '../../engine/export/print/paper';
import { FORMATS } from './formats';

function getFormatOptions(t, values, { sources, regionIndexes, isPro }) {
  const { isColored, hasTitles, hasNameLine } = values;
  const labels = { name: t('printed.name'), belongsTo: t('printed.belongsTo') };
  const pageOptions = { isColored, hasTitles, hasNameLine, labels, longEdge: getPrintLongEdge(sources.length) };

  switch (values.format) {
    case 'png':
      return isPro && values.prefersHighResolution ? { isColored } : { isColored, longEdge: STANDARD_LONG_EDGE_PX };
    case 'sticker':
      return { regionIndexes, stickerSize: values.stickerSize };
    case 'card':
      return { cardLayout: values.cardLayout, message: values.message };
    case 'pdfPage':
      return pageOptions;
    case 'pdfBook':
      return { ...pageOptions, hasCover: values.hasCover, title: values.bookTitle };
    default:
      throw new Error(`Unknown export format: ${values.format}`);
  }
}

/**
 * Selects the form `values` that apply to the chosen format.
 * @returns {import('../../engine/export/renderExport').ExportJob}
 */
export function createExportJob(t, values, context) {
  const { format, isSheet, paperSize } = values;
  return {
    output: (isSheet && FORMATS[format].sheetOutput) || format,
    sources: context.sources,
    title: context.sources[0].title,
    paperSize,
    isColored: context.sources[0].hasColors,
    longEdge: HIGH_RESOLUTION_LONG_EDGE_PX,
    ...getFormatOptions(t, values, context),
  };
}
