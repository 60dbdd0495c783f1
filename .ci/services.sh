# Installs and starts throwaway servers on free loopback ports, and stops them when the shell exits.

scratch=$(mktemp -d)
chmod 755 "$scratch"

stop_services() {
  [ -z "${seaweedfs_pid:-}" ] || kill -9 "$seaweedfs_pid" 2>/dev/null || true
  [ ! -f "$scratch/postgres/postmaster.pid" ] || postgres_tool pg_ctl -m immediate stop || true
  rm -rf "$scratch"
}
trap stop_services EXIT

free_ports() {
  node -e '
    const listen = () => new Promise((resolve) => {
      const server = require("net").createServer().listen(0, "127.0.0.1", () => resolve(server));
    });
    Promise.all(Array.from({ length: process.argv[1] }, listen)).then((servers) => {
      console.log(servers.map((server) => server.address().port).join(" "));
      process.exit();
    });' "$1"
}

as_root() { if [ "$(id -u)" = 0 ]; then "$@"; else sudo -n "$@"; fi; }

install_from_debian() {
  as_root apt-get -qq update &&
    as_root env DEBIAN_FRONTEND=noninteractive apt-get -qq install -y --no-install-recommends "$1"
}

install_from_conda_forge() {
  if ! command -v micromamba >/dev/null; then
    echo "$1 is missing. Install it, or install micromamba so that this script can get it." >&2
    return 1
  fi
  micromamba create -q -y -p "$scratch/tools/$1" -c conda-forge "$1"
  PATH=$scratch/tools/$1/bin:$PATH
}

find_postgres() {
  local initdb
  initdb=$(compgen -G '/usr/lib/postgresql/*/bin/initdb' || command -v initdb) || return 1
  postgres_bin=$(dirname "$(sort -V <<<"$initdb" | tail -1)")
}

# PostgreSQL refuses to run as root.
postgres_tool() {
  local command=("$postgres_bin/$1" -D "$scratch/postgres" "${@:2}")
  [ "$(id -u)" != 0 ] || command=(runuser -u nobody -- "${command[@]}")
  (cd "$scratch" && "${command[@]}" >/dev/null)
}

start_postgres() {
  if ! find_postgres; then
    install_from_debian postgresql || install_from_conda_forge postgresql
    find_postgres
  fi
  local port
  port=$(free_ports 1)
  mkdir "$scratch/postgres"
  [ "$(id -u)" != 0 ] || chown nobody "$scratch/postgres"
  postgres_tool initdb -U postgres -A trust -E UTF8 --locale=C --no-sync
  postgres_tool pg_ctl -w -l "$scratch/postgres/log" start \
    -o "-h 127.0.0.1 -p $port -k '' -c max_connections=300 -c fsync=off"
  export TEST_DATABASE_URL=postgres://postgres@127.0.0.1:$port/postgres
}

start_seaweedfs() {
  command -v weed >/dev/null || install_from_conda_forge seaweedfs
  local port
  read -ra port <<<"$(free_ports 8)"
  export TEST_S3_BUCKET_URL=http://127.0.0.1:${port[6]}/photos
  export TEST_S3_ACCESS_KEY_ID=freight TEST_S3_SECRET_ACCESS_KEY=only-for-tests
  mkdir "$scratch/seaweedfs"
  AWS_ACCESS_KEY_ID=$TEST_S3_ACCESS_KEY_ID AWS_SECRET_ACCESS_KEY=$TEST_S3_SECRET_ACCESS_KEY \
    weed -logdir="$scratch" server -dir="$scratch/seaweedfs" -ip=127.0.0.1 \
    -master.port="${port[0]}" -master.port.grpc="${port[1]}" -master.volumeSizeLimitMB=64 \
    -volume.port="${port[2]}" -volume.port.grpc="${port[3]}" -volume.max=32 -volume.minFreeSpace=100MiB \
    -filer.port="${port[4]}" -filer.port.grpc="${port[5]}" \
    -s3 -s3.port="${port[6]}" -s3.port.grpc="${port[7]}" -s3.port.iceberg=0 \
    >"$scratch/seaweedfs.log" 2>&1 &
  seaweedfs_pid=$!
  disown
  node .ci/create-bucket.js || { tail -40 "$scratch/seaweedfs.log"; return 1; }
}

# The tests start it themselves. conda-forge has no build of it.
install_pgbouncer() {
  PATH=$PATH:/usr/sbin
  command -v pgbouncer >/dev/null || install_from_debian pgbouncer
  TEST_PGBOUNCER=$(command -v pgbouncer)
  export TEST_PGBOUNCER
}
