import { useWindowDimensions } from 'react-native';

import { theme } from '../constants/theme';

/** Returns whether the window is wider than a screen's content column, as on a tablet. */
export const useIsWideWindow = () => useWindowDimensions().width >= theme.maxContentWidth;
