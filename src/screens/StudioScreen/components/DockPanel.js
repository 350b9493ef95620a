import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme } from '../../../constants/theme';
import { useStudioLayout } from '../useStudioLayout';
import { TOP_BAR_HEIGHT } from './TopBar';

export const DOCK_PADDING = 16;
const SIDE_DOCK_WIDTH = 356;
const MAX_BOTTOM_DOCK_WIDTH = 680;

/** The white panel of controls, at the bottom or, in a wide window, at the side. `onResize` gets the space it covers. */
export function DockPanel({ onResize, children }) {
  const insets = useSafeAreaInsets();
  const { hasSideDock } = useStudioLayout();

  if (hasSideDock) {
    const position = { top: insets.top + TOP_BAR_HEIGHT, right: insets.right + DOCK_PADDING, bottom: insets.bottom };
    const handleLayout = () => onResize?.({ right: position.right + SIDE_DOCK_WIDTH, bottom: insets.bottom });
    return (
      <View key="side" testID="studio-dock" onLayout={handleLayout} style={[styles.sideColumn, position]}>
        <View style={[styles.panel, styles.sidePanel]}>
          <ScrollView contentContainerStyle={styles.sideContent}>{children}</ScrollView>
        </View>
      </View>
    );
  }

  return (
    <View
      testID="studio-dock"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && onResize?.({ right: insets.right, bottom: layout.height })
      }
      style={[styles.panel, styles.bottomPanel, { paddingBottom: Math.max(8, insets.bottom) }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The outline separates the panel from a zoomed page, which is white too.
  panel: {
    backgroundColor: theme.colors.card,
    boxShadow: `0 0 0 1px ${theme.colors.borderStrong}, 0 0 18px rgba(34, 31, 51, 0.14)`,
  },
  bottomPanel: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_BOTTOM_DOCK_WIDTH,
    paddingTop: 14,
    paddingHorizontal: DOCK_PADDING,
    borderTopLeftRadius: theme.radii.sheet,
    borderTopRightRadius: theme.radii.sheet,
    gap: 2,
  },
  sideColumn: {
    position: 'absolute',
    width: SIDE_DOCK_WIDTH,
    paddingVertical: 10,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  sidePanel: { flexShrink: 1, borderRadius: theme.radii.sheet },
  sideContent: { padding: DOCK_PADDING, gap: 10 },
});
