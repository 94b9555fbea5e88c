import { spawnSync } from 'node:child_process';
import { HERMES_FLAGS } from '../../scripts/bundle/releaseBundle';
import { PROJECT_DIRECTORY } from '../../scripts/paths';
import { readProjectFile } from '../../scripts/readProjectFile';

/** Asks metro.config.js for its transform options in a new process, as the bundler does. */
function loadTransformOptions(packHostUrl: string, options: { dev: boolean; platform: string }) {
  const script = `require('./metro.config').transformer.getTransformOptions([], ${JSON.stringify(options)})`;
  return spawnSync(process.execPath, ['--eval', script], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, EXPO_PUBLIC_PACK_HOST_URL: packHostUrl },
  });
}

test.each([
  ['android', ''],
  ['android', 'https://'],
  ['ios', 'http://packs.example.com'],
])('refuses a release for %s with the pack host URL "%s"', (platform, packHostUrl) => {
  const { stderr } = loadTransformOptions(packHostUrl, { dev: false, platform });

  expect(stderr).toContain(`needs an HTTPS URL: EXPO_PUBLIC_PACK_HOST_URL=${packHostUrl}.`);
});

test('accepts a release with an HTTPS pack host URL', () => {
  const options = { dev: false, platform: 'android' };

  expect(loadTransformOptions('https://packs.example.com', options).status).toBe(0);
});

test('needs no pack host URL for a debug build', () => {
  expect(loadTransformOptions('', { dev: true, platform: 'ios' }).status).toBe(0);
});

test('gives Gradle the Hermes flags of `npm run bundle`', () => {
  const flags = HERMES_FLAGS.map(flag => `'${flag}'`).join(', ');

  expect(readProjectFile('android/app/build.gradle')).toContain(`hermesFlags = [${flags}]`);
});

test('pins no registry host in the lockfile', () => {
  expect(readProjectFile('package-lock.json')).not.toMatch(/"resolved": "https?:/);
});
