export const PAPER_COLOR = '#FFFFFF';
export const OUTLINE_COLOR = '#221F33';

export const COLOR_LAYER_LONG_EDGE_PX = 2048;
export const THUMBNAIL_LONG_EDGE_PX = 512;

export const MAX_UNDO_STEP_COUNT = 100;
/** The checkpoint advances by this many operations at a time. */
export const CHECKPOINT_INTERVAL = 50;

/** Brush sizes are in page units. */
export const MIN_BRUSH_SIZE = 1;
export const MAX_BRUSH_SIZE = 60;
