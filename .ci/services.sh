# Throwaway servers on free loopback ports. To add one, write a function like those below, which
# exports its address as TEST_<something>, and call it here.

start_services() {
  start_postgres
  start_seaweedfs
  install_pgbouncer
}

find_postgres() {
  local initdb
  initdb=$(compgen -G '/usr/lib/postgresql/*/bin/initdb' || command -v initdb) || return 1
  postgres_bin=$(dirname "$(sort -V <<<"$initdb" | tail -1)")
}

start_postgres() {
  if ! find_postgres; then
    install_from_debian postgresql || install_from_conda_forge postgresql
    find_postgres
  fi
  local port folder
  port=$(free_ports 1)
  folder=$(service_folder postgres)
  (cd "$folder" && "${unprivileged[@]}" "$postgres_bin/initdb" -D . \
    -U postgres -A trust -E UTF8 --locale=C --no-sync >/dev/null)
  run_service postgres "${unprivileged[@]}" "$postgres_bin/postgres" -D "$folder" \
    -h 127.0.0.1 -p "$port" -k '' -c max_connections=300 -c fsync=off -c full_page_writes=off
  await_service postgres "$postgres_bin/pg_isready" -h 127.0.0.1 -p "$port"
  export TEST_DATABASE_URL=postgres://postgres@127.0.0.1:$port/postgres
}

start_seaweedfs() {
  has weed || install_from_conda_forge seaweedfs
  local port
  read -ra port <<<"$(free_ports 8)"
  export TEST_S3_BUCKET_URL=http://127.0.0.1:${port[6]}/photos
  export TEST_S3_ACCESS_KEY_ID=freight TEST_S3_SECRET_ACCESS_KEY=only-for-tests
  run_service seaweedfs \
    env AWS_ACCESS_KEY_ID="$TEST_S3_ACCESS_KEY_ID" AWS_SECRET_ACCESS_KEY="$TEST_S3_SECRET_ACCESS_KEY" \
    weed -logdir="$scratch" server -dir="$(service_folder seaweedfs)" -ip=127.0.0.1 \
    -master.port="${port[0]}" -master.port.grpc="${port[1]}" -master.volumeSizeLimitMB=64 \
    -volume.port="${port[2]}" -volume.port.grpc="${port[3]}" -volume.max=32 -volume.minFreeSpace=100MiB \
    -filer.port="${port[4]}" -filer.port.grpc="${port[5]}" \
    -s3 -s3.port="${port[6]}" -s3.port.grpc="${port[7]}" -s3.port.iceberg=0
  await_service seaweedfs node .ci/create-bucket.js
}

# The tests start it themselves. conda-forge has no build of it.
install_pgbouncer() {
  PATH=$PATH:/usr/sbin
  has pgbouncer || install_from_debian pgbouncer
  TEST_PGBOUNCER=$(command -v pgbouncer)
  export TEST_PGBOUNCER
}
