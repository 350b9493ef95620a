import { CharacterPortrait } from './CharacterPortrait';
import { OptionTile } from './OptionTile';

/** A checkbox with a character's portrait and name, for an `OptionGrid`. */
export function CharacterOption({ character, isSelected, onPress }) {
  return (
    <OptionTile role="checkbox" name={character.name} isSelected={isSelected} onPress={() => onPress(character)}>
      <CharacterPortrait character={character} size="100%" />
    </OptionTile>
  );
}
