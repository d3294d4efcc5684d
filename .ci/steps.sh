# shellcheck shell=bash
# Runs named steps side by side. Each one's output is printed whole when it ends, so that none is mixed with another's.

STEP_COUNT=0
STEPS_DIR="$(mktemp -d)"
touch "$STEPS_DIR"/{results,failures}

# Each failed test's name and first line of error, as Vitest and Jest print them.
failed_tests() {
  sed 's/\x1b\[[0-9;]*m//g; /^$/d' "$1" | grep -A1 --no-group-separator -E '^ FAIL |^  ● ' | cut -c1-200 || true
}

run_step() {
  local title="$1" start="$SECONDS" log="$STEPS_DIR/$BASHPID" outcome=ok
  ("${@:2}") >"$log" 2>&1 </dev/null || outcome=FAILED
  [ "$outcome" = ok ] || failed_tests "$log" >>"$STEPS_DIR/failures"
  printf '%-6s %4d s  %s\n' "$outcome" "$((SECONDS - start))" "$title" | tee -a "$STEPS_DIR/results" |
    flock "$STEPS_DIR" cat <(printf '\n==== ') - "$log"
}

# step TITLE COMMAND...: starts it once there are fewer steps than cores, so that none is starved into a timeout.
# A failure does not stop the others, so one run shows every fault.
step() {
  while (($(jobs -rp | wc -l) >= $(nproc))); do sleep 0.2; done
  echo "Starting at $SECONDS s: $1"
  STEP_COUNT=$((STEP_COUNT + 1))
  run_step "$@" &
}

# Waits for the steps so far, and fails if any did.
await_steps() {
  wait
  # Counting what passed also catches a step that was killed before it could report.
  (($(grep -c ^ok "$STEPS_DIR/results") == STEP_COUNT))
}

report_steps() {
  printf '\n%s\n%11d s  in all, on %d cores\n' "$(<"$STEPS_DIR/results")" "$SECONDS" "$(nproc)"
  cat "$STEPS_DIR/failures"
  rm -rf "$STEPS_DIR"
}
