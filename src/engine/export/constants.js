export const STANDARD_LONG_EDGE_PX = 1024;
export const HIGH_RESOLUTION_LONG_EDGE_PX = 2048;

export const MAX_CARD_MESSAGE_LENGTH = 140;

/** The colors of the ornaments on cards and book covers. */
export const ORNAMENT_COLORS = {
  coral: '#FF7A66',
  yellow: '#FFD35C',
  green: '#7FD6A4',
  blue: '#6FA8FF',
  violet: '#B79CFF',
  pink: '#FF9DB5',
};
