#!/bin/sh
# Lets a Debug build reach Metro and the Firebase emulators over HTTP.
set -eu
[ "$CONFIGURATION" = Debug ] || exit 0

info_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist_path"
plutil -replace NSLocalNetworkUsageDescription \
  -string "This debug build loads its code from your computer." "$info_plist_path"
