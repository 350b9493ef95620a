import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';

// The browser preview loads Skia as WebAssembly from dev/public/.
const sourcePath = createRequire(import.meta.url).resolve('canvaskit-wasm/bin/full/canvaskit.wasm');
cpSync(sourcePath, new URL('public/canvaskit.wasm', import.meta.url));
