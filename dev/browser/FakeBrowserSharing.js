import { FakeSharing } from '../services/FakeSharing';

/** `FakeSharing` that downloads the file. A PDF downloads as its HTML: see `FakeBrowserPrinter`. */
export class FakeBrowserSharing extends FakeSharing {
  async shareFile(file) {
    await super.shareFile(file);
    const download = file.mimeType === 'application/pdf' ? `${file.name}.html` : file.name;
    Object.assign(document.createElement('a'), { href: file.uri, download }).click();
  }
}
