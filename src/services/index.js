import PagerView from 'react-native-pager-view';

import { createBilling } from './billing';
import { createCrashReports } from './crashReports';
import { createFiles } from './files';
import { createFonts } from './fonts';
import { createHaptics } from './haptics';
import { createPhotoEditor } from './photoEditor';
import { createPhotoPicker } from './photoPicker';
import { createNetwork } from './network';
import { createPermissions } from './permissions';
import { createPrinter } from './printer';
import { createRasterizer } from './rasterizer';
import { createRecorder } from './recorder';
import { createSecureStore } from './secureStore';
import { createSharing } from './sharing';

/** Creates one adapter for each native capability. The app reaches the device only through this object. */
export function createDeviceServices({ apiUrl, bugsnagApiKey }) {
  if (!apiUrl) throw new Error('apiUrl is empty. Set EXPO_PUBLIC_API_URL when building the app.');
  return {
    apiUrl,
    // NetInfo must be configured before Bugsnag first reads it, or it keeps polling its default third-party URL.
    network: createNetwork({ apiUrl }),
    crashReports: createCrashReports({ apiKey: bugsnagApiKey }),
    billing: createBilling(),
    files: createFiles(),
    fonts: createFonts(),
    haptics: createHaptics(),
    photoEditor: createPhotoEditor(),
    photoPicker: createPhotoPicker(),
    permissions: createPermissions(),
    printer: createPrinter(),
    rasterizer: createRasterizer(),
    recorder: createRecorder(),
    secureStore: createSecureStore(),
    sharing: createSharing(),
    Pager: PagerView,
  };
}
