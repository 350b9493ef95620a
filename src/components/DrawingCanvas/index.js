import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CanvasViewport } from './CanvasViewport';

export { useEditor, useEditorStatus } from './useEditor';

/**
 * Shows an editor's page and draws on it with `tool`. It fills its parent.
 * @param {object} props
 * @param {object} props.editor From `useEditor`.
 * @param {import('../../engine/input/toolGestures').Tool | null} props.tool Null only shows the page.
 * @param {string} props.label The accessibility label.
 * @param {{top: number, right: number, bottom: number, left: number}} [props.insets] Margins of the fitted page.
 * @param {boolean} [props.isZoomEnabled]
 * @param {boolean} [props.ignoresRestingHand] Whether extra touches are ignored instead of cancelling the stroke.
 * @param {number[] | null} [props.highlightedRegionIndexes]
 * @param {(operation: object) => void} [props.onOperationApplied]
 * @param {(point: {x: number, y: number}) => void} [props.onSamplePoint] Called when the eyedropper lifts.
 * @param {import('react').Ref<{fitPage: () => void, startReveal: () => void}>} [props.ref]
 */
export function DrawingCanvas(props) {
  const [viewSize, setViewSize] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0) setViewSize({ width: layout.width, height: layout.height });
  }

  return (
    <View testID="drawing-canvas" onLayout={handleLayout} style={styles.container}>
      {viewSize && <CanvasViewport viewSize={viewSize} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
