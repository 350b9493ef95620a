import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const LONG_PRESS_DURATION_MS = 450;
/** A finger that moves farther is scrolling the screen. */
const MAX_TAP_DISTANCE = 12;

/** Sends taps and long presses on the cut-out editor's picture, which is `width` by `height`, to `cutout`. */
export function CutoutTouchArea({ width, height, cutout, children }) {
  const getPoint = ({ x, y }) => ({ xRatio: x / width, yRatio: y / height });
  const tapGesture = Gesture.Tap()
    .withTestId('cutout-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((event) => cutout.toggleRegionAt(getPoint(event)));
  const longPressGesture = Gesture.LongPress()
    .withTestId('cutout-long-press')
    .runOnJS(true)
    .minDuration(LONG_PRESS_DURATION_MS)
    .onStart((event) => cutout.toggleGroupAt(getPoint(event)));

  return (
    <GestureDetector gesture={Gesture.Race(longPressGesture, tapGesture)}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
