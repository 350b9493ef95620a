import { createRecordSlice } from './createRecordSlice';

export const { slice: storiesSlice, selectRecord: selectStory, selectRecords: selectStories } = createRecordSlice({ name: 'stories' });

export const { addRecord: addStory, editRecord: editStory, removeRecords: removeStories } = storiesSlice.actions;
