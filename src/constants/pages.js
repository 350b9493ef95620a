/** Width divided by height, for each page layout with a fixed shape. Portrait and landscape are A4. */
export const PAGE_ASPECT_RATIOS = { square: 1, portrait: Math.SQRT1_2, landscape: Math.SQRT2 };

/** Template difficulties in ascending order. */
export const DIFFICULTIES = ['easy', 'medium', 'detailed'];
