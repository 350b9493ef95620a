import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  clamp,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { theme } from '../../../constants/theme';

const DRAWING_SIZE = 1024;
const MAX_SIZE = 380;
const STEP_DURATION_MS = 650;

// The shapes of a whale, back to front.
const SHAPES = [
  {
    color: '#A8E2F5',
    path: 'M376 340C372 280 340 246 296 256C252 262 244 200 296 188C340 180 372 212 384 244C376 190 366 128 400 124C436 128 424 190 416 244C428 212 460 180 504 188C556 200 548 262 504 256C460 246 428 280 424 340',
  },
  {
    color: '#6FA8FF',
    path: 'M400 326C224 326 120 440 120 574C120 724 260 800 440 800C660 800 830 700 852 494C920 484 962 428 958 356C900 352 850 372 826 410C798 370 746 354 692 364C694 430 730 478 782 492C770 560 700 570 668 520C620 420 550 326 400 326Z',
  },
  {
    color: '#E4F0FF',
    path: 'M124 614C220 690 420 700 540 680C620 668 690 690 716 724C644 776 548 800 440 800C274 800 142 736 124 614Z',
  },
  { color: '#4F8BEB', path: 'M470 664C466 750 520 830 606 842C626 770 596 690 552 650C524 640 492 646 470 664Z' },
  { color: theme.colors.text, path: 'M320 536a20 26 0 1 0 40 0a20 26 0 1 0-40 0' },
  { color: 'transparent', path: 'M196 574C216 618 280 626 308 596' },
  { color: '#FF9FB0', path: 'M378 600a32 22 0 1 0 64 0a32 22 0 1 0-64 0' },
  { color: '#FFD35C', path: 'M790 110L812 164L870 168L825 205L840 262L790 230L740 262L755 205L710 168L768 164Z' },
];

// Each shape is outlined in one step and filled in the next. The remaining steps show the finished drawing.
const STEP_COUNT = SHAPES.length + 3;

function TracedShape({ path, color, shapeIndex, step }) {
  const outlineEnd = useDerivedValue(() => clamp(step.get() - shapeIndex, 0, 1));
  const fillOpacity = useDerivedValue(() => clamp(step.get() - shapeIndex - 1, 0, 1));
  return (
    <>
      <Path path={path} color={color} opacity={fillOpacity} />
      <Path
        path={path}
        color={theme.colors.text}
        style="stroke"
        strokeWidth={13}
        strokeCap="round"
        strokeJoin="round"
        end={outlineEnd}
      />
    </>
  );
}

/** A drawing that outlines and colors itself on a stack of paper. With Reduce Motion it is shown finished. */
export function TracingAnimation() {
  const { width, height } = useWindowDimensions();
  const size = Math.round(Math.min(MAX_SIZE, width * 0.68, height * 0.36));
  const isMotionReduced = useReducedMotion();
  const step = useSharedValue(isMotionReduced ? STEP_COUNT : 0);

  useEffect(() => {
    if (isMotionReduced) return;
    step.set(
      withRepeat(withTiming(STEP_COUNT, { duration: STEP_COUNT * STEP_DURATION_MS, easing: Easing.linear }), -1),
    );
  }, [isMotionReduced, step]);

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={[styles.sheet, styles.bottomSheet]} />
      <View style={[styles.sheet, styles.middleSheet]} />
      <View style={[styles.sheet, styles.topSheet]}>
        <Canvas style={{ width: size, height: size }}>
          <Group transform={[{ scale: size / DRAWING_SIZE }, { translateX: -27 }, { translateY: 36 }]}>
            {SHAPES.map((shape, shapeIndex) => (
              <TracedShape key={shape.path} {...shape} shapeIndex={shapeIndex} step={step} />
            ))}
          </Group>
        </Canvas>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', inset: 0, borderRadius: theme.radii.sheet },
  bottomSheet: { backgroundColor: theme.tints.coral, transform: [{ rotate: '-9deg' }] },
  middleSheet: { backgroundColor: theme.tints.blue, transform: [{ rotate: '6deg' }] },
  topSheet: { backgroundColor: theme.colors.card, ...theme.shadows.card },
});
