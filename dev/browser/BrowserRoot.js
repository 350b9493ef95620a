import { use } from 'react';

import { App } from '../../src/App';
import { createPhotoEditor } from '../../src/services/photoEditor';
import { getDevApiUrl, setImageServiceScenario } from '../devServer';
import { createFakeServices } from '../services';
import { FakeBrowserFiles } from './FakeBrowserFiles';
import { FakeBrowserFonts } from './FakeBrowserFonts';
import { FakeBrowserPhotoPicker } from './FakeBrowserPhotoPicker';
import { FakeBrowserPrinter } from './FakeBrowserPrinter';
import { FakeBrowserRecorder } from './FakeBrowserRecorder';
import { FakeBrowserSharing } from './FakeBrowserSharing';
import './keepCanvasInSrgb';

async function createBrowserServices() {
  const apiUrl = new URLSearchParams(window.location.search).get('apiUrl') ?? getDevApiUrl(window.location.hostname);
  const services = createFakeServices({
    apiUrl,
    files: await FakeBrowserFiles.load(),
    fonts: new FakeBrowserFonts(),
    photoEditor: createPhotoEditor(),
    photoPicker: new FakeBrowserPhotoPicker(),
    printer: new FakeBrowserPrinter(),
    recorder: new FakeBrowserRecorder(),
    sharing: new FakeBrowserSharing(),
  });
  window.addEventListener('online', () => services.network.setOnline(true));
  window.addEventListener('offline', () => services.network.setOnline(false));
  services.network.setOnline(navigator.onLine);

  // The preview's counterpart of the dev menu.
  window.tintling = { services, setImageServiceScenario: setImageServiceScenario.bind(null, apiUrl) };
  return services;
}

const servicesPromise = createBrowserServices();

/** The app in the browser preview, with a stand-in for each capability that a browser lacks. */
export default function BrowserRoot() {
  return <App services={use(servicesPromise)} />;
}
