import { Skia } from '@shopify/react-native-skia';

/** Calls `callback(track)` and then disposes every Skia object that was passed through `track`. */
export function withDisposables(callback) {
  const disposables = [];
  try {
    return callback((disposable) => {
      disposables.push(disposable);
      return disposable;
    });
  } finally {
    disposables.forEach((disposable) => disposable.dispose());
  }
}

/** Creates an antialiased fill paint, which the caller disposes. */
export function createPaint(color, alpha = 1) {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  paint.setAlphaf(alpha);
  return paint;
}

/** Creates the SkPath that `addSegments(builder)` describes, which the caller disposes. */
export function buildPath(addSegments) {
  return withDisposables((track) => {
    const builder = track(Skia.PathBuilder.Make());
    addSegments(builder);
    return builder.build();
  });
}

/** Records `draw(canvas)` as an SkPicture, which the caller disposes. */
export function recordPicture(draw) {
  return withDisposables((track) => {
    const recorder = track(Skia.PictureRecorder());
    draw(recorder.beginRecording());
    return recorder.finishRecordingAsPicture();
  });
}
