import { colord } from 'colord';

import { theme } from './theme';

const COLOR_SETS = Object.values(theme.tints).map((tint) => ({
  tint,
  cover: colord(tint).darken(0.1).toHex(),
  spine: colord(tint).darken(0.2).toHex(),
}));

/** Returns the `{tint, cover, spine}` colors of a character or story. They derive from its id, so every phone agrees. */
export function getRecordColors(id) {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return COLOR_SETS[checksum % COLOR_SETS.length];
}
