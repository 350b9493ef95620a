/** Returns the path of the page in `directory`. */
export function getPagePath(directory) {
  return `${directory}/page.json`;
}

/** Stores `page` in `directory`. */
export function writePageFile(files, directory, page) {
  files.writeFile(getPagePath(directory), JSON.stringify(page));
}

/** @returns {Promise<import('../page').Page>} */
export async function readPageFile(files, directory) {
  return JSON.parse(await files.readText(getPagePath(directory)));
}
