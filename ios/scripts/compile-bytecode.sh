#!/bin/bash
# Called by bundle-javascript.sh in place of hermesc, to compile with the same flags as Android.
exec "$DEFAULT_HERMES_CLI_PATH" -w -fstrip-function-names "$@"
