import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../paths';
import { getPackageDirectory } from '../npmPackages';
import type { Platform } from './platforms';

interface ReactNativeConfig {
  dependencies: Record<string, { root: string }>;
}

interface ExpoModuleConfig {
  modules: { projects?: { sourceDir: string }[]; pods?: { podspecDir: string }[] }[];
}

/** Runs the autolinking command that Gradle and CocoaPods run, and returns its output. */
export function runAutolinking(args: readonly string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/autolinking'), ...args], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
  });
}

/** Returns the absolute directory of each npm package whose native code `platform` links. */
export function listLinkedPackageDirectories(platform: Platform): string[] {
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const reactNativeConfig: ReactNativeConfig = JSON.parse(
    runAutolinking(['react-native-config', '--platform', platform, '--json']),
  );
  const expoConfig: ExpoModuleConfig = JSON.parse(
    runAutolinking(['resolve', '--platform', expoPlatform, '--json']),
  );
  const sourceDirectories = [
    ...Object.values(reactNativeConfig.dependencies).map(({ root }) => root),
    ...expoConfig.modules.flatMap(({ projects = [], pods = [] }) => [
      ...projects.map(({ sourceDir }) => sourceDir),
      ...pods.map(({ podspecDir }) => podspecDir),
    ]),
  ];
  const packageDirectories = sourceDirectories.flatMap(
    directory => getPackageDirectory(directory.replaceAll(path.sep, '/')) ?? [],
  );
  return [...new Set(packageDirectories)];
}
