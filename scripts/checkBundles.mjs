// Builds the iOS and Android production bundles and fails if either contains a development or test file.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench)\/|^\/src\/.*\.test\.js$/;

function listBundledSources(outputDirectory, platform) {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8')).sources;
}

function checkBundle(outputDirectory, platform) {
  const sources = listBundledSources(outputDirectory, platform);
  if (!sources.includes('/src/App.js')) throw new Error(`The ${platform} source map does not list /src/App.js`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tintling-bundles-'));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArguments = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, ...bytecodeArguments, '--source-maps', '--output-dir', outputDirectory],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
