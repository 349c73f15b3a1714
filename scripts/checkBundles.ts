/** Exports the production Android and iOS bundles and fails if they contain development code. */
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { loadEnvironment, runCommand } from './environment';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|e2e|scripts|test)\/|^\/?src\/.*\.test\.tsx?$|node_modules\/(maplibre-gl|sql\.js|react-native-web)\//;

function readBundleSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

loadEnvironment();
// The Hermes compiler has no binary for Linux on Arm.
const bytecodeOptions =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runCommand('expo', [
  'export',
  ...platformOptions,
  ...bytecodeOptions,
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (!sources.includes('/src/createApp.tsx')) {
    throw new Error(
      `The ${platform} source map lacks /src/createApp.tsx, so its paths cannot be checked`,
    );
  }
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from development code`);
}
