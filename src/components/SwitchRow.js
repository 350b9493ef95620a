import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { theme } from '../constants/theme';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 20;
const SPRING_CONFIG = theme.spring;

/** A `ListRow` that toggles a boolean. The whole row is the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
  }));
  const track = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} accessory={track} {...rowProps} />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: theme.radii.pill, backgroundColor: theme.colors.borderStrong },
  checkedTrack: { backgroundColor: theme.colors.success },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: theme.colors.card },
});
