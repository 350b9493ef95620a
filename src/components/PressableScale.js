import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { theme } from '../constants/theme';
import { useServices } from '../hooks/useServices';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;

/** The base of every control: an accessibility role and label, a spring while pressed, and a haptic tick. */
export function PressableScale({ role = 'button', label, onPress, isDisabled = false, style, ...pressableProps }) {
  const { haptics } = useServices();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, theme.spring))}
      onPressOut={() => scale.set(withSpring(1, theme.spring))}
      style={[style, scaleStyle]}
      {...pressableProps}
    />
  );
}
