#!/usr/bin/env bash
# Remakes everything in server/models from the photos in TRAINING_DIR. docs/stylist.md describes each step.
# Usage: retrain.sh [STEP], which resumes at that step with what the earlier ones cached.
set -euo pipefail
: "${TRAINING_DIR:?Set TRAINING_DIR to the folder that holds labels.json}"
TRAINING_DIR="$(cd "$TRAINING_DIR" && pwd)"
cd "$(dirname "$0")"
export ORT_DISABLE_TELEMETRY=1

# One single-threaded process a core is faster than one process on all cores.
on_each_core() {
  seq "$(nproc)" | STYLIST_THREADS=1 OMP_NUM_THREADS=1 xargs -P 0 -I SHARD "$@" "SHARD/$(nproc)"
}

encoders() { python export_encoders.py; }
silhouettes() { on_each_core python make_silhouettes.py; }
scenes() { python make_scenes.py && on_each_core node --import tsx extract.mts scenes; }
parser() { python train_parser.py; }
looks() { python make_looks.py && on_each_core node --import tsx extract.mts looks; }
judge() { python train_judge.py; }
wardrobe() { python train_wardrobe.py; }
credits() { python write_credits.py; }
reference() { python write_reference.py && npx prettier --write ../server/src/stylist/perception/fixtures; }

first="${1:-encoders}"
[ "$first" != encoders ] || rm -rf cache
for step in encoders silhouettes scenes parser looks judge wardrobe reference credits; do
  [ "$step" = "$first" ] || [ -n "${started:-}" ] || continue
  started="$SECONDS"
  node --import tsx extract.mts vocabulary
  "$step"
  echo "$step took $((SECONDS - started)) s"
done
: "${started:?There is no step called $first}"
