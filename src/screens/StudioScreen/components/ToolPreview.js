import { Canvas, Picture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '../../../constants/theme';
import { drawOperation } from '../../../engine/drawOperation';
import { createFillOperation, createStrokeOperation } from '../../../engine/operations';
import { createBlankPage } from '../../../engine/page';
import { recordPicture } from '../../../engine/skiaObjects';

/** Screen points per page unit: about the scale of a fitted page on a phone. */
const PREVIEW_SCALE = 0.4;
const PREVIEW_PAGE = createBlankPage(660, 170);
const WAVE_POINTS = Array.from({ length: 27 }, (_, index) => [
  70 + index * 20,
  85 - 32 * Math.sin(index / 2.76),
]).flat();

function recordPreview(tool) {
  return recordPicture((canvas) => {
    canvas.scale(PREVIEW_SCALE, PREVIEW_SCALE);
    if (tool.brushType === 'eraser') {
      drawOperation(canvas, PREVIEW_PAGE, createFillOperation({ regionIndexes: [0], color: tool.color }));
    }
    drawOperation(canvas, PREVIEW_PAGE, createStrokeOperation({ ...tool, points: WAVE_POINTS }));
  });
}

/** A sample stroke of `tool`, drawn by the engine itself. */
export function ToolPreview({ tool, style }) {
  const picture = useMemo(() => recordPreview(tool), [tool]);
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Canvas colorSpace="srgb" style={styles.canvas}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    borderWidth: 2,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.card,
    backgroundColor: theme.colors.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  canvas: { width: PREVIEW_PAGE.width * PREVIEW_SCALE, height: PREVIEW_PAGE.height * PREVIEW_SCALE },
});
