import { useCallback, useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { calculateFit, createFittedCamera, getViewTransform, getVisibleArea } from '../../engine/display/viewport';

const TRANSITION = { duration: 240, easing: Easing.out(Easing.cubic) };

/**
 * Holds where the page is shown. `fit`, `camera` and `transform` are shared values that gestures drive on the UI
 * thread. `settledCamera` is the camera after the last pinch, or null while the page is fitted.
 */
export function useViewport(scene, viewSize, { top, right, bottom, left }) {
  const { page } = scene.editor;
  const targetFit = useMemo(
    () => calculateFit(page, viewSize, { top, right, bottom, left }),
    [page, viewSize, top, right, bottom, left],
  );
  const [settledCamera, setSettledCamera] = useState(null);
  const fit = useSharedValue({ ...targetFit });
  const camera = useSharedValue(createFittedCamera(page));
  const transform = useDerivedValue(() => getViewTransform(fit.get(), camera.get()));

  useEffect(() => fit.set(withTiming({ ...targetFit }, TRANSITION)), [fit, targetFit]);

  useEffect(() => {
    const settledTransform = getViewTransform(targetFit, settledCamera ?? createFittedCamera(page));
    scene.setViewport(getVisibleArea(page, viewSize, settledTransform, PixelRatio.get()), settledTransform.scale);
  }, [scene, page, viewSize, targetFit, settledCamera]);

  const fitPage = useCallback(() => {
    camera.set(withTiming(createFittedCamera(page), TRANSITION));
    setSettledCamera(null);
  }, [camera, page]);

  return { fit, camera, transform, settledCamera, setSettledCamera, fitPage };
}
