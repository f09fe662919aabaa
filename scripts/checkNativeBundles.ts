import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const NON_PRODUCTION_SOURCE = /^\/(dev|test|e2e|bench|server)\/|^\/src\/.*\.test\.tsx?$/;

function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join('dist/_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8')).sources,
    );
}

// The Hermes compiler has no build for Linux on Arm, and the check needs only the source maps.
execSync('expo export --platform ios --platform android --source-maps --no-bytecode --no-minify', {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, EXPO_OFFLINE: '1' },
});

for (const platform of PLATFORMS) {
  const sources = listBundledSources(platform);
  assert(sources.includes('/src/App.tsx'), `The ${platform} source map does not list /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
