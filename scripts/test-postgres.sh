#!/usr/bin/env bash
# Runs the server's tests on a throwaway PostgreSQL cluster on loopback.
set -euo pipefail

project=$(cd "$(dirname "$0")/.." && pwd)
# Debian keeps the server's programs off the PATH.
for bin in /usr/lib/postgresql/*/bin; do PATH=$PATH:$bin; done
pg_ctl=$(command -v pg_ctl) || {
  echo 'PostgreSQL is not installed: pg_ctl is neither on the PATH nor in /usr/lib/postgresql.' >&2
  exit 1
}

cluster=$(mktemp -d)
control=("$pg_ctl" --silent --pgdata "$cluster/data")
# PostgreSQL refuses to run as root.
if [ "$(id -u)" = 0 ]; then
  chown nobody "$cluster"
  control=(runuser -u nobody -- "${control[@]}")
fi

clean_up() {
  if [ -f "$cluster/data/postmaster.pid" ]; then "${control[@]}" stop --mode immediate; fi
  rm -rf "$cluster"
}
trap clean_up EXIT

port=$(node -e "const s = net.createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close() })")
password=$(node -p 'crypto.randomUUID()')

cd "$cluster"
echo "$password" >password
"${control[@]}" initdb -o '--username=test --pwfile=password --auth=scram-sha-256 --encoding=UTF8 --no-locale --no-sync'
"${control[@]}" start --log log -o "-h 127.0.0.1 -p $port -k '' -c fsync=off" || {
  cat log >&2
  exit 1
}

TEST_POSTGRES_URL="postgres://test:$password@127.0.0.1:$port/postgres" npm --prefix "$project/server" test
