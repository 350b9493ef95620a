import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { DEFAULT_PALETTE } from '../../../constants/palettes';
import { REVEAL_DURATION_MS } from '../../../engine/display/overlays';
import { createRandomGenerator } from '../../../engine/random';

const FALL_ANIMATION = { duration: 2600, easing: Easing.linear };
const getRandom = createRandomGenerator(4242);
const PIECES = Array.from({ length: 32 }, (_, index) => ({
  color: DEFAULT_PALETTE.colors[index % 8],
  left: `${Math.round(getRandom() * 100)}%`,
  startOffset: 20 + getRandom() * 300,
  speed: 1.1 + getRandom() * 0.7,
  turnCount: getRandom() * 6 - 3,
}));

function ConfettiPiece({ piece: { color, left, startOffset, speed, turnCount }, progress, windowHeight }) {
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: progress.get() * speed * (windowHeight + startOffset) - startOffset },
      { translateX: 18 * Math.sin(progress.get() * 4 * turnCount) },
      { rotate: `${progress.get() * turnCount * 360}deg` },
    ],
  }));
  return <Animated.View style={[styles.piece, { left, backgroundColor: color }, motionStyle]} />;
}

/** Paper pieces that fall once as the reveal ends. With Reduce Motion they stay off screen. */
export function Confetti() {
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withDelay(REVEAL_DURATION_MS / 2, withTiming(1, FALL_ANIMATION))), [progress]);
  return (
    <View aria-hidden style={styles.container}>
      {PIECES.map((piece, index) => (
        <ConfettiPiece key={index} piece={piece} progress={progress} windowHeight={height} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 9, height: 15, borderRadius: 3 },
});
