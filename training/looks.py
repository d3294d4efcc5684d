"""Loads the judge's examples as tensors."""

from dataclasses import dataclass

import torch
from torch import Tensor
from torch.nn import functional

from common import CACHE, Item, read_json, vocabulary
from store import read_features

FOLDER = CACHE / "looks"
VOCABULARY = vocabulary()
QUESTIONS: dict[str, list[str]] = VOCABULARY["questions"]
MARKS = [*VOCABULARY["occasions"], "fit", "color", "accessories"]
MIDDLE_MARK = 5.5
UNLABELED = -100


def pool_parts(patches: Tensor, parts: Tensor) -> tuple[Tensor, Tensor]:
    """The mean DINOv2 feature under each part, and each part's area in patches."""
    cover = functional.avg_pool2d(parts[None], 4)[0].flatten(1)
    area = cover.sum(1)
    return cover @ patches[1:] / (area[:, None] + 0.5), area


def read_evidence(name: str) -> dict[str, Tensor]:
    close = VOCABULARY["views"]["close"]
    rows, columns = close["height"] * 4 // 14, close["width"] * 4 // 14
    return {
        "tiles": read_features(FOLDER / f"{name}.tiles").view(3, -1, 768),
        "patches": read_features(FOLDER / f"{name}.patches"),
        "parts": read_features(FOLDER / f"{name}.parts", columns).view(-1, rows, columns),
    }


@dataclass
class Looks:
    tiles: Tensor
    patches: Tensor
    part_features: Tensor
    part_areas: Tensor
    marks: Tensor
    answers: dict[str, Tensor]
    extras: Tensor
    rated: Tensor
    fold: Tensor
    original: Tensor
    """The row of the photo that a retake was made from; an original's own row."""

    @property
    def is_original(self) -> Tensor:
        return self.original == torch.arange(len(self.original))


def marks_of(labels: Item) -> list[float]:
    return [(labels.get("suits", {}) | labels).get(name, 0.0) for name in MARKS]


def load_looks() -> Looks:
    index = [look for look in read_json(FOLDER / "index.json") if (FOLDER / f"{look['name']}.parts").exists()]
    row = {look["name"]: position for position, look in enumerate(index)}
    labels = [look["labels"] | {"dressCode": look["labels"].get("dress_code")} for look in index]
    first, pooled = read_evidence(index[0]["name"]), []
    tiles, patches = (first[name].new_empty(len(index), *first[name].shape) for name in ("tiles", "patches"))
    for position, look in enumerate(index):
        evidence = read_evidence(look["name"])
        tiles[position], patches[position] = evidence["tiles"], evidence["patches"]
        pooled.append(pool_parts(evidence["patches"].float(), evidence["parts"].float()))
    return Looks(
        tiles=tiles,
        patches=patches,
        part_features=torch.stack([features for features, _ in pooled]),
        part_areas=torch.stack([areas for _, areas in pooled]),
        marks=torch.tensor([marks_of(each) for each in labels], dtype=torch.float32),
        answers={
            question: torch.tensor(
                [names.index(each[question]) if each.get(question) else UNLABELED for each in labels]
            )
            for question, names in QUESTIONS.items()
        },
        extras=torch.tensor(
            [[float(kind in each.get("extras", [])) for kind in VOCABULARY["extras"]] for each in labels]
        ),
        rated=torch.tensor(["suits" in each for each in labels]),
        fold=torch.tensor([look["fold"] for look in index]),
        original=torch.tensor([row.get(str(look.get("original")), row[look["name"]]) for look in index]),
    )
