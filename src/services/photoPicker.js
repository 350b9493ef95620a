import * as ImagePicker from 'expo-image-picker';

/**
 * A temporary copy of the user's original file, in any format and with all its metadata.
 * @typedef {{uri: string, mimeType?: string}} PickedPhoto
 */

// At quality 1 the picker does not re-encode the file, which the photo editor does anyway.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };
const LAUNCHERS = { camera: ImagePicker.launchCameraAsync, photos: ImagePicker.launchImageLibraryAsync };

/** @returns {PickedPhoto | null} */
const getFirstAsset = (result) => result?.assets?.[0] ?? null;

/** Creates the adapter to the system's camera and photo picker. */
export function createPhotoPicker() {
  return {
    /** Opens `source`, which is `camera` or `photos`. Resolves to null when the user cancels. */
    pickPhoto: async (source) => getFirstAsset(await LAUNCHERS[source](PICKER_OPTIONS)),

    /** Resolves to the photo that was picked while Android had destroyed the app's activity, or to null. */
    getPendingPhoto: async () => getFirstAsset(await ImagePicker.getPendingResultAsync()),
  };
}
