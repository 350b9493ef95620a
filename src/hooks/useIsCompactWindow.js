import { useWindowDimensions } from 'react-native';

const COMPACT_WINDOW_HEIGHT = 700;

/** Returns whether the window is so short that decoration should give way to content. */
export const useIsCompactWindow = () => useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
