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

// Inline requires defer each module's evaluation to its first use, which shortens the launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
