import { useSelector } from 'react-redux';

import { MissingRecord } from '../../components/MissingRecord';
import { selectCharacter } from '../../store/charactersSlice';
import { NewCharacterForm } from './components/NewCharacterForm';
import { ProfileForm } from './components/ProfileForm';

/** Edits the character of `characterId`. Without one it makes a new character, which joins the story of `storyId`. */
export function CharacterBuilderScreen({ route }) {
  const { characterId, storyId } = route.params ?? {};
  const character = useSelector((state) => selectCharacter(state, characterId));
  if (!characterId) return <NewCharacterForm storyId={storyId} />;
  return character ? <ProfileForm character={character} /> : <MissingRecord namespace="characters" />;
}
