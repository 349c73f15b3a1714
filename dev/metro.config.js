const { copyFileSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const devDirectory = path.dirname(require.resolve('./package.json'));

// maplibre-gl loads its worker by URL, so the preview serves a copy.
copyFileSync(
  require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
  path.join(devDirectory, 'public/maplibre-gl-worker.mjs'),
);

const config = getDefaultConfig(devDirectory);
config.watchFolders = [path.dirname(devDirectory)];
config.resolver.assetExts.push('wasm');

module.exports = config;
