// Skia's Jest environment loads CanvasKit outside the test's realm, where its `colors instanceof Array` check rejects
// a test's arrays. An array that CanvasKit returns gives access to its own realm's constructor.
const { Matrix, Shader } = globalThis.CanvasKit;
const CanvasKitArray = Matrix.identity().constructor;

for (const methodName of ['MakeLinearGradient', 'MakeRadialGradient', 'MakeSweepGradient']) {
  const makeGradient = Shader[methodName];
  Shader[methodName] = (first, second, colors, ...rest) =>
    makeGradient(first, second, CanvasKitArray.from(colors), ...rest);
}
