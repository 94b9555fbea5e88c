import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { resolveProjectPath } from '../../test/native/projectFiles';

let toolDirectory: string;

// The stand-in for macOS's plutil prints its arguments.
beforeAll(() => {
  toolDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'xcode-scripts-'));
  fs.writeFileSync(path.join(toolDirectory, 'plutil'), '#!/bin/sh\necho "$@"\n', { mode: 0o755 });
});

afterAll(() => fs.rmSync(toolDirectory, { recursive: true }));

function runScript(name: string, environment: Record<string, string>, args: string[] = []) {
  return execFileSync(resolveProjectPath(`ios/scripts/${name}`), args, {
    encoding: 'utf8',
    env: { ...process.env, PATH: `${toolDirectory}:${process.env.PATH}`, ...environment },
  });
}

test('allows the local network in a debug build', () => {
  const output = runScript('allow-local-network.sh', { CONFIGURATION: 'Debug' });

  expect(output).toContain('NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES');
});

test('leaves the Info.plist of a release unchanged', () => {
  expect(runScript('allow-local-network.sh', { CONFIGURATION: 'Release' })).toBe('');
});

test('adds -fstrip-function-names to the arguments of hermesc', () => {
  const output = runScript('compile-bytecode.sh', { DEFAULT_HERMES_CLI_PATH: 'echo' }, ['main.js']);

  expect(output).toBe('-w -fstrip-function-names main.js\n');
});
