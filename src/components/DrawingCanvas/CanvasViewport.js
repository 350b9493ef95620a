import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { memo, useEffect, useImperativeHandle } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, useReducedMotion } from 'react-native-reanimated';

import { useCanvasGesture } from './useCanvasGesture';
import { useScene } from './useScene';
import { useViewport } from './useViewport';
import { ZoomChip } from './ZoomChip';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
/** The shadow's view is laid out at this fraction of the page's size and then scaled. */
const SHADOW_LAYOUT_SCALE = 0.25;

function PageShadow({ page, transform }) {
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale / SHADOW_LAYOUT_SCALE }] };
  });
  const size = { width: page.width * SHADOW_LAYOUT_SCALE, height: page.height * SHADOW_LAYOUT_SCALE };
  return <Animated.View testID="drawing-page" style={[styles.shadow, size, transformStyle]} />;
}

// Rendering reads `picture` on the JS thread while the UI thread may dispose it, so this renders only once.
const FrameCanvas = memo(function FrameCanvas({ picture, transform }) {
  const groupTransform = useDerivedValue(() => {
    const { x, y, scale } = transform.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });
  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Group transform={groupTransform}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  );
});

/** The content of `DrawingCanvas` once its size is known. */
export function CanvasViewport({
  ref,
  editor,
  tool,
  label,
  viewSize,
  insets = NO_INSETS,
  isZoomEnabled = true,
  ignoresRestingHand = false,
  highlightedRegionIndexes,
  onOperationApplied,
  onSamplePoint,
}) {
  const isMotionReduced = useReducedMotion();
  const { scene, picture } = useScene(editor);
  const viewport = useViewport(scene, viewSize, insets);
  const gesture = useCanvasGesture(scene, viewport, { isZoomEnabled, ignoresRestingHand });
  const { transform, settledCamera, fitPage } = viewport;

  useEffect(() => {
    scene.setOptions({ tool, isMotionReduced, highlightedRegionIndexes, onOperationApplied, onSamplePoint });
  });
  useImperativeHandle(ref, () => ({ fitPage, startReveal: () => scene.startReveal() }), [scene, fitPage]);

  return (
    <>
      <PageShadow page={editor.page} transform={transform} />
      <FrameCanvas picture={picture} transform={transform} />
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={label} collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      {settledCamera && <ZoomChip zoom={settledCamera.zoom} insets={insets} onPress={fitPage} />}
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  shadow: {
    position: 'absolute',
    top: 0,
    left: 0,
    transformOrigin: 'top left',
    boxShadow: '0 3px 12px rgba(34, 31, 51, 0.12)',
  },
});
