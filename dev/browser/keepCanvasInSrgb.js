// Skia's web view tags its sRGB pixels as Display P3, which oversaturates them: a fill would not match its swatch.
Object.defineProperty(WebGL2RenderingContext.prototype, 'drawingBufferColorSpace', { get: () => 'srgb', set() {} });
