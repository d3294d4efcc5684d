"""The judge's ways of reading the encoders. They err differently, so it blends them."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from common import FOLDS
from looks import MARKS, QUESTIONS, VOCABULARY, Looks

GROUPS = {"marks": len(MARKS), **{name: len(answers) for name, answers in QUESTIONS.items()}}
GROUPS["extras"] = len(VOCABULARY["extras"])
OUTPUTS = sum(GROUPS.values())
CLOTHING = slice(VOCABULARY["parts"].index("outer"), None)
POOLS, VALUE, HIDDEN = 16, 96, 256
DROPOUT = 0.35


def split(outputs: Tensor) -> dict[str, Tensor]:
    return dict(zip(GROUPS, outputs.split(list(GROUPS.values()), -1), strict=True))


def summarize(tiles: Tensor) -> Tensor:
    """Each tile's pooled embedding, then each tile's mean patch."""
    pooled = 10 * functional.normalize(tiles[:, :, 0].float(), dim=2)
    return torch.cat([pooled, tiles[:, :, 1:].mean(2, dtype=torch.float32)], 1).flatten(1)


def tile_grid(tiles: Tensor) -> Tensor:
    """SigLIP's patches, with the tiles one above another."""
    return tiles[:, :, 1:].reshape(len(tiles), -1, 14, 768)


def patch_grid(patches: Tensor) -> Tensor:
    """DINOv2's patches."""
    return patches[:, 1:].reshape(len(patches), -1, VOCABULARY["views"]["close"]["width"] // 14, 768)


def describe(part_features: Tensor, part_areas: Tensor) -> Tensor:
    return torch.cat([part_features[:, CLOTHING].flatten(1), 4 * part_areas.log1p()], 1)


def ensemble_weight(*shape: int) -> nn.Parameter:
    return nn.Parameter(torch.randn(FOLDS, *shape) / shape[-2] ** 0.5)


def pooled_features(looks: Looks) -> tuple[Tensor, Tensor]:
    summary = torch.cat([summarize(tiles) for tiles in looks.tiles.chunk(64)])
    return summary, describe(looks.part_features, looks.part_areas)


class Pools(nn.Module):
    """Learns where to look among an encoder's patches, separately for each fold."""

    mean: Tensor
    spread: Tensor

    def __init__(self, sample: Tensor, count: int) -> None:
        """`sample` is photo, row, column, feature."""
        super().__init__()
        self.register_buffer("mean", sample.float().mean((0, 1, 2)))
        self.register_buffer("spread", sample.float().std((0, 1, 2)))
        self.queries = nn.Parameter(torch.randn(768, FOLDS * count) * 0.005)
        self.places = nn.Parameter(torch.zeros(sample.shape[1], 1, FOLDS * count))

    def forward(self, grid: Tensor) -> Tensor:
        """Returns fold, photo, pool, feature."""
        patches, places = grid.flatten(1, 2), self.places.expand(-1, grid.shape[2], -1).flatten(0, 1)
        if self.training:
            kept = torch.randperm(len(places))[: len(places) // 2]
            patches, places = patches[:, kept], places[kept]
        patches = patches.float()
        attention = (patches @ (2 * self.queries / self.spread[:, None]) + 10 * places).transpose(1, 2).softmax(2)
        return ((attention @ patches - self.mean) / self.spread).view(len(grid), FOLDS, -1, 768).transpose(0, 1)


class GeneralReaders(nn.Module):
    """For each fold, a small network that answers everything from the same pools. It is the better one at marks."""

    def __init__(self, sample: Tensor) -> None:
        super().__init__()
        self.pools = Pools(sample, POOLS)
        self.values = ensemble_weight(768, VALUE)
        self.hidden = ensemble_weight(POOLS * VALUE, HIDDEN)
        self.hidden_bias = nn.Parameter(torch.zeros(FOLDS, 1, HIDDEN))
        self.output = nn.Parameter(torch.zeros(FOLDS, HIDDEN, OUTPUTS))
        self.output_bias = nn.Parameter(torch.zeros(FOLDS, 1, OUTPUTS))

    def forward(self, grid: Tensor) -> Tensor:
        """Returns fold, photo, output."""
        values = (self.pools(grid).flatten(1, 2) @ self.values).view(FOLDS, -1, POOLS * VALUE)
        hidden = functional.gelu(functional.dropout(values, DROPOUT, self.training) @ self.hidden + self.hidden_bias)
        return functional.dropout(hidden, 0.2, self.training) @ self.output + self.output_bias


class FocusedReaders(nn.Module):
    """For each fold, a linear model that gives every question pools of its own. It is the better one at names."""

    usual: Tensor

    def __init__(self, sample: Tensor, pools: dict[str, int], usual: Tensor) -> None:
        """A question with no pools always gets its `usual` answer."""
        super().__init__()
        self.counts, self.pools = pools, Pools(sample, sum(pools.values()))
        self.weights = nn.ParameterList(torch.zeros(FOLDS, count * 768, GROUPS[name]) for name, count in pools.items())
        self.register_buffer("usual", usual)

    def forward(self, grid: Tensor) -> Tensor:
        """Returns fold, photo, output."""
        pooled = self.pools(grid)
        if self.training:
            pooled = pooled * functional.dropout(torch.ones_like(pooled[0]), DROPOUT)
        answers = split(self.usual.expand(FOLDS, len(grid), -1))
        for name, seen, weights in zip(
            self.counts, pooled.split(list(self.counts.values()), 2), self.weights, strict=True
        ):
            # Marks span less than logits do.
            scale = (0.25 if name == "marks" else 1) / self.counts[name] ** 0.5
            answers[name] = answers[name] + scale * (seen.flatten(2) @ weights)
        return torch.cat(list(answers.values()), 2)


class NeighborReader(nn.Module):
    """Kernel ridge regression: it answers from the training outfits that look most like this one."""

    def __init__(self, outfit_axes: Tensor, part_axes: Tensor, center: Tensor, known: Tensor) -> None:
        super().__init__()
        self.outfit_axes, self.part_axes = nn.Parameter(outfit_axes), nn.Parameter(part_axes)
        self.center, self.known = nn.Parameter(center), nn.Parameter(known)
        self.answers = nn.Linear(len(known), OUTPUTS)
        self.requires_grad_(False)

    def likeness(self, points: Tensor) -> Tensor:
        gaps = points.square().sum(1, keepdim=True) + self.known.square().sum(1) - 2 * points @ self.known.T
        return (-gaps / 2).exp()

    def forward(self, summary: Tensor, parts: Tensor) -> Tensor:
        points = torch.cat([summary @ self.outfit_axes, parts @ self.part_axes], 1) - self.center
        return self.answers(self.likeness(points))
