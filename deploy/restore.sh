#!/usr/bin/env bash
# Restores a directory written by backup.sh into DATABASE_URL, which must be empty, and
# MEDIA_DIRECTORY. After a failure the database is still empty, so it can be run again.
set -euo pipefail

backup_directory=${1:?Usage: restore.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?}" "${MEDIA_DIRECTORY:?}"

run_sql() {
  psql --no-psqlrc --quiet --tuples-only --no-align --set ON_ERROR_STOP=1 --dbname "$DATABASE_URL"
}

table_count=$(run_sql <<<"SELECT count(*) FROM pg_tables WHERE schemaname = 'public'")
if ((table_count > 0)); then
  echo "DATABASE_URL must name an empty database, but it has $table_count tables." >&2
  exit 1
fi

mkdir -p "$MEDIA_DIRECTORY"
tar --extract --file "$backup_directory/media.tar" --directory "$MEDIA_DIRECTORY"

# A dump holds the grants to eavelight_app, but the role and its membership belong to the cluster.
run_sql <<'SQL'
SET client_min_messages = warning;
SELECT 'CREATE ROLE eavelight_app NOLOGIN' WHERE to_regrole('eavelight_app') IS NULL \gexec
GRANT eavelight_app TO CURRENT_USER;
SQL

pg_restore --no-owner --single-transaction --dbname "$DATABASE_URL" "$backup_directory/database.dump"
# A dump has no planner statistics.
run_sql <<<'SET client_min_messages = error; ANALYZE'
echo "Restored $backup_directory."
