# shellcheck shell=bash
# Real PostgreSQL and SeaweedFS, on loopback, for the server's tests. Source it from the repository root:
#
#   . .ci/services.sh
#   trap stop_services EXIT
#   start_services
#
# start_services installs what is missing, and exports TEST_DATABASE_URL and the TEST_S3_ variables.

SEAWEEDFS_DIR="${SEAWEEDFS_DIR:-${XDG_CACHE_HOME:-$HOME/.cache}/outfit-rating/seaweedfs}"

# All are held open until the last is chosen, so none is given twice.
free_ports() {
  node -e '
    const listen = () => new Promise((done) => {
      const server = require("net").createServer().listen(0, "127.0.0.1", () => done(server.address().port));
    });
    Promise.all(Array.from({ length: Number(process.argv[1]) }, listen)).then((ports) => {
      console.log(ports.join(" "));
      process.exit();
    });' "$1"
}

# PostgreSQL refuses to run as root.
as_postgres_owner() {
  if [ "$(id -u)" = 0 ]; then (cd / && runuser -u postgres -- "$@"); else "$@"; fi
}

apt_install() {
  apt-get update -qq && DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-upgrade "$@"
}

install_postgres() {
  compgen -G '/usr/lib/postgresql/*/bin/initdb' >/dev/null || apt_install postgresql
}

install_seaweedfs() {
  [ -x "$SEAWEEDFS_DIR/bin/weed" ] || micromamba create -y -q -p "$SEAWEEDFS_DIR" -c conda-forge seaweedfs
}

start_postgres() {
  POSTGRES_BIN="$(printf '%s\n' /usr/lib/postgresql/*/bin | sort -V | tail -1)"
  POSTGRES_DIR="$(as_postgres_owner mktemp -d -p /tmp)"
  local port
  port="$(free_ports 1)"
  as_postgres_owner "$POSTGRES_BIN/initdb" -D "$POSTGRES_DIR" -U test -A trust -E UTF8 --no-sync >/dev/null || return
  as_postgres_owner "$POSTGRES_BIN/pg_ctl" start -s -w -D "$POSTGRES_DIR" -l "$POSTGRES_DIR/log" \
    -o "-h 127.0.0.1 -p $port -k $POSTGRES_DIR" || return
  export TEST_DATABASE_URL="postgres://test@127.0.0.1:$port/postgres"
}

start_seaweedfs() {
  SEAWEEDFS_DATA="$(mktemp -d)"
  local ports
  read -ra ports <<<"$(free_ports 8)"
  export TEST_S3_URL="http://127.0.0.1:${ports[6]}/photos" TEST_S3_ACCESS_KEY_ID=test
  TEST_S3_SECRET_ACCESS_KEY="$(node -p 'crypto.randomUUID()')"
  export TEST_S3_SECRET_ACCESS_KEY
  AWS_ACCESS_KEY_ID="$TEST_S3_ACCESS_KEY_ID" AWS_SECRET_ACCESS_KEY="$TEST_S3_SECRET_ACCESS_KEY" \
    "$SEAWEEDFS_DIR/bin/weed" server -dir="$SEAWEEDFS_DATA" -ip=127.0.0.1 -ip.bind=127.0.0.1 \
    -master.telemetry=false -master.volumeSizeLimitMB=256 -volume.max=32 \
    -master.port="${ports[0]}" -master.port.grpc="${ports[1]}" \
    -volume.port="${ports[2]}" -volume.port.grpc="${ports[3]}" \
    -filer.port="${ports[4]}" -filer.port.grpc="${ports[5]}" -filer.localSocket="$SEAWEEDFS_DATA/filer.sock" \
    -s3 -s3.port="${ports[6]}" -s3.port.grpc="${ports[7]}" -s3.localSocket="$SEAWEEDFS_DATA/s3.sock" \
    -s3.port.iceberg=0 >"$SEAWEEDFS_DATA/log" 2>&1 &
  SEAWEEDFS_PID=$!

  # The bucket, then a first file: the store is ready once it takes one.
  local url
  for url in "$TEST_S3_URL" "$TEST_S3_URL/ready"; do
    curl -fs -o /dev/null --noproxy '*' --retry 90 --retry-delay 1 --retry-all-errors -X PUT "$url" \
      --aws-sigv4 aws:amz:us-east-1:s3 -u "$TEST_S3_ACCESS_KEY_ID:$TEST_S3_SECRET_ACCESS_KEY" ||
      { tail -20 "$SEAWEEDFS_DATA/log" >&2 && return 1; }
  done
}

start_services() {
  install_postgres && install_seaweedfs && start_postgres && start_seaweedfs
}

stop_services() {
  if [ -n "${POSTGRES_DIR:-}" ]; then
    as_postgres_owner "$POSTGRES_BIN/pg_ctl" stop -s -D "$POSTGRES_DIR" -m immediate || true
    rm -rf "$POSTGRES_DIR"
  fi
  if [ -n "${SEAWEEDFS_PID:-}" ]; then
    kill -KILL "$SEAWEEDFS_PID" || true
    wait "$SEAWEEDFS_PID" 2>/dev/null || true
    rm -rf "$SEAWEEDFS_DATA"
  fi
  unset POSTGRES_DIR SEAWEEDFS_PID TEST_DATABASE_URL TEST_S3_URL TEST_S3_ACCESS_KEY_ID TEST_S3_SECRET_ACCESS_KEY
}
