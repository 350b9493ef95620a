import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';

/** iOS rejects with this code when the user closes the print dialog. Android resolves. */
const CANCELLATION_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';
/** Android's WebView otherwise scales text by the system's font size, which would overflow the layout. */
const TEXT_ZOOM_PERCENT = 100;

/** Creates the printing adapter. */
export function createPrinter() {
  return {
    /** Returns the ISO 3166 code of the phone's region, or null. */
    getRegionCode: () => getLocales()[0].regionCode,

    /** Renders `html` on paper of `width` by `height` points, and resolves with the URI of a temporary PDF. */
    async createPdf({ html, width, height }) {
      const { uri } = await printToFileAsync({ html, width, height, textZoom: TEXT_ZOOM_PERCENT });
      return uri;
    },

    /** Opens the print dialog. Cancelling it is not an error. Android reads the file after this resolves. */
    async printFile({ uri }) {
      try {
        await printAsync({ uri });
      } catch (error) {
        if (error.code !== CANCELLATION_ERROR_CODE) throw error;
      }
    },
  };
}
