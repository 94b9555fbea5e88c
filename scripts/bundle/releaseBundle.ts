import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Platform } from '../native/platforms';
import { BUILD_DIRECTORY } from '../paths';
import { runExpo } from '../runExpo';

/**
 * The flags that Gradle and Xcode also pass. Stripping function names makes the bytecode about 14%
 * smaller; the source map restores them in a stack trace.
 */
export const HERMES_FLAGS = ['-O', '-output-source-map', '-fstrip-function-names'];

const BYTECODE_FILE_NAMES = { android: 'index.android.bundle', ios: 'main.jsbundle' };
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const runProgram = promisify(execFile);

/** Returns the locations of a bundle. `outputDirectory` holds only what ships in the app. */
export function getBundlePaths(platform: Platform, rootDirectory = BUILD_DIRECTORY) {
  const outputDirectory = path.join(rootDirectory, platform);
  const intermediateDirectory = path.join(rootDirectory, 'intermediates', platform);
  return {
    outputDirectory,
    intermediateDirectory,
    bytecodePath: path.join(outputDirectory, BYTECODE_FILE_NAMES[platform]),
    javaScriptPath: path.join(intermediateDirectory, 'index.js'),
    sourceMapPath: path.join(intermediateDirectory, 'index.js.map'),
  };
}

export type BundlePaths = ReturnType<typeof getBundlePaths>;

function getHermescPath(): string {
  const binaryPath = HERMESC_PATHS[process.platform];
  if (!binaryPath) {
    throw new Error(`hermes-compiler has no binary for this system: platform=${process.platform}`);
  }
  const manifestPath = require.resolve('hermes-compiler/package.json', {
    paths: [require.resolve('react-native/package.json')],
  });
  return path.join(path.dirname(manifestPath), 'hermesc', binaryPath);
}

async function compileBytecode(paths: BundlePaths): Promise<void> {
  const compiledPath = path.join(paths.intermediateDirectory, 'index.hbc');
  const args = ['-w', '-emit-binary', ...HERMES_FLAGS, '-out', compiledPath, paths.javaScriptPath];
  await runProgram(getHermescPath(), args);
  await fs.rename(compiledPath, paths.bytecodePath);
}

/** Runs the same Metro and Hermes commands as a native release build. */
export async function buildReleaseBundle(
  platform: Platform,
  paths: BundlePaths,
  environment: Record<string, string> = {},
): Promise<void> {
  for (const directory of [paths.outputDirectory, paths.intermediateDirectory]) {
    await fs.rm(directory, { recursive: true, force: true });
    await fs.mkdir(directory, { recursive: true });
  }
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': 'index.js',
    '--bundle-output': paths.javaScriptPath,
    '--sourcemap-output': paths.sourceMapPath,
    '--assets-dest': paths.outputDirectory,
  };
  await runExpo(['export:embed', ...Object.entries(options).flat()], environment);
  await compileBytecode(paths);
}
