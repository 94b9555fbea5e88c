import { build } from 'esbuild';
import { PROJECT_DIRECTORY } from '../paths';

const LAUNCH_ENTRY_PATHS = ['index.js', 'src/components/home/HomeScreen.tsx'];

/** Games, labs, the video player, crypto and the glossary. */
const DEFERRED_MODULE_PATTERN =
  /games\/|gameLevels|toolPuzzle\/|candyToss\/|balloon\/|labs\/|player\/|glossary|^(planck|react-native-video|react-native-quick-crypto|es-hangul)/;

/**
 * Returns the app files and packages that `import` statements reach from the entry point and Home.
 * Inline requires defer some of them further, so the phone evaluates at most these before Home.
 */
export async function listLaunchModules(): Promise<string[]> {
  const { metafile } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: LAUNCH_ENTRY_PATHS,
    outdir: 'build',
    bundle: true,
    write: false,
    metafile: true,
    packages: 'external',
    loader: { '.js': 'jsx', '.webp': 'empty', '.wav': 'empty' },
  });
  // Iterating over a Set also visits the items added on the way.
  const modulePaths = new Set(LAUNCH_ENTRY_PATHS);
  for (const modulePath of modulePaths) {
    metafile.inputs[modulePath]?.imports
      .filter(({ kind }) => kind === 'import-statement')
      .forEach(({ path }) => modulePaths.add(path));
  }
  return [...modulePaths];
}

export function findDeferredModules(modulePaths: readonly string[]): string[] {
  return modulePaths.filter(modulePath => DEFERRED_MODULE_PATTERN.test(modulePath));
}
