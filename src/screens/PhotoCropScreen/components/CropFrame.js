import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { theme } from '../../../constants/theme';

const GRID_COLOR = 'rgba(255, 255, 255, 0.45)';

/** A centered frame with thirds lines that dims everything around it. `sizeStyle` is its animated size. */
export function CropFrame({ sizeStyle }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={styles.scrim} />
      <View style={styles.middleRow}>
        <View style={styles.scrim} />
        <Animated.View style={[styles.frame, sizeStyle]}>
          <View style={styles.verticalLines} />
          <View style={styles.horizontalLines} />
        </Animated.View>
        <View style={styles.scrim} />
      </View>
      <View style={styles.scrim} />
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: theme.colors.text, opacity: 0.7 },
  middleRow: { flexDirection: 'row' },
  frame: { borderWidth: 2, borderColor: theme.colors.card },
  verticalLines: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '33.3%',
    right: '33.3%',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: GRID_COLOR,
  },
  horizontalLines: {
    position: 'absolute',
    top: '33.3%',
    bottom: '33.3%',
    left: 0,
    right: 0,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: GRID_COLOR,
  },
});
