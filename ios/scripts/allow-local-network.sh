#!/bin/bash
# Xcode build phase: lets a debug build reach Metro and the pack host over HTTP on the local network.
# It edits the built Info.plist, so the source file and every release allow HTTPS only.
set -e

if [[ "$CONFIGURATION" = Debug ]]; then
  built_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$built_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to the development computer.' "$built_plist"
fi
