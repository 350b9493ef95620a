import { BlendMode, PaintStyle, Skia, StrokeJoin, TileMode } from '@shopify/react-native-skia';

import { PAPER_COLOR } from '../../constants';
import { createPaint, withDisposables } from '../../skiaObjects';

/** A blurred edge rises over about this many sigmas. Steepening it by as much leaves one antialiased pixel. */
const EDGE_WIDTH_SIGMAS = 2;

/** Creates a paint that grows a path's edge by `margin` on both sides. The caller disposes it. */
export function createMarginPaint(color, margin) {
  const paint = createPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeJoin(StrokeJoin.Round);
  paint.setStrokeWidth(2 * margin);
  return paint;
}

/** Fills `paths`, each grown by `margin`. */
export function drawSilhouette(canvas, paths, margin, color = PAPER_COLOR) {
  withDisposables((track) => {
    const fillPaint = track(createPaint(color));
    const marginPaint = track(createMarginPaint(color, margin));
    for (const path of paths) {
      canvas.drawPath(path, fillPaint);
      if (margin > 0) canvas.drawPath(path, marginPaint);
    }
  });
}

/** Fills `paths`, grown by `margin`, through a blur and an alpha threshold, which rounds the notches between them. */
export function drawSmoothSilhouette(canvas, paths, { margin, blurSigma, color }) {
  const [red, green, blue] = Skia.Color(color);
  const [pixelsPerUnit] = canvas.getTotalMatrix().get();
  const contrast = Math.max(1, EDGE_WIDTH_SIGMAS * blurSigma * pixelsPerUnit);
  const matrix = [
    [0, 0, 0, 0, red],
    [0, 0, 0, 0, green],
    [0, 0, 0, 0, blue],
    [0, 0, 0, contrast, (1 - contrast) / 2],
  ];
  withDisposables((track) => {
    const blur = track(Skia.ImageFilter.MakeBlur(blurSigma, blurSigma, TileMode.Decal));
    const threshold = track(Skia.ColorFilter.MakeMatrix(matrix.flat()));
    const layerPaint = track(Skia.Paint());
    layerPaint.setImageFilter(track(Skia.ImageFilter.MakeColorFilter(threshold, blur)));
    canvas.saveLayer(layerPaint);
    drawSilhouette(canvas, paths, margin);
    canvas.restore();
  });
}

/** Calls `drawContent` and keeps only what it draws inside `paths`, grown by `margin`. */
export function drawInSilhouette(canvas, paths, margin, drawContent) {
  withDisposables((track) => {
    const contentPaint = track(Skia.Paint());
    contentPaint.setBlendMode(BlendMode.SrcIn);
    canvas.saveLayer();
    drawSilhouette(canvas, paths, margin);
    canvas.saveLayer(contentPaint);
    drawContent();
    canvas.restore();
    canvas.restore();
  });
}
