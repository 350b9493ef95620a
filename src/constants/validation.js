import { z } from 'zod';

import { MAX_PROMPT_LENGTH, MAX_TITLE_LENGTH, MIN_PROMPT_LENGTH } from './limits';

/** Counts code points, as the server does, so a surrogate pair is one character. */
export const countCharacters = (text) => Array.from(text).length;

/** Creates a schema for trimmed text. Its error messages are translation keys, which `TextField` resolves. */
export function createTextSchema({ minLength = 1, maxLength, tooShortKey = 'common:validation.required' }) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) >= minLength, tooShortKey)
    .refine((text) => countCharacters(text) <= maxLength, 'common:validation.tooLong');
}

export const titleSchema = createTextSchema({ maxLength: MAX_TITLE_LENGTH });

export const promptSchema = createTextSchema({
  minLength: MIN_PROMPT_LENGTH,
  maxLength: MAX_PROMPT_LENGTH,
  tooShortKey: 'common:validation.promptTooShort',
});

/** Converts free text to a valid title: one line, capitalized, and truncated at a word boundary. */
export function createTitle(text) {
  const [firstCharacter = '', ...otherCharacters] = text.trim().replace(/\s+/g, ' ');
  const characters = [...firstCharacter.toUpperCase(), ...otherCharacters];
  if (characters.length <= MAX_TITLE_LENGTH) return characters.join('');
  const lastSpaceIndex = characters.lastIndexOf(' ', MAX_TITLE_LENGTH - 1);
  return `${characters.slice(0, lastSpaceIndex > 0 ? lastSpaceIndex : MAX_TITLE_LENGTH - 1).join('')}…`;
}
