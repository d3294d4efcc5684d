"""Trains the parser, and prints its overlap with held-out masks."""

from itertools import product
from random import Random
from typing import NamedTuple

import numpy as np
import torch
from PIL import Image
from torch import Tensor
from torch.nn import functional

from common import CACHE, MODELS, Item, read_json, vocabulary
from parsing import Parser, cell_colors
from parts import FACE_PARTS, OTHER_FACE, PART, SOME_PART
from store import export_head, read_features

FOLDER = CACHE / "scenes"
BATCH, DROPOUT = 8, 0.15
SMALL_PARTS = {"face": 2.5, "shoes": 2, "bag": 1.5, "hat": 2, "eyewear": 3, "scarf": 1.5, "belt": 3, "trinket": 2}

FACE_WEIGHT = 8
UNLABELED_WEIGHT = 0.03
"""A real photo's background may hold faces that nobody marked."""


class Example(NamedTuple):
    tokens: Tensor
    colors: Tensor
    parts: Tensor
    other_faces: Tensor
    staged: Tensor


def read_example(example: Item) -> Example:
    path, size = FOLDER / f"{example['name']}.{example['view']}", vocabulary()["views"][example["view"]]
    pixels = torch.from_numpy(np.fromfile(f"{path}.pixels", np.uint8)).view(1, size["height"], size["width"], 3)
    colors, mask = cell_colors(pixels)[0], Image.open(FOLDER / f"{example['name']}.png")
    x, y, w, h = example["region"]
    box = (x * mask.width, y * mask.height, min(1, x + w) * mask.width, min(1, y + h) * mask.height)
    target = np.array(mask.resize((colors.shape[2], colors.shape[1]), Image.Resampling.NEAREST, box))
    tokens, others = read_features(path.with_name(f"{path.name}.tokens")), torch.from_numpy(target == OTHER_FACE)
    return Example(tokens, colors, torch.from_numpy(target) * ~others, others, torch.tensor(example["staged"]))


def fill_silhouette(model: Parser, example: Item) -> Example:
    """Gives each pixel the model's choice among the parts that it can be.

    Accepting any of those parts in the loss instead would teach the parser to call everything skin.
    """
    read = read_example(example)
    penalty = torch.full((SOME_PART + 1, len(PART)), torch.inf)
    for value, parts in example["possible"].items():
        penalty[int(value), parts] = 0
    logits = model.logits(read.tokens[None].float(), read.colors[None])[0][0].permute(1, 2, 0)
    return read._replace(parts=(logits - penalty[read.parts.long()]).argmax(2).byte())


def face_loss(logits: Tensor, batch: Example) -> Tensor:
    faces = batch.other_faces | torch.isin(batch.parts, torch.tensor(FACE_PARTS))
    labeled = batch.staged[:, None, None] | (batch.parts > 0)
    weights = torch.where(labeled, 1 + faces.float(), UNLABELED_WEIGHT)
    return FACE_WEIGHT * functional.binary_cross_entropy_with_logits(logits, faces.float(), weights)


def batches(data: list[Example], random: Random) -> list[list[int]]:
    sizes = [len(example.tokens) for example in data]
    by_view = [[index for index, each in enumerate(sizes) if each == size] for size in sorted(set(sizes))]
    shuffled = [random.sample(indexes, len(indexes)) for indexes in by_view]
    groups = [indexes[start : start + BATCH] for indexes in shuffled for start in range(0, len(indexes), BATCH)]
    return random.sample(groups, len(groups))


def fit(model: Parser, data: list[Example], epochs: int, rate: float, random: Random) -> None:
    optimizer = torch.optim.AdamW(model.parameters(), weight_decay=0.1)
    steps = [batch for _ in range(epochs) for batch in batches(data, random)]
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, rate, total_steps=len(steps), pct_start=0.1)
    weights = torch.tensor([SMALL_PARTS.get(name, 1.0) for name in PART])
    for rows in steps:
        batch = Example(*(torch.stack(column) for column in zip(*(data[row] for row in rows), strict=True)))
        kept = functional.dropout(torch.ones(len(rows), 1, 768), DROPOUT)
        parts, faces = model.logits(batch.tokens * kept, batch.colors.contiguous(memory_format=torch.channels_last))
        optimizer.zero_grad()
        (functional.cross_entropy(parts, batch.parts.long(), weights) + face_loss(faces, batch)).backward()
        optimizer.step()
        schedule.step()


def confusion(model: Parser, examples: list[Item]) -> Tensor:
    counts = torch.zeros((SOME_PART + 1) * len(PART))
    for tokens, colors, target, *_ in map(read_example, examples):
        guess = model.logits(tokens[None].float(), colors[None])[0][0].argmax(0)
        counts += torch.bincount((target.long() * len(PART) + guess).ravel(), minlength=len(counts))
    return counts.view(-1, len(PART))


def report(model: Parser, examples: list[Item]) -> None:
    for view, outlined in product(["wide", "close"], [False, True]):
        table = confusion(model, [e for e in examples if e["view"] == view and bool(e["possible"]) == outlined])
        person = table[1:, 1:].sum() / (table.sum() - table[0, 0])
        print(f"{view}, {'silhouettes' if outlined else 'masks'}: person IoU {person:.3f}")
        if not outlined:
            overlap = table.diag() / (table.sum(0) + table[:-1].sum(1) - table.diag())
            print(", ".join(f"{name} {overlap[index]:.2f}" for name, index in PART.items()))


def main() -> None:
    torch.manual_seed(0)
    random, examples, model = Random(0), read_json(FOLDER / "index.json"), Parser()
    fitted = [example for example in examples if not example["heldOut"]]
    data = [read_example(example) for example in fitted if not example["possible"]]
    fit(model, data, 6, 3e-3, random)
    with torch.no_grad():
        data += [fill_silhouette(model, example) for example in fitted if example["possible"]]
    fit(model, data, 5, 2e-3, random)
    with torch.no_grad():
        report(model.eval(), [example for example in examples if example["heldOut"]])
    inputs = {"tokens": torch.zeros(1 + 2 * 3, 768), "pixels": torch.zeros(1, 28, 42, 3, dtype=torch.uint8)}
    axes = {"tokens": [0], "pixels": [1, 2], "parts": [1, 2], "faces": [0, 1]}
    export_head(model, inputs, ["parts", "faces"], MODELS / "parser.onnx", axes)
    torch.save(model.state_dict(), CACHE / "parser.pt")


if __name__ == "__main__":
    main()
