// Fails if a phone bundle holds anything but the app and its libraries, and prints the sizes.

import assert from 'node:assert/strict';
import { statSync } from 'node:fs';

import { builds, bundledSources, OUTPUT } from './bundledSources.mjs';

const sources = bundledSources();
const own = sources.filter((source) => !source.includes('node_modules/'));
assert(
  own.includes('src/App.tsx') && own.includes('device/index.ts'),
  'The app is not in the bundles.',
);
assert.deepEqual(
  own.filter((source) => /^(dev|test|bench)\/|__tests__/.test(source)),
  [],
);
assert.deepEqual(
  sources.filter((source) => /node_modules\/(react-native-web|idb-keyval)\//.test(source)),
  [],
);

const megabytes = (files) =>
  (files.reduce((sum, file) => sum + statSync(`${OUTPUT}/${file}`).size, 0) / 1e6).toFixed(2);

for (const [platform, { bundle, assets }] of Object.entries(builds())) {
  const files = [...new Set(assets.map(({ path }) => path))];
  console.log(
    `${platform}: ${megabytes([bundle])} MB of Hermes bytecode, ${megabytes(files)} MB of assets`,
  );
}
