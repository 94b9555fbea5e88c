import path from 'node:path';
import { parseSync, transformSync, traverse } from '@babel/core';
import { PROJECT_DIRECTORY } from '../../scripts/paths';
import { readProjectFile } from '../../scripts/readProjectFile';
import { findFiles, resolveProjectPath } from '../../test/native/projectFiles';

// The preview runs worklets on the JavaScript thread, where any call works. On a phone a worklet
// that calls an ordinary function throws, so this suite reads the code that Babel emits for it.

const WORKLET_SOURCE_PATTERN = /'worklet'|react-native-reanimated|react-native-gesture-handler/;
const LIBRARY_WORKLETS = [
  ...['cancelAnimation', 'clamp', 'interpolate', 'interpolateColor', 'scheduleOnRN'],
  ...['withDelay', 'withRepeat', 'withSequence', 'withSpring', 'withTiming'],
];

interface SourceFile {
  filename: string;
  source: string;
}

/** Returns the code that the UI thread evaluates, one string for each worklet. */
function compileWorklets({ source, filename }: SourceFile): string[] {
  const { ast } = transformSync(source, {
    filename,
    cwd: PROJECT_DIRECTORY,
    ast: true,
    code: false,
    caller: { name: 'metro', platform: 'ios', isDev: true } as { name: string },
  })!;
  const workletCodes: string[] = [];
  traverse(ast!, {
    StringLiteral({ node, parent }) {
      if (parent.type === 'ObjectProperty' && node.value.startsWith('function ')) {
        workletCodes.push(node.value);
      }
    },
  });
  return workletCodes;
}

/** Returns the names that `workletCode` takes from its closure and calls. */
function getCalledNames(workletCode: string): string[] {
  const closureNames = /const ?\{([^}]*)\} ?= ?this\.__closure/.exec(workletCode)?.[1]?.split(',');
  const calledNames: string[] = [];
  traverse(parseSync(workletCode, { configFile: false, babelrc: false })!, {
    CallExpression({ node: { callee } }) {
      if (callee.type === 'Identifier' && closureNames?.includes(callee.name)) {
        calledNames.push(callee.name);
      }
    },
  });
  return calledNames;
}

/** Babel names a worklet `<function name>_<file name><counter>`. */
function getWorkletName(workletCode: string): string | undefined {
  return /^function (\w+?)_/.exec(workletCode)?.[1];
}

/** A function that arrives as a parameter or from a hook cannot be traced, and is not checked. */
function isImportedOrDeclared(name: string, source: string): boolean {
  return new RegExp(`import [^;]*\\b${name}\\b[^;]* from|function ${name}\\b`).test(source);
}

function findInvalidCalls(files: SourceFile[]): string[] {
  const compiledFiles = files.map(file => ({ ...file, workletCodes: compileWorklets(file) }));
  const appWorklets = compiledFiles.flatMap(file => file.workletCodes.map(getWorkletName));
  const workletNames = new Set([...LIBRARY_WORKLETS, ...appWorklets]);
  return compiledFiles.flatMap(({ filename, source, workletCodes }) =>
    workletCodes
      .flatMap(getCalledNames)
      .filter(name => !workletNames.has(name) && isImportedOrDeclared(name, source))
      .map(name => `${path.basename(filename)} calls ${name}`),
  );
}

test('the check reports a worklet that calls an ordinary function', () => {
  const source = "function getOne() { return 1; } export function run() { 'worklet'; getOne(); }";

  const invalidCalls = findInvalidCalls([{ source, filename: __filename }]);

  expect(invalidCalls).toEqual(['workletCalls.test.ts calls getOne']);
});

test('every worklet in the app calls only worklets', () => {
  const files = findFiles(resolveProjectPath('src'), /\.tsx?$/)
    .map(filename => ({ filename, source: readProjectFile(filename) }))
    .filter(({ source }) => WORKLET_SOURCE_PATTERN.test(source));

  expect(findInvalidCalls(files)).toEqual([]);
});
