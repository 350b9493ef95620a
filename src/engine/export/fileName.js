/** At four bytes a character, a name with its suffix stays under the file systems' limit of 255 bytes. */
const MAX_TITLE_CHARACTER_COUNT = 56;
/** Characters that a file system reserves, or that Android rejects in a file URI. */
const UNSAFE_CHARACTERS = /[\u0000-\u001f\u007f<>:"/\\|?*%#[\]{}^`]/g;

/** Converts a title to a readable part of a file name. It is empty if the title has no usable character. */
export function sanitizeFileName(title) {
  const words = title.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ');
  const characters = Array.from(words.replace(/^[. ]+/, '')).slice(0, MAX_TITLE_CHARACTER_COUNT);
  return characters.join('').replace(/[. ]+$/, '');
}
