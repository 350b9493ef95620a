import { Gesture } from 'react-native-gesture-handler';

import { clampCrop, panCrop, zoomCrop } from '../../engine/photo/cropGeometry';

const DOUBLE_TAP_ZOOM = 2.5;
/** A double tap zooms in below this zoom, and out from it on. */
const DOUBLE_TAP_THRESHOLD_ZOOM = 1.5;
const MAX_TAP_DISTANCE = 24;

/**
 * Returns the stage's `gesture` (drag, pinch and double tap), and the `panPhoto(offset)` and `zoomPhoto(factor, focus)`
 * behind it. Offsets and focus points are in frame widths.
 */
export function useCropGesture({ photo, viewport, aspectRatio, rotationDegrees, stageSize, frameWidth }) {
  const getCrop = () => {
    'worklet';
    return clampCrop(photo, { ...viewport.get(), aspectRatio, rotationDegrees });
  };
  const panPhoto = (offset) => {
    'worklet';
    viewport.set(panCrop(photo, getCrop(), offset));
  };
  const zoomPhoto = (factor, focus) => {
    'worklet';
    viewport.set(zoomCrop(photo, getCrop(), factor, focus));
  };
  const getFocus = (x, y) => {
    'worklet';
    return { x: (x - stageSize.width / 2) / frameWidth, y: (y - stageSize.height / 2) / frameWidth };
  };

  const pan = Gesture.Pan()
    .withTestId('crop-pan')
    .averageTouches(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => panPhoto({ x: changeX / frameWidth, y: changeY / frameWidth }));
  const pinch = Gesture.Pinch()
    .withTestId('crop-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => zoomPhoto(scaleChange, getFocus(focalX, focalY)));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const { zoom } = viewport.get();
      zoomPhoto((zoom < DOUBLE_TAP_THRESHOLD_ZOOM ? DOUBLE_TAP_ZOOM : 1) / zoom, getFocus(x, y));
    });

  return { gesture: Gesture.Simultaneous(pan, pinch, doubleTap), panPhoto, zoomPhoto };
}
