// Skia's Jest environment loads CanvasKit outside the test's realm, where its `colors instanceof Array` check rejects
// a test's arrays. `structuredClone` belongs to that outer realm, so its copies pass.
const { Shader } = globalThis.CanvasKit;

for (const methodName of ['MakeLinearGradient', 'MakeRadialGradient', 'MakeSweepGradient']) {
  const makeGradient = Shader[methodName];
  Shader[methodName] = (first, second, colors, ...rest) =>
    makeGradient(first, second, structuredClone(colors), ...rest);
}
