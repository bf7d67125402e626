#!/bin/sh
# Fails a Release build that lacks the operator's Firebase configuration.
set -eu
[ "$CONFIGURATION" = Release ] || exit 0

cd "$SRCROOT/.."
exit_code=0

report_missing_setting() {
  echo "error: A release build requires $1. See docs/phone-builds.md." >&2
  exit_code=1
}

for name in $(grep -Eo '^FIREBASE_[A-Z_]+' .env.example); do
  grep -Eqs "^$name *= *[\"']?[[:alnum:]]" .env || report_missing_setting "$name in .env"
done
[ -f ios/GoogleService-Info.plist ] || report_missing_setting ios/GoogleService-Info.plist

exit "$exit_code"
