#!/bin/sh
# Bundles the Firebase configuration into a Release build and uploads its dSYM.
set -eu
[ "$CONFIGURATION" = Release ] || exit 0

config_path="$SRCROOT/GoogleService-Info.plist"
cp "$config_path" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
"$PODS_ROOT/FirebaseCrashlytics/run" -gsp "$config_path"
