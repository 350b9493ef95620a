import { useTranslation } from 'react-i18next';

import { CharacterPortrait } from '../../../components/CharacterPortrait';
import { RecordCard } from '../../../components/RecordCard';
import { formatRelativeDate } from '../../../constants/formatting';

/** A `RecordCard` with a character's sheet and traits. */
export function CharacterCard({ record: character, width, ...cardProps }) {
  const { t } = useTranslation('library');
  const summary = character.traits.join(t('list.separator')) || formatRelativeDate(character.updatedAt);
  const subtitle = character.sheetArtworkId ? summary : t('characters:noSheet');
  return (
    <RecordCard record={character} title={character.name} subtitle={subtitle} width={width} {...cardProps}>
      <CharacterPortrait character={character} size={width} />
    </RecordCard>
  );
}
