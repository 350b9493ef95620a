import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme } from '../constants/theme';

export const GRID_GAP = 12;
const MIN_COLUMN_COUNT = 2;
const PREFERRED_CARD_WIDTH = 180;

/** Returns the `columnCount` and `cardWidth` of a full-width card grid: two columns on a phone, more on a tablet. */
export function useGridLayout() {
  const insets = useSafeAreaInsets();
  const contentWidth = useWindowDimensions().width - insets.left - insets.right - 2 * theme.gutter;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(contentWidth / PREFERRED_CARD_WIDTH));
  return { columnCount, cardWidth: (contentWidth - (columnCount - 1) * GRID_GAP) / columnCount };
}
