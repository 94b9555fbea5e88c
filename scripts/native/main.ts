// Usage: npm run check:native
// Runs the steps of a native build that need no platform SDK: autolinking and codegen.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { readPackageManifest } from '../npmPackages';
import { BUILD_DIRECTORY, PROJECT_DIRECTORY } from '../paths';
import { listLinkedPackageDirectories, runAutolinking } from './autolinking';
import { PLATFORMS, type Platform } from './platforms';

const CODEGEN_SCRIPT_PATH = require.resolve('react-native/scripts/generate-codegen-artifacts.js');

/** Returns the paths of the generated files. */
function runCodegen(platform: Platform): string[] {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'codegen', platform);
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  const args = ['--path', PROJECT_DIRECTORY, '--targetPlatform', platform];
  execFileSync(process.execPath, [CODEGEN_SCRIPT_PATH, ...args, '--outputPath', outputDirectory]);
  return fs.readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
}

function checkPlatform(platform: Platform): void {
  const packageDirectories = listLinkedPackageDirectories(platform);
  const specNames = packageDirectories
    .flatMap(directory => readPackageManifest(directory).codegenConfig ?? [])
    .filter(config => !config.includesGeneratedCode)
    .map(config => config.name);
  const generatedPaths = runCodegen(platform);
  const missingSpecNames = specNames.filter(
    name => !generatedPaths.some(filePath => filePath.includes(name)),
  );
  if (missingSpecNames.length > 0) {
    throw new Error(`Codegen skipped a library: platform=${platform}, specs=${missingSpecNames}`);
  }
  console.log(
    `${platform}: ${packageDirectories.length} linked packages, ${specNames.length} generated specs`,
  );
}

console.log(runAutolinking(['verify']).trim());
PLATFORMS.forEach(checkPlatform);
