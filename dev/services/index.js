import { FakeBilling } from './FakeBilling';
import { FakeCrashReports } from './FakeCrashReports';
import { FakeFiles } from './FakeFiles';
import { FakeFonts } from './FakeFonts';
import { FakeHaptics } from './FakeHaptics';
import { FakeNetwork } from './FakeNetwork';
import { FakePager } from './FakePager';
import { FakePermissions } from './FakePermissions';
import { FakePhotoEditor } from './FakePhotoEditor';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePrinter } from './FakePrinter';
import { FakeRasterizer } from './FakeRasterizer';
import { FakeRecorder } from './FakeRecorder';
import { FakeSecureStore } from './FakeSecureStore';
import { FakeSharing } from './FakeSharing';

/** Creates a stand-in for every service of `createDeviceServices`. The browser preview and the tests start from it. */
export function createFakeServices(overrides) {
  return {
    apiUrl: 'http://localhost:8000',
    billing: new FakeBilling(),
    crashReports: new FakeCrashReports(),
    files: new FakeFiles(),
    fonts: new FakeFonts(),
    haptics: new FakeHaptics(),
    network: new FakeNetwork(),
    permissions: new FakePermissions(),
    photoEditor: new FakePhotoEditor(),
    photoPicker: new FakePhotoPicker(),
    printer: new FakePrinter(),
    rasterizer: new FakeRasterizer(),
    recorder: new FakeRecorder(),
    secureStore: new FakeSecureStore(),
    sharing: new FakeSharing(),
    Pager: FakePager,
    ...overrides,
  };
}
