import { BlendMode, BlurStyle, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';

import { PAPER_COLOR } from '../constants';
import { createPaint, withDisposables } from '../skiaObjects';
import { getGrainShader } from './grain';
import { buildCenterPath, buildPressureOutlinePath } from './strokePaths';

const MARKER_ALPHA = 0.7;
const AIRBRUSH = { widthRatio: 0.7, alpha: 0.6, sigmaRatio: 0.25 };
/** Wax covers the grain above `threshold`, so the narrower passes are denser. */
const CRAYON_PASSES = [
  { widthRatio: 1.08, threshold: 0.6 },
  { widthRatio: 0.9, threshold: 0.44 },
  { widthRatio: 0.68, threshold: 0.25 },
];
const CRAYON_ALPHA = 0.8;

const blurFiltersBySize = new Map();

function createStrokePaint(color, width, alpha) {
  const paint = createPaint(color, alpha);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

function createPenPaints({ color, size, opacity }) {
  return [createStrokePaint(color, size, opacity)];
}

function createEraserPaints({ size, opacity }) {
  return [createStrokePaint(PAPER_COLOR, size, opacity)];
}

function createMarkerPaints({ color, size, opacity }) {
  const paint = createStrokePaint(color, size, MARKER_ALPHA * opacity);
  // Darken converges on the ink's color, where Multiply would turn nearly black in four passes.
  paint.setBlendMode(BlendMode.Darken);
  return [paint];
}

function createCrayonPaints({ color, size, opacity }) {
  return CRAYON_PASSES.map(({ widthRatio, threshold }) => {
    const paint = createStrokePaint(color, size * widthRatio, CRAYON_ALPHA * opacity);
    paint.setShader(getGrainShader(threshold));
    return paint;
  });
}

/** A mask filter has no `dispose` on a phone, so there is one for each of the 60 sizes, kept for good. */
function getBlurFilter(size) {
  if (!blurFiltersBySize.has(size)) {
    blurFiltersBySize.set(size, Skia.MaskFilter.MakeBlur(BlurStyle.Normal, size * AIRBRUSH.sigmaRatio, true));
  }
  return blurFiltersBySize.get(size);
}

function createAirbrushPaints({ color, size, opacity }) {
  const paint = createStrokePaint(color, size * AIRBRUSH.widthRatio, AIRBRUSH.alpha * opacity);
  paint.setMaskFilter(getBlurFilter(size));
  return [paint];
}

const PAINT_FACTORIES = {
  pen: createPenPaints,
  marker: createMarkerPaints,
  crayon: createCrayonPaints,
  airbrush: createAirbrushPaints,
};

/** Paints a `brush` or `erase` operation, without its region clip. */
export function drawStroke(canvas, operation) {
  withDisposables((track) => {
    if (operation.pressures?.length > 1) {
      const paint = track(createPaint(operation.color, operation.opacity));
      canvas.drawPath(track(buildPressureOutlinePath(operation)), paint);
      return;
    }
    const createPaints = operation.type === 'erase' ? createEraserPaints : PAINT_FACTORIES[operation.brushType];
    const path = track(buildCenterPath(operation.points));
    createPaints(operation).forEach((paint) => canvas.drawPath(path, track(paint)));
  });
}
