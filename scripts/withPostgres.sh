#!/usr/bin/env bash
# Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL, reached by a private socket.
set -euo pipefail

programs=$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -n 1)
cluster=$(mktemp -d)

as_owner() { (cd "$cluster" && "${switch[@]}" "$programs/$1" "${@:2}" >/dev/null); }
switch=()
# PostgreSQL refuses to run as root.
if [ "$(id -u)" = 0 ]; then
  chown postgres "$cluster"
  switch=(runuser -u postgres --)
fi

as_owner initdb --pgdata data --username postgres --auth trust --encoding UTF8 --no-locale
as_owner pg_ctl start --pgdata data --log log --options "-k $cluster -c listen_addresses=''"
trap 'as_owner pg_ctl stop --pgdata data --mode immediate; rm -rf "$cluster"' EXIT

TEST_DATABASE_URL="postgres://postgres@localhost/postgres?host=$cluster" "$@"
