import { shareAsync } from 'expo-sharing';

/** Creates the share sheet adapter. */
export function createSharing() {
  return {
    /** Opens the share sheet for a local file. It resolves when the sheet closes, whether or not the file was sent. */
    shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
  };
}
