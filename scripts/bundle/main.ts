// Usage: EXPO_PUBLIC_PACK_HOST_URL=https://<pack host> npm run bundle
import { LICENSE_NOTICES } from '../../src/content/licenseNotices';
import { readPackageManifest } from '../npmPackages';
import { PLATFORMS, type Platform } from '../native/platforms';
import { findToolingPaths, listPackageDirectories, readModulePaths } from './bundleModules';
import { measureBundleSizes } from './bundleSizes';
import { buildReleaseBundle, getBundlePaths } from './releaseBundle';

function printSizes(platform: Platform): void {
  const sizes = measureBundleSizes(platform, getBundlePaths(platform));
  for (const { name, value, unit, target } of sizes) {
    const targetNote = target ? ` (target ${target})` : '';
    console.log(`${value.toFixed(2).padStart(6)} ${unit}  ${name}${targetNote}`);
  }
}

async function checkModules(platform: Platform): Promise<void> {
  const modulePaths = await readModulePaths(getBundlePaths(platform).sourceMapPath);

  const toolingPaths = findToolingPaths(modulePaths);
  if (toolingPaths.length > 0) {
    throw new Error(`The bundle contains tooling: platform=${platform}, paths=${toolingPaths}`);
  }

  const unlistedNames = listPackageDirectories(modulePaths)
    .map(directory => readPackageManifest(directory).name)
    .filter(name => !LICENSE_NOTICES.some(notice => notice.name === name));
  if (unlistedNames.length > 0) {
    throw new Error(
      `Bundled packages have no licence notice: names=${unlistedNames}. Run \`npm run licenses\`.`,
    );
  }
}

async function buildReleaseBundles(): Promise<void> {
  for (const platform of PLATFORMS) {
    await buildReleaseBundle(platform, getBundlePaths(platform));
  }
  PLATFORMS.forEach(printSizes);
  for (const platform of PLATFORMS) {
    await checkModules(platform);
  }
}

buildReleaseBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
