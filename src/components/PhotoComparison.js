import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { theme } from '../constants/theme';
import { Icon } from './Icon';
import { StoredImage } from './StoredImage';

const INITIAL_PHOTO_RATIO = 0.4;
const ACCESSIBILITY_STEPS = { increment: 0.2, decrement: -0.2 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map((name) => ({ name }));
const PAN_ACTIVATION_OFFSET = 4;
const HANDLE_SIZE = theme.minTouchSize;

/** A photo over the page made from it, with a divider to drag or tap into position. `style` gives it its size. */
export function PhotoComparison({ photoPath, previewPath, style }) {
  const { t } = useTranslation('photo');
  const [width, setWidth] = useState(0);
  const [settledRatio, setSettledRatio] = useState(INITIAL_PHOTO_RATIO);
  const photoRatio = useSharedValue(INITIAL_PHOTO_RATIO);

  function moveDivider(ratio) {
    setSettledRatio(clamp(ratio, 0, 1));
    photoRatio.set(withSpring(clamp(ratio, 0, 1), { ...theme.spring, overshootClamping: true }));
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-PAN_ACTIVATION_OFFSET, PAN_ACTIVATION_OFFSET])
    .onUpdate(({ x }) => photoRatio.set(clamp(x / width, 0, 1)))
    .onEnd(() => scheduleOnRN(setSettledRatio, photoRatio.get()));
  const tap = Gesture.Tap().onStart(({ x }) => scheduleOnRN(moveDivider, x / width));

  const clipStyle = useAnimatedStyle(() => ({ width: photoRatio.get() * width }));
  const dividerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: photoRatio.get() * width }] }));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="slider"
        aria-label={t('comparison')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(settledRatio * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={(event) => moveDivider(settledRatio + ACCESSIBILITY_STEPS[event.nativeEvent.actionName])}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={[styles.container, style]}
      >
        <StoredImage path={previewPath} style={StyleSheet.absoluteFill} />
        <Animated.View style={[styles.clip, clipStyle]}>
          <StoredImage path={photoPath} style={[styles.photo, { width }]} />
        </Animated.View>
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View style={styles.line} />
          <View style={styles.handle}>
            <Icon name="code" color="textInverse" />
          </View>
          <View style={styles.line} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: {
    overflow: 'hidden',
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.card,
    pointerEvents: 'box-only',
    ...theme.shadows.card,
  },
  clip: { position: 'absolute', top: 0, bottom: 0, left: 0, overflow: 'hidden' },
  photo: { height: '100%' },
  divider: { position: 'absolute', top: 0, bottom: 0, left: -HANDLE_SIZE / 2, alignItems: 'center' },
  line: { flex: 1, width: 3, backgroundColor: theme.colors.text },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: 3,
    borderColor: theme.colors.card,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.text,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
