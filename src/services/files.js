import { Directory, File, Paths } from 'expo-file-system';

const MIN_FREE_SPACE_BYTES = 1024 * 1024;

const getFile = (path) => new File(Paths.document, path);
const getDirectory = (path) => new Directory(Paths.document, path);

function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function appendText(path, text) {
  // On iOS, appending to a full disk raises a native exception that JavaScript cannot catch.
  if (Paths.availableDiskSpace < text.length + MIN_FREE_SPACE_BYTES) throw new Error(`No space to append to ${path}`);
  prepareDestination(path).write(text, { append: true });
}

/**
 * Creates the file adapter. Paths are relative to the document directory, because iOS moves that directory on update.
 * Writes are synchronous and not atomic. They create missing parent directories and throw when the disk is full.
 */
export function createFiles() {
  return {
    hasPath: (path) => getFile(path).exists || getDirectory(path).exists,
    getUri: (path) => getFile(path).uri,
    /** Returns the value to append to a `FormData` in order to upload the file. */
    getUploadPart(path, type) {
      const { uri, name } = getFile(path);
      return { uri, name, type };
    },
    listNames(path) {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    readText: (path) => getFile(path).text(),
    readBytes: (path) => getFile(path).bytes(),
    writeFile: (path, content) => prepareDestination(path).write(content),
    appendText,
    copyFile: (sourcePath, path) => getFile(sourcePath).copy(prepareDestination(path), { overwrite: true }),
    moveFile: (sourcePath, path) => getFile(sourcePath).move(prepareDestination(path), { overwrite: true }),
    importFile: (uri, path) => new File(uri).copy(prepareDestination(path), { overwrite: true }),
    /** Deletes a file outside the document directory, such as the picker's temporary copy. */
    deleteUri: (uri) => new File(uri).delete(),
    deletePath: (path) => [getFile(path), getDirectory(path)].find((entry) => entry.exists)?.delete(),
  };
}
