import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import * as ImagePicker from 'expo-image-picker';
import { getTrackingPermissionsAsync, requestTrackingPermissionsAsync } from 'expo-tracking-transparency';
import { Linking, Platform } from 'react-native';

/** @typedef {'camera' | 'photos' | 'microphone' | 'speech' | 'tracking'} PermissionName */

/**
 * `denied` can be requested again. `blocked` can be changed only in the system settings.
 * @typedef {'undetermined' | 'granted' | 'limited' | 'denied' | 'blocked'} PermissionStatus
 */

/** From this API level Android's photo picker needs no permission. */
const ANDROID_PHOTO_PICKER_API_LEVEL = 33;

const SYSTEM_PERMISSIONS = {
  camera: { get: ImagePicker.getCameraPermissionsAsync, request: ImagePicker.requestCameraPermissionsAsync },
  photos: {
    get: ImagePicker.getMediaLibraryPermissionsAsync,
    request: ImagePicker.requestMediaLibraryPermissionsAsync,
  },
  microphone: { get: getRecordingPermissionsAsync, request: requestRecordingPermissionsAsync },
  tracking: { get: getTrackingPermissionsAsync, request: requestTrackingPermissionsAsync },
};

/** @returns {PermissionStatus} */
function convertResponse({ status, canAskAgain, accessPrivileges }) {
  if (status === 'granted' && accessPrivileges === 'limited') return 'limited';
  if (status === 'denied' && !canAskAgain) return 'blocked';
  return status;
}

function hasSystemRequest(name) {
  if (name === 'tracking') return Platform.OS === 'ios';
  if (name === 'photos') return Platform.OS === 'ios' || Platform.Version < ANDROID_PHOTO_PICKER_API_LEVEL;
  return name in SYSTEM_PERMISSIONS;
}

/** Creates the permissions adapter. `getStatus` and `requestAccess` accept a name for which `hasSystemRequest` holds. */
export function createPermissions() {
  return {
    hasSystemRequest,
    getStatus: async (name) => convertResponse(await SYSTEM_PERMISSIONS[name].get()),
    requestAccess: async (name) => convertResponse(await SYSTEM_PERMISSIONS[name].request()),
    openSettings: () => Linking.openSettings(),
  };
}
