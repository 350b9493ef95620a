import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { theme } from '../constants/theme';

/** A pulsing placeholder whose size comes from `style`. */
export function Skeleton({ style }) {
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  return <Animated.View aria-hidden style={[styles.block, style, opacityStyle]} />;
}

const styles = StyleSheet.create({
  block: { borderRadius: theme.radii.card, backgroundColor: theme.colors.border },
});
