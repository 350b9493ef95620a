import { z } from 'zod';

import { MAX_CHARACTER_NAME_LENGTH, MAX_TRAIT_COUNT } from './limits';
import { createTextSchema } from './validation';

// These keep the longest character prompt and the longest scene prompt within MAX_PROMPT_LENGTH.
export const MAX_TRAIT_LENGTH = 20;
export const MAX_DESCRIPTION_LENGTH = 250;
export const MAX_SCENE_CHARACTER_COUNT = 4;

/** The builder's free text, which follows the sentence about the species and accessories in a description. */
export const MAX_DETAILS_LENGTH = 170;

/** The fields of a character that the user enters. */
export const profileSchema = z.object({
  name: createTextSchema({ maxLength: MAX_CHARACTER_NAME_LENGTH, tooShortKey: 'characters:name.required' }),
  traits: z.array(z.string()).max(MAX_TRAIT_COUNT),
  description: createTextSchema({ minLength: 0, maxLength: MAX_DESCRIPTION_LENGTH }),
});

/** The icon and tint of each suggested trait. */
export const SUGGESTED_TRAITS = {
  brave: { icon: 'shield', tint: 'coral' },
  kind: { icon: 'heart', tint: 'green' },
  silly: { icon: 'happy', tint: 'yellow' },
  curious: { icon: 'telescope', tint: 'blue' },
  magical: { icon: 'sparkles', tint: 'violet' },
  speedy: { icon: 'flash', tint: 'yellow' },
  clever: { icon: 'bulb', tint: 'green' },
  sleepy: { icon: 'moon', tint: 'blue' },
  musical: { icon: 'musical-notes', tint: 'coral' },
  shy: { icon: 'flower', tint: 'violet' },
  hungry: { icon: 'ice-cream', tint: 'yellow' },
};
