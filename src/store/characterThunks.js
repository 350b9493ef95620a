import { selectArtworks, updateArtwork } from './artworksSlice';
import { addCharacter, removeCharacters } from './charactersSlice';
import { createRecordFields } from './createRecordSlice';
import { selectGenerations, updateGeneration } from './generationsSlice';

/** Returns a new character record that is not stored yet. */
export const createCharacterRecord = (state, { name, traits, description, sheetArtworkId = null }) => ({
  ...createRecordFields(state),
  name,
  traits,
  description,
  sheetArtworkId,
});

/** Copies a character under `name`. Both characters have the same sheet. */
export const duplicateCharacter = (character, name) => (dispatch, getState) =>
  dispatch(addCharacter(createCharacterRecord(getState(), { ...character, name })));

/** Deletes characters and keeps their artworks. A pending sheet for one of them becomes an ordinary page. */
export const deleteCharacters = (characterIds) => (dispatch, getState) => {
  selectGenerations(getState())
    .filter(({ destination }) => characterIds.includes(destination?.characterId))
    .forEach(({ id }) => dispatch(updateGeneration({ id, changes: { destination: null } })));
  selectArtworks(getState())
    .filter(({ characterId }) => characterIds.includes(characterId))
    .forEach(({ id }) => dispatch(updateArtwork({ id, changes: { characterId: null } })));
  dispatch(removeCharacters(characterIds));
};
