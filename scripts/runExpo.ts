import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PROJECT_DIRECTORY } from './paths';

/** Keeps the Expo CLI from contacting Expo's services or downloading its debugger. */
const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI to its end, and rejects when it fails. */
export async function runExpo(
  args: readonly string[],
  environment: Record<string, string> = {},
): Promise<void> {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
  const [exitCode] = await once(expo, 'exit');
  if (exitCode) {
    throw new Error(`Expo failed: args=${args.join(' ')}, exitCode=${exitCode}`);
  }
}
