const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro's watcher crashes on the temporary directories that native builds create and delete.
const UNWATCHED_DIRECTORIES = ['android', 'ios', 'build', 'media'];
const escapePattern = text => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
config.resolver.blockList = [
  ...[config.resolver.blockList].flat(),
  ...UNWATCHED_DIRECTORIES.map(
    directory => new RegExp(`^${escapePattern(path.join(__dirname, directory, path.sep))}`),
  ),
];

const packHostUrl = process.env.EXPO_PUBLIC_PACK_HOST_URL;

// The URL is compiled into a release, so cached modules must not outlive a change to it.
if (packHostUrl) {
  config.cacheVersion = packHostUrl;
}

function assertHttpsPackHost() {
  if (!packHostUrl?.startsWith('https://') || !URL.canParse(packHostUrl)) {
    throw new Error(
      `A release build needs an HTTPS URL: EXPO_PUBLIC_PACK_HOST_URL=${packHostUrl ?? ''}. ` +
        'See docs/releasing.md.',
    );
  }
}

config.transformer.getTransformOptions = async (_entryFiles, { dev, platform }) => {
  // Gradle, Xcode and `npm run bundle` all pass through here.
  if (!dev && (platform === 'android' || platform === 'ios')) {
    assertHttpsPackHost();
  }
  return {
    transform: {
      // Babel's CommonJS transform yields 200 KB less bytecode than Expo's getter per export.
      experimentalImportSupport: false,
      // Defers each module's evaluation to its first use, which shortens the launch.
      inlineRequires: true,
    },
  };
};

module.exports = config;
