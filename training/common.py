"""Folders, labels and the validation split that every step shares."""

import json
import os
import zlib
from functools import cache
from pathlib import Path
from typing import Any

from PIL import Image

ROOT = Path(__file__).resolve().parents[1]
MODELS = ROOT / "server/models"
CACHE = ROOT / "training/cache"

FOLDS = 5

Item = dict[str, Any]


def data_dir() -> Path:
    return Path(os.environ["TRAINING_DIR"])


def read_json(path: Path) -> Any:
    return json.loads(path.read_text())


def write_json(path: Path, value: Any) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text(json.dumps(value, indent=2) + "\n")


def read_labels() -> Any:
    return read_json(data_dir() / "labels.json")


def fold_of(item: Item) -> int:
    """One of five folds, the same for every view of a photo."""
    return zlib.crc32(item["file"].encode()) % FOLDS


def is_held_out(item: Item) -> bool:
    """Half of the first fold. The parser has too few masks to spare more."""
    return zlib.crc32(item["file"].encode()) % (2 * FOLDS) == 0


@cache
def vocabulary() -> Any:
    """The server's label lists, as `extract.mts vocabulary` wrote them."""
    return read_json(CACHE / "vocabulary.json")


def open_photo(item: Item) -> Image.Image:
    return Image.open(data_dir() / item["file"]).convert("RGB")
