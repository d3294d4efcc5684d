#!/usr/bin/env bash
# Remakes everything in server/models from the photos in TRAINING_DIR. docs/stylist.md describes each step.
set -euo pipefail
: "${TRAINING_DIR:?Set TRAINING_DIR to the folder that holds labels.json}"
TRAINING_DIR="$(cd "$TRAINING_DIR" && pwd)"
cd "$(dirname "$0")"

# One single-threaded process a core is faster than one process on all cores.
extract() {
  seq "$(nproc)" | STYLIST_THREADS=1 xargs -P 0 -I SHARD node --import tsx extract.mts "$1" "SHARD/$(nproc)"
}

rm -rf cache
node --import tsx extract.mts vocabulary
python export_encoders.py
python make_silhouettes.py
python make_scenes.py
extract scenes
python train_parser.py
python make_looks.py
extract looks
python train_judge.py
python write_reference.py
npx prettier --write ../server/src/stylist/perception/fixtures
