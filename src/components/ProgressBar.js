import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';

/** A horizontal bar. `progress` runs from 0 to 1. */
export function ProgressBar({ progress, label, style }) {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: 'hidden', backgroundColor: theme.colors.border },
  fill: { height: '100%', backgroundColor: theme.colors.progress },
});
