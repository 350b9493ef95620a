import { useWindowDimensions } from 'react-native';

/** The space between the fitted page and the controls around it. */
export const PAGE_MARGIN = 10;

const MIN_SIDE_DOCK_WINDOW_WIDTH = 640;
const MAX_NARROW_WINDOW_WIDTH = 359;
const MAX_SHORT_WINDOW_HEIGHT = 700;
const MIN_TABLET_WINDOW_WIDTH = 700;

/** Returns the window's size classes. */
export function useStudioLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const hasSideDock = width > height && width >= MIN_SIDE_DOCK_WINDOW_WIDTH;
  return {
    hasSideDock,
    hasWideDock: !hasSideDock && width >= MIN_TABLET_WINDOW_WIDTH,
    isNarrow: width / fontScale <= MAX_NARROW_WINDOW_WIDTH,
    isShort: !hasSideDock && height <= MAX_SHORT_WINDOW_HEIGHT,
  };
}
