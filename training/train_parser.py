"""Trains the parser: DINOv2's patches and the pixels in, a probability for each part at every fourth pixel out."""

from random import Random

import numpy as np
import torch
from PIL import Image
from torch import Tensor, nn
from torch.nn import functional

from common import CACHE, MODELS, Item, read_json, vocabulary
from parts import PART
from store import export_head, read_features

FOLDER = CACHE / "scenes"
CELLS_PER_PATCH = 4
WIDTH, DETAIL = 112, 20
EPOCHS, BATCH = 10, 8
SMALL_PARTS = {"face": 2.5, "shoes": 2, "bag": 1.5, "hat": 2, "eyewear": 3, "scarf": 1.5, "belt": 3, "trinket": 2}


def mixer(dilation: int) -> nn.Module:
    return nn.Sequential(
        nn.Conv2d(WIDTH, WIDTH, 5, padding=2 * dilation, dilation=dilation, groups=WIDTH),
        nn.GroupNorm(1, WIDTH),
        nn.Conv2d(WIDTH, 2 * WIDTH, 1),
        nn.GELU(),
        nn.Conv2d(2 * WIDTH, WIDTH, 1),
    )


class Parser(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.reduce = nn.Sequential(nn.Dropout(0.1), nn.Linear(768, WIDTH))
        self.summary = nn.Linear(768, WIDTH)
        self.mixers = nn.ModuleList(mixer(dilation) for dilation in (1, 3, 1))
        self.coarse = nn.Conv2d(WIDTH, len(PART), 1)
        self.spread = nn.Sequential(nn.Conv2d(WIDTH, DETAIL * CELLS_PER_PATCH**2, 1), nn.PixelShuffle(CELLS_PER_PATCH))
        self.edges = nn.Conv2d(3, DETAIL, 3, padding=1)
        self.fine = nn.Sequential(
            nn.ReLU(), nn.Conv2d(DETAIL, DETAIL, 3, padding=1), nn.ReLU(), nn.Conv2d(DETAIL, len(PART), 1)
        )

    def logits(self, tokens: Tensor, colors: Tensor) -> Tensor:
        rows, columns = colors.shape[2] // CELLS_PER_PATCH, colors.shape[3] // CELLS_PER_PATCH
        x = (self.reduce(tokens[:, 1:] / 2) + self.summary(tokens[:, :1] / 8)).view(-1, rows, columns, WIDTH)
        x = x.permute(0, 3, 1, 2)
        for block in self.mixers:
            x = x + block(x)
        coarse: Tensor = functional.interpolate(self.coarse(x), scale_factor=CELLS_PER_PATCH, mode="bilinear")
        fine: Tensor = self.fine(self.spread(x) + self.edges(colors))
        return coarse + fine

    def forward(self, tokens: Tensor, pixels: Tensor) -> Tensor:
        return self.logits(tokens[None], cell_colors(pixels))[0].softmax(0)


def cell_colors(pixels: Tensor) -> Tensor:
    colors = pixels.permute(0, 3, 1, 2).float() / 64 - 2
    return functional.avg_pool2d(functional.interpolate(colors, scale_factor=2), 28 // CELLS_PER_PATCH)


def read_example(example: Item) -> tuple[Tensor, Tensor, Tensor]:
    path, size = FOLDER / f"{example['name']}.{example['view']}", vocabulary()["views"][example["view"]]
    pixels = torch.from_numpy(np.fromfile(f"{path}.pixels", np.uint8)).view(1, size["height"], size["width"], 3)
    colors, mask = cell_colors(pixels)[0], Image.open(FOLDER / f"{example['name']}.png")
    x, y, w, h = example["region"]
    box = (x * mask.width, y * mask.height, min(1, x + w) * mask.width, min(1, y + h) * mask.height)
    target = np.array(mask.resize((colors.shape[2], colors.shape[1]), Image.Resampling.NEAREST, box))
    return read_features(path.with_name(f"{path.name}.tokens")), colors, torch.from_numpy(target)


def batches(examples: list[Item], random: Random) -> list[list[int]]:
    by_view = [[i for i, example in enumerate(examples) if example["view"] == view] for view in ("wide", "close")]
    shuffled = [random.sample(indexes, len(indexes)) for indexes in by_view]
    groups = [indexes[start : start + BATCH] for indexes in shuffled for start in range(0, len(indexes), BATCH)]
    return random.sample(groups, len(groups))


def report(model: Parser, examples: list[Item]) -> None:
    for view in "wide", "close":
        counts = torch.zeros(len(PART) ** 2)
        for tokens, colors, target in (read_example(example) for example in examples if example["view"] == view):
            guess = model.logits(tokens[None].float(), colors[None])[0].argmax(0)
            counts += torch.bincount((target.long() * len(PART) + guess).ravel(), minlength=len(counts))
        table = counts.view(len(PART), -1)
        overlap = table.diag() / (table.sum(0) + table.sum(1) - table.diag())
        print(view, f"person IoU {table[1:, 1:].sum() / (table.sum() - table[0, 0]):.3f}", end=": ")
        print(", ".join(f"{name} {overlap[index]:.2f}" for name, index in PART.items()))


def main() -> None:
    torch.manual_seed(0)
    random, examples = Random(0), read_json(FOLDER / "index.json")
    held_out = [example for example in examples if example["fold"] == 0 and example["name"][0] in "123"]
    fitted = [example for example in examples if example not in held_out]
    data = [read_example(example) for example in fitted]
    model = Parser()
    optimizer = torch.optim.AdamW(model.parameters(), weight_decay=0.1)
    steps = [batch for _ in range(EPOCHS) for batch in batches(fitted, random)]
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, 3e-3, total_steps=len(steps), pct_start=0.1)
    weights = torch.tensor([SMALL_PARTS.get(name, 1.0) for name in PART])
    for batch in steps:
        tokens, colors, target = (torch.stack(column) for column in zip(*(data[i] for i in batch), strict=True))
        logits = model.logits(tokens.float(), colors.contiguous(memory_format=torch.channels_last))
        optimizer.zero_grad()
        functional.cross_entropy(logits, target.long(), weights).backward()
        optimizer.step()
        schedule.step()
    with torch.no_grad():
        report(model.eval(), held_out)
    inputs = {"tokens": torch.zeros(1 + 2 * 3, 768), "pixels": torch.zeros(1, 28, 42, 3, dtype=torch.uint8)}
    export_head(model, inputs, ["parts"], MODELS / "parser.onnx", {"tokens": [0], "pixels": [1, 2], "parts": [1, 2]})
    torch.save(model.state_dict(), CACHE / "parser.pt")


if __name__ == "__main__":
    main()
