import { t } from 'i18next';

import { SPECIES_IMAGES } from './avatars';
import { formatList } from './formatting';
import { promptSchema } from './validation';

function describeAvatar(speciesKey, accessoryKeys) {
  const species = speciesKey in SPECIES_IMAGES && t(`characters:description.species.${speciesKey}`);
  const accessories = formatList(accessoryKeys.map((key) => t(`characters:description.accessories.${key}`)));
  if (species && accessories) return t('characters:description.speciesWithAccessories', { species, accessories });
  if (species) return t('characters:description.speciesOnly', { species });
  return accessories && t('characters:description.accessoriesOnly', { accessories });
}

/** Converts the builder's draft to a character's `{name, traits, description}`. */
export const createProfile = ({ name, traits, species, accessories, details }) => ({
  name,
  traits,
  description: `${describeAvatar(species, accessories)} ${details}`.trim(),
});

/** Returns the prompt of a character sheet. It omits the name, which can be a child's and would be drawn as letters. */
export function buildSheetPrompt({ traits, description }) {
  const personality = traits.length > 0 ? t('characters:prompt.traits', { traits: formatList(traits) }) : '';
  const prompt = `${description} ${personality}`.trim();
  return promptSchema.safeParse(prompt).success ? prompt : `${t('characters:prompt.default')} ${prompt}`.trim();
}

/** Returns the prompt of a scene. It names `characters` in the order of their sheets in the uploaded image. */
export function buildScenePrompt(caption, characters) {
  if (characters.length === 0) return caption;
  const names = formatList(characters.map(({ name }) => name));
  return t('stories:scene.prompt', { caption, names, count: characters.length });
}
