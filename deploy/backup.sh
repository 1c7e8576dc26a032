#!/usr/bin/env bash
# Writes DATABASE_URL and MEDIA_DIRECTORY to a new subdirectory of its argument, and prints its path.
set -euo pipefail
umask 077

output_directory=${1:?Usage: backup.sh OUTPUT_DIRECTORY}
: "${DATABASE_URL:?}" "${MEDIA_DIRECTORY:?}"
backup_directory=$output_directory/$(date -u +%Y-%m-%dT%H%M%SZ)

# The final name appears only once both files are complete.
partial_directory=$backup_directory.partial
mkdir "$partial_directory"
trap 'rm -rf "$partial_directory"' EXIT

# A file is stored before its row commits, so this order gives every dumped row its file.
pg_dump --format custom --file "$partial_directory/database.dump" --dbname "$DATABASE_URL"
# GNU tar exits with 1 if an upload changes a directory while it is read, and with 2 on an error.
tar --create --file "$partial_directory/media.tar" --directory "$MEDIA_DIRECTORY" . || (($? == 1))

mv "$partial_directory" "$backup_directory"
echo "$backup_directory"
