import { Canvas, Circle, RadialGradient, SweepGradient } from '@shopify/react-native-skia';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { theme } from '../../../constants/theme';
import { getColorName } from '../colorNames';
import { formatColor } from '../harmonies';

/** Hue 0 is at the top and grows clockwise. A sweep gradient starts at the right, a quarter turn later. */
const SWEEP_COLORS = Array.from({ length: 13 }, (_, index) => formatColor({ h: 90 + index * 30, s: 100, v: 100 }));
const SATURATION_COLORS = ['#FFFFFFFF', '#FFFFFF00'];
const BASE_HANDLE_SIZE = 36;
const HARMONY_HANDLE_SIZE = 24;
const ACCESSIBLE_HUE_STEP = 15;

/** A disc of every hue, fading to white at its center. */
export const HueDisc = memo(function HueDisc({ size }) {
  const radius = size / 2;
  const center = { x: radius, y: radius };
  return (
    <Canvas colorSpace="srgb" style={{ width: size, height: size, pointerEvents: 'none' }}>
      <Circle c={center} r={radius}>
        <SweepGradient c={center} colors={SWEEP_COLORS} />
      </Circle>
      <Circle c={center} r={radius}>
        <RadialGradient c={center} r={radius} colors={SATURATION_COLORS} />
      </Circle>
    </Canvas>
  );
});

function WheelHandle({ hsv, wheelRadius, size }) {
  const angle = (hsv.h * Math.PI) / 180;
  const distance = (wheelRadius * hsv.s) / 100;
  const left = wheelRadius + distance * Math.sin(angle) - size / 2;
  const top = wheelRadius - distance * Math.cos(angle) - size / 2;
  return <View style={[styles.handle, { left, top, width: size, height: size, backgroundColor: formatColor(hsv) }]} />;
}

/** Picks the hue and saturation of `hsv`, and marks the hues at `harmonyRotations` from it. */
export function ColorWheel({ hsv, harmonyRotations, size, onChange }) {
  const { t } = useTranslation('studio');
  const radius = size / 2;

  function moveHandle({ x, y }) {
    const hue = (Math.atan2(x - radius, radius - y) * 180) / Math.PI;
    const saturation = Math.min(100, (100 * Math.hypot(x - radius, y - radius)) / radius);
    onChange({ ...hsv, h: hue, s: saturation });
  }

  function stepHue({ nativeEvent: { actionName } }) {
    onChange({ ...hsv, h: hsv.h + (actionName === 'increment' ? ACCESSIBLE_HUE_STEP : -ACCESSIBLE_HUE_STEP) });
  }

  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(moveHandle).onUpdate(moveHandle);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('colors.hue')}
        aria-valuetext={getColorName(t, hsv)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={stepHue}
        collapsable={false}
        style={styles.wheel}
      >
        <HueDisc size={size} />
        {harmonyRotations.map((rotation) => (
          <WheelHandle
            key={rotation}
            hsv={{ ...hsv, h: hsv.h + rotation }}
            wheelRadius={radius}
            size={HARMONY_HANDLE_SIZE}
          />
        ))}
        <WheelHandle hsv={hsv} wheelRadius={radius} size={BASE_HANDLE_SIZE} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: { alignSelf: 'center' },
  handle: {
    position: 'absolute',
    borderWidth: 4,
    borderColor: theme.colors.card,
    borderRadius: theme.radii.pill,
    boxShadow: '0 1px 5px rgba(34, 31, 51, 0.35)',
    pointerEvents: 'none',
  },
});
