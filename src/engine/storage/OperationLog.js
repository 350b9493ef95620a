import { formatLogEntry } from './logFormat';

export const SAVE_RETRY_INTERVAL_MS = 3000;

/** For each files service, the logs by path. A log outlives its editor, so that unsaved entries are not lost. */
const logsByFiles = new WeakMap();

/** An artwork's append-only `operations.jsonl`. Entries that cannot be written stay in memory until a retry succeeds. */
class OperationLog {
  /** The length of the file's text up to the end of its last complete append. */
  savedLength = 0;
  unsavedText = '';
  /** Whether the file may hold a partial write after `savedLength`, which must go before the next append. */
  needsRewrite = false;
  rewritePromise = null;
  retryTimer = null;
  listeners = new Set();

  constructor(files, path) {
    this.files = files;
    this.path = path;
    this.temporaryPath = `${path}.tmp`;
  }

  get hasUnsavedEntries() {
    return this.unsavedText !== '';
  }

  /** Calls `listener` after each retry. Returns the function that unsubscribes. */
  subscribe(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Resolves with every complete line, saved or not. */
  async readText() {
    await this.rewritePromise;
    const text = await this.readFile();
    if (this.hasUnsavedEntries) return text.slice(0, this.savedLength) + this.unsavedText;
    return text.slice(0, text.lastIndexOf('\n') + 1);
  }

  /** Like `readText`, and removes a truncated last line from the file. It must precede `appendEntry`. */
  async openForAppending() {
    if (this.hasUnsavedEntries) return this.readText();
    const text = await this.readFile();
    this.savedLength = text.lastIndexOf('\n') + 1;
    this.needsRewrite = this.savedLength < text.length;
    await this.flushEntries();
    return text.slice(0, this.savedLength);
  }

  appendEntry(entry) {
    this.unsavedText += formatLogEntry(entry);
    this.appendUnsavedText();
  }

  /** Tries now to write what is unsaved. It never rejects: `hasUnsavedEntries` tells the outcome. */
  async flushEntries() {
    if (!this.needsRewrite) return;
    clearTimeout(this.retryTimer);
    this.retryTimer = null;
    this.rewritePromise ??= this.rewriteFile();
    await this.rewritePromise;
    this.rewritePromise = null;
    this.appendUnsavedText();
    this.listeners.forEach((listener) => listener());
  }

  appendUnsavedText() {
    if (this.hasUnsavedEntries && !this.needsRewrite) {
      try {
        this.files.appendText(this.path, this.unsavedText);
        this.savedLength += this.unsavedText.length;
        this.unsavedText = '';
      } catch {
        this.needsRewrite = true;
      }
    }
    if (this.hasUnsavedEntries) this.retryTimer ??= setTimeout(() => this.flushEntries(), SAVE_RETRY_INTERVAL_MS);
  }

  async readFile() {
    const { files, path, temporaryPath } = this;
    // A move deletes its destination first, so a kill during `rewriteFile` can leave only the temporary file.
    if (!files.hasPath(path) && files.hasPath(temporaryPath)) await files.moveFile(temporaryPath, path);
    return files.hasPath(path) ? files.readText(path) : '';
  }

  /** Cuts the file back to `savedLength`. On failure `needsRewrite` stays set, and the next retry starts again. */
  async rewriteFile() {
    const { files, path, temporaryPath } = this;
    try {
      const text = await this.readFile();
      const isArtworkDeleted = !files.hasPath(path.slice(0, path.lastIndexOf('/')));
      if (isArtworkDeleted) this.unsavedText = '';
      if (text.length > this.savedLength) {
        files.writeFile(temporaryPath, text.slice(0, this.savedLength));
        await files.moveFile(temporaryPath, path);
      }
      this.needsRewrite = false;
    } catch {
      this.needsRewrite = true;
    }
  }
}

/** Returns the one operation log of the artwork in `directory`. */
export function getOperationLog(files, directory) {
  if (!logsByFiles.has(files)) logsByFiles.set(files, new Map());
  const logs = logsByFiles.get(files);
  if (!logs.has(directory)) logs.set(directory, new OperationLog(files, `${directory}/operations.jsonl`));
  return logs.get(directory);
}
