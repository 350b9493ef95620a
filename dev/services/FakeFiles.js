const encoder = new TextEncoder();
const decoder = new TextDecoder();

/** An in-memory stand-in for the files service. `contents` maps each path to a string or bytes. */
export class FakeFiles {
  constructor(entries = []) {
    this.contents = new Map(entries);
    this.deletedUris = [];
  }

  hasPath(path) {
    return this.contents.has(path) || this.listDescendants(path).length > 0;
  }

  writeFile(path, content) {
    this.contents.set(path, content);
  }

  appendText(path, text) {
    this.writeFile(path, (this.contents.has(path) ? this.getText(path) : '') + text);
  }

  listNames(directory) {
    const names = this.listDescendants(directory).map((path) => path.slice(directory.length + 1).split('/')[0]);
    return [...new Set(names)];
  }

  deletePath(path) {
    [path, ...this.listDescendants(path)].forEach((filePath) => this.contents.delete(filePath));
  }

  deleteUri(uri) {
    this.deletedUris.push(uri);
  }

  getUri(path) {
    return `file:///documents/${path}`;
  }

  getUploadPart(path, type) {
    return new File([this.getContent(path)], path.split('/').at(-1), { type });
  }

  async readText(path) {
    return this.getText(path);
  }

  async readBytes(path) {
    const content = this.getContent(path);
    return typeof content === 'string' ? encoder.encode(content) : content;
  }

  async copyFile(sourcePath, destinationPath) {
    this.writeFile(destinationPath, this.getContent(sourcePath));
  }

  async moveFile(sourcePath, destinationPath) {
    await this.copyFile(sourcePath, destinationPath);
    this.deletePath(sourcePath);
  }

  /** Reads `uri`, which is a base64 `data:` URI. */
  async importFile(uri, path) {
    const binaryText = atob(uri.split(',')[1]);
    this.writeFile(
      path,
      Uint8Array.from(binaryText, (character) => character.charCodeAt(0)),
    );
  }

  getContent(path) {
    if (!this.contents.has(path)) throw new Error(`No file exists at path ${path}`);
    return this.contents.get(path);
  }

  getText(path) {
    const content = this.getContent(path);
    return typeof content === 'string' ? content : decoder.decode(content);
  }

  listDescendants(directory) {
    return [...this.contents.keys()].filter((path) => path.startsWith(`${directory}/`));
  }
}
