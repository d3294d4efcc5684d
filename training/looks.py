"""Loads the judge's examples as tensors."""

from dataclasses import dataclass

import numpy as np
import torch
from torch import Tensor

from common import CACHE, Item, read_json
from pooling import Pooled, pool
from questions import MARKS, QUESTIONS, VOCABULARY, Readings
from store import read_features

FOLDER = CACHE / "looks"
MIDDLE_MARK = 5.5


def read_evidence(name: str) -> dict[str, Tensor]:
    """The judge's inputs, by their names in its graph."""
    height, width = (VOCABULARY["views"]["close"][side] for side in ("height", "width"))
    rows, columns = height * 4 // 14, width * 4 // 14
    return {
        "tiles": read_features(FOLDER / f"{name}.tiles").view(3, -1, 768).float(),
        "frames": torch.tensor(read_json(FOLDER / f"{name}.json")["frames"]).view(-1, 4),
        "patches": read_features(FOLDER / f"{name}.patches").float(),
        "parts": read_features(FOLDER / f"{name}.parts", columns).view(-1, rows, columns).float(),
        "pixels": torch.from_numpy(np.fromfile(FOLDER / f"{name}.pixels", np.uint8)).view(1, height, width, 3),
    }


@dataclass
class Looks:
    index: list[Item]
    tiles: Tensor
    patches: Tensor
    """Both without their pooled tokens."""
    pooled: Pooled
    marks: Tensor
    """From the middle mark."""
    answers: Tensor
    """Look, question."""
    rated: Tensor
    fold: Tensor
    original: Tensor
    """The row of the photo that a retake was made from; an original's own row."""

    @property
    def is_original(self) -> Tensor:
        return self.original == torch.arange(len(self.original))

    def unseen(self, readings: Readings) -> Readings:
        """From each fold's readings of every photo, those of the fold that did not learn from it."""
        return {name: each[self.fold, torch.arange(len(self.fold))] for name, each in readings.items()}

    def where(self, key: str, value: str) -> Tensor:
        return torch.tensor([(look | look["labels"]).get(key) == value for look in self.index])


def marks_of(labels: Item) -> list[float]:
    return [(labels.get("suits", {}) | labels).get(name, MIDDLE_MARK) - MIDDLE_MARK for name in MARKS]


def load_looks() -> Looks:
    index = [look for look in read_json(FOLDER / "index.json") if (FOLDER / f"{look['name']}.json").exists()]
    row = {look["name"]: position for position, look in enumerate(index)}
    first = read_evidence(index[0]["name"])
    # Filled in place, since stacking them would take twice the memory.
    pooled = Pooled(*(torch.empty(len(index), *each.shape) for each in pool(**first)))
    tiles = torch.empty(len(index), *first["tiles"][:, 1:].flatten(0, 1).shape, dtype=torch.bfloat16)
    patches = torch.empty(len(index), *first["patches"][1:].shape, dtype=torch.bfloat16)
    for position, look in enumerate(index):
        evidence = read_evidence(look["name"])
        tiles[position], patches[position] = evidence["tiles"][:, 1:].flatten(0, 1), evidence["patches"][1:]
        for rows, own in zip(pooled, pool(**evidence), strict=True):
            rows[position] = own
    return Looks(
        index=index,
        tiles=tiles,
        patches=patches,
        pooled=pooled,
        marks=torch.tensor([marks_of(look["labels"]) for look in index]),
        answers=torch.tensor([[question.label(look) for question in QUESTIONS] for look in index]),
        rated=torch.tensor(["suits" in look["labels"] for look in index]),
        fold=torch.tensor([look["fold"] for look in index]),
        original=torch.tensor([row.get(str(look.get("original")), row[look["name"]]) for look in index]),
    )
