import { applyRecordEdit } from './applyRecordEdit';
import { removeArtworks, selectArtwork } from './artworksSlice';
import { createRecordSlice } from './createRecordSlice';
import { completeGeneration } from './generationsSlice';

/**
 * @typedef {object} Character Also has the fields of `createRecordFields`.
 * @property {string} name
 * @property {string[]} traits
 * @property {string} description
 * @property {string | null} sheetArtworkId Can name an artwork that has not been downloaded yet.
 */

const EMPTY_DRAFT = { species: 'dragon', accessories: [], details: '', traits: [], name: '', isColored: false };

function removeDeletedSheets(state, { payload: artworkIds, meta }) {
  Object.values(state.entities)
    .filter((character) => artworkIds.includes(character.sheetArtworkId))
    .forEach((character) => applyRecordEdit(character, { sheetArtworkId: null }, meta.removedAt));
}

/** A new character travels in `destination` until its sheet is picked, so a discarded generation leaves no record. */
function applyGeneratedSheet(state, { payload: { generation, artworkId }, meta: { updatedAt } }) {
  const { characterId: id, newCharacter } = generation.destination ?? {};
  if (newCharacter && !state.entities[id]) {
    state.ids.push(id);
    state.entities[id] = { ...newCharacter, userId: generation.userId };
    if (state.draft.name.trim() === newCharacter.name) state.draft = EMPTY_DRAFT;
  }
  if (state.entities[id]) applyRecordEdit(state.entities[id], { sheetArtworkId: artworkId }, updatedAt);
}

/** `selectCharacters` lists the current owner's characters, most recently edited first. */
export const {
  slice: charactersSlice,
  selectRecord: selectCharacter,
  selectRecords: selectCharacters,
} = createRecordSlice({
  name: 'characters',
  // The builder's form, which survives going offline, the Paywall and a restart.
  initialState: { draft: EMPTY_DRAFT },
  reducers: {
    updateCharacterDraft(state, { payload: changes }) {
      Object.assign(state.draft, changes);
    },
    clearCharacterDraft(state) {
      state.draft = EMPTY_DRAFT;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(removeArtworks, removeDeletedSheets).addCase(completeGeneration, applyGeneratedSheet),
});

export const {
  addRecord: addCharacter,
  editRecord: editCharacter,
  removeRecords: removeCharacters,
  updateCharacterDraft,
  clearCharacterDraft,
} = charactersSlice.actions;

export const selectCharacterDraft = (state) => state.characters.draft;

/** Returns the artwork that is the sheet of `character`, or undefined when this phone has none. */
export const selectCharacterSheet = (state, character) => selectArtwork(state, character.sheetArtworkId);
