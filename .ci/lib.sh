# What run and services.sh are built from. Whatever is started here ends with the shell.

scratch=$(mktemp -d)
chmod 755 "$scratch"
failed=0
beside_titles=()
service_pids=()

clean_up() {
  local pid
  for pid in "${service_pids[@]}"; do
    # Some servers stop at once only on QUIT, and others ignore it.
    kill -QUIT "$pid" && kill -TERM "$pid" || true
  done 2>/dev/null
  wait
  rm -rf "$scratch"
}
trap clean_up EXIT

step() { printf '\n##### %s (at %d s)\n' "$1" "$SECONDS"; }

# beside TITLE COMMAND...: runs it in the background, and keeps its output for join_beside.
beside() {
  (exec >"$scratch/$BASHPID.log" 2>&1 && "${@:2}") &
  beside_titles[$!]=$1
}

# Waits for those commands, and ends the run if anything has failed so far.
join_beside() {
  local pid
  for pid in "${!beside_titles[@]}"; do
    wait "$pid" || { failed=1; beside_titles[pid]+=': FAILED'; }
    step "${beside_titles[pid]}"
    cat "$scratch/$pid.log"
  done
  beside_titles=()
  [ "$failed" = 0 ] || { step 'Failed'; exit 1; }
}

has() { command -v "$1" >/dev/null; }

as_root() { if [ "$(id -u)" = 0 ]; then "$@"; else sudo -n "$@"; fi; }

# Goes before a command that refuses to run as root.
unprivileged=()
[ "$(id -u)" != 0 ] || unprivileged=(setpriv --reuid=nobody --regid="$(id -g nobody)" --clear-groups)

install_from_debian() {
  as_root apt-get -qq update &&
    as_root env DEBIAN_FRONTEND=noninteractive apt-get -qq install -y --no-install-recommends "$1"
}

install_from_conda_forge() {
  if ! has micromamba; then
    echo "$1 is missing. Install it, or install micromamba so that this script can get it." >&2
    return 1
  fi
  micromamba create -q -y -p "$scratch/tools/$1" -c conda-forge "$1"
  PATH=$scratch/tools/$1/bin:$PATH
}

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

# Prints a new folder that an unprivileged service can write to.
service_folder() {
  mkdir "$scratch/$1"
  [ "$(id -u)" != 0 ] || chown nobody "$scratch/$1"
  echo "$scratch/$1"
}

# run_service NAME COMMAND...: for a server that stays in the foreground.
run_service() {
  (cd "$scratch" && exec "${@:2}") >"$scratch/$1.log" 2>&1 &
  service_pids+=($!)
}

# await_service NAME CHECK...: repeats the check until it passes, or shows the service's log.
await_service() {
  local deadline=$((SECONDS + 120))
  until "${@:2}" >/dev/null 2>&1; do
    if [ "$SECONDS" -ge "$deadline" ]; then
      echo "$1 did not start:"
      tail -40 "$scratch/$1.log"
      return 1
    fi
    sleep 0.5
  done
}

# Runs a command without the TEST_* variables that name the services.
without_services() { (unset "${!TEST_@}" && "$@"); }
