import { MAX_CHARACTER_NAME_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits';
import { editArtwork, selectArtworks } from './artworksSlice';
import { deleteArtworks } from './artworkThunks';
import { editCharacter, selectCharacters } from './charactersSlice';
import { deleteCharacters, duplicateCharacter } from './characterThunks';
import { duplicateArtwork } from './duplicateArtwork';
import { editStory, selectStories } from './storiesSlice';
import { deleteStories, duplicateStory } from './storyThunks';

/** How the Library lists, renames, duplicates and deletes each type of record. */
export const RECORD_TYPES = {
  artwork: {
    titleField: 'title',
    maxTitleLength: MAX_TITLE_LENGTH,
    selectRecords: selectArtworks,
    editRecord: editArtwork,
    duplicateRecord: duplicateArtwork,
    deleteRecords: deleteArtworks,
  },
  character: {
    titleField: 'name',
    maxTitleLength: MAX_CHARACTER_NAME_LENGTH,
    selectRecords: selectCharacters,
    editRecord: editCharacter,
    duplicateRecord: duplicateCharacter,
    deleteRecords: deleteCharacters,
  },
  story: {
    titleField: 'title',
    maxTitleLength: MAX_TITLE_LENGTH,
    selectRecords: selectStories,
    editRecord: editStory,
    duplicateRecord: duplicateStory,
    deleteRecords: deleteStories,
  },
};
