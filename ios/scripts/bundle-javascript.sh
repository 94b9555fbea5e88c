#!/bin/bash
# Xcode build phase: embeds the Hermes bytecode and assets. A debug build loads them from Metro.
set -e

source "$PROJECT_DIR/.xcode.env"
if [[ -f "$PROJECT_DIR/.xcode.env.local" ]]; then
  source "$PROJECT_DIR/.xcode.env.local"
fi

if [[ "$CONFIGURATION" = Debug ]]; then
  export SKIP_BUNDLING=1
fi

export PROJECT_ROOT="$(cd "$PROJECT_DIR/.." && pwd -P)"
cd "$PROJECT_ROOT"
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export BUNDLE_COMMAND=export:embed

# With a source map, hermesc leaves the debug information out of the bytecode, as it does on Android.
mkdir -p "$DERIVED_FILE_DIR"
export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"

# React Native's script has no setting for compiler flags, only one for the compiler's path.
export DEFAULT_HERMES_CLI_PATH="${HERMES_CLI_PATH:-$PODS_ROOT/hermes-engine/destroot/bin/hermesc}"
export HERMES_CLI_PATH="$PROJECT_DIR/scripts/compile-bytecode.sh"

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
