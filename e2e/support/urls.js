// Set both variables to test a running `npm run dev` instead of a new build.
exports.API_URL = process.env.API_URL ?? 'http://localhost:8100';
exports.PREVIEW_URL = process.env.PREVIEW_URL ?? 'http://localhost:8181';
