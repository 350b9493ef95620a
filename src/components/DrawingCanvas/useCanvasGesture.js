import { useLayoutEffect, useMemo } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { applyPinch, convertToPagePoint } from '../../engine/display/viewport';
import { ChildPointerTracker } from '../../engine/input/ChildPointerTracker';
import { PointerTracker } from '../../engine/input/PointerTracker';

function measurePinch([first, second]) {
  'worklet';
  const distance = Math.max(1, Math.hypot(first.x - second.x, first.y - second.y));
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, distance };
}

/**
 * Returns the canvas's one gesture. Its worklets move the camera for two fingers, and forward every touch to a pointer
 * tracker on the JS thread. It is a pan because only that gesture reports stylus pressure.
 */
export function useCanvasGesture(scene, viewport, { ignoresRestingHand, isZoomEnabled }) {
  const { fit, camera, transform, setSettledCamera } = viewport;
  const lastPinch = useSharedValue(null);
  const hasStylus = useSharedValue(false);
  const pressure = useSharedValue(null);
  const tracker = useMemo(
    () => new (ignoresRestingHand ? ChildPointerTracker : PointerTracker)(scene),
    [scene, ignoresRestingHand],
  );

  // A stroke in progress is kept when the screen closes under the finger. A layout effect precedes the last save.
  useLayoutEffect(() => () => tracker.handleSequenceEnd(), [tracker]);

  return useMemo(() => {
    const pageSize = { width: scene.editor.page.width, height: scene.editor.page.height };
    const dispatchPointers = (methodName, pointers) => pointers.forEach((pointer) => tracker[methodName](pointer));
    const endSequence = () => tracker.handleSequenceEnd();

    const forwardTouches = (methodName, event) => {
      'worklet';
      const pointers = event.changedTouches.map(({ id, x, y }) => ({
        id,
        viewPoint: { x, y },
        pagePoint: convertToPagePoint(transform.get(), { x, y }),
        isStylus: event.pointerType === PointerType.STYLUS,
        pressure: hasStylus.get() ? pressure.get() : null,
      }));
      scheduleOnRN(dispatchPointers, methodName, pointers);
    };

    const storePressure = (event) => {
      'worklet';
      pressure.set(event.stylusData?.pressure ?? null);
    };

    const updatePinch = (touches) => {
      'worklet';
      if (!isZoomEnabled || hasStylus.get() || touches.length < 2) return;
      const pinch = measurePinch(touches);
      if (lastPinch.get()) camera.set(applyPinch(pageSize, fit.get(), camera.get(), lastPinch.get(), pinch));
      lastPinch.set(pinch);
    };

    const endPinch = () => {
      'worklet';
      if (lastPinch.get()) scheduleOnRN(setSettledCamera, camera.get());
      lastPinch.set(null);
    };

    return Gesture.Pan()
      .withTestId('drawing-gesture')
      .minDistance(0)
      .onBegin(storePressure)
      .onUpdate(storePressure)
      .onTouchesDown((event) => {
        if (event.pointerType === PointerType.STYLUS) hasStylus.set(true);
        endPinch();
        updatePinch(event.allTouches);
        forwardTouches('handleDown', event);
      })
      .onTouchesMove((event) => {
        updatePinch(event.allTouches);
        if (!lastPinch.get()) forwardTouches('handleMove', event);
      })
      .onTouchesUp((event) => {
        endPinch();
        forwardTouches('handleUp', event);
      })
      .onTouchesCancelled((event) => {
        forwardTouches('handleCancel', event);
      })
      .onFinalize(() => {
        endPinch();
        hasStylus.set(false);
        pressure.set(null);
        scheduleOnRN(endSequence);
      });
  }, [scene, tracker, isZoomEnabled, fit, camera, transform, setSettledCamera, lastPinch, hasStylus, pressure]);
}
