import { createRecordSlice } from './createRecordSlice';

export const { slice: charactersSlice, selectRecord: selectCharacter, selectRecords: selectCharacters } = createRecordSlice({ name: 'characters' });

export const { addRecord: addCharacter, editRecord: editCharacter, removeRecords: removeCharacters } = charactersSlice.actions;
