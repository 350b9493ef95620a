import { createStore, delMany, entries, set } from 'idb-keyval';

import { FakeFiles } from '../services/FakeFiles';

const database = createStore('tintling', 'files');
const MEDIA_TYPES = { png: 'image/png', jpg: 'image/jpeg', pdf: 'application/pdf' };

/** `FakeFiles` that survives a reload in IndexedDB and serves its files as object URLs. */
export class FakeBrowserFiles extends FakeFiles {
  objectUrls = new Map();

  static async load() {
    return new FakeBrowserFiles(await entries(database));
  }

  writeFile(path, content) {
    super.writeFile(path, content);
    this.objectUrls.delete(path);
    set(path, content, database);
  }

  deletePath(path) {
    delMany([path, ...this.listDescendants(path)], database);
    super.deletePath(path);
  }

  deleteUri(uri) {
    URL.revokeObjectURL(uri);
  }

  getUri(path) {
    if (!this.objectUrls.has(path)) {
      const blob = new Blob([this.contents.get(path) ?? ''], { type: MEDIA_TYPES[path.split('.').at(-1)] });
      this.objectUrls.set(path, URL.createObjectURL(blob));
    }
    return this.objectUrls.get(path);
  }

  async importFile(uri, path) {
    const response = await fetch(uri);
    this.writeFile(path, new Uint8Array(await response.arrayBuffer()));
  }
}
