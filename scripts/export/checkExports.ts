import assert from 'node:assert/strict';

import { listClipNames } from '../voice/clipFiles';
import { exportApp, type PlatformExport } from './exportApp';

const DEVELOPMENT_PATH_PATTERN = /^\/(?:dev|test|e2e|scripts)\/|^\/src\/.*\.test\./;

function checkExport({ platform, sourcePaths, assetExtensions }: PlatformExport): void {
  // Also proves that the paths have the form that DEVELOPMENT_PATH_PATTERN expects.
  assert.ok(sourcePaths.includes('/src/App.tsx'), `the ${platform} export lacks /src/App.tsx`);
  assert.deepEqual(
    sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath)),
    [],
    `the ${platform} export contains development code`,
  );
  assert.equal(
    sourcePaths.some((sourcePath) => sourcePath.includes('/react-native-volume-manager/')),
    platform === 'android',
    'react-native-volume-manager belongs in the Android export only',
  );
  assert.equal(
    assetExtensions.filter((extension) => extension === 'wav').length,
    listClipNames().length,
    `the ${platform} export lacks clips of assets/voice`,
  );
}

for (const platformExport of exportApp()) {
  checkExport(platformExport);
  const { platform, sourcePaths, bytecodeByteCount } = platformExport;
  console.log(`${platform}: ${sourcePaths.length} modules, ${bytecodeByteCount} bytes of bytecode`);
}
