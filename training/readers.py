"""The judge's three ways of reading the encoders. They err differently, so it blends them."""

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


def describe(part_features: Tensor, part_areas: Tensor) -> Tensor:
    return torch.cat([part_features[:, CLOTHING].flatten(1), 4 * part_areas.log1p()], 1)


def ensemble_weight(*shape: int) -> nn.Parameter:
    return nn.Parameter(torch.randn(FOLDS, *shape) / shape[-2] ** 0.5)


def pooled_features(looks: Looks) -> tuple[Tensor, Tensor]:
    summary = torch.cat([summarize(tiles) for tiles in looks.tiles.chunk(64)])
    return summary, describe(looks.part_features, looks.part_areas)


class AttentionReaders(nn.Module):
    """One small network for each fold, side by side. Each learns where to look among SigLIP's patches."""

    mean: Tensor
    spread: Tensor

    def __init__(self, tiles: Tensor) -> None:
        super().__init__()
        sample = tiles[:200, :, 1:].float().flatten(0, 2)
        self.register_buffer("mean", sample.mean(0))
        self.register_buffer("spread", sample.std(0))
        self.queries = nn.Parameter(torch.randn(768, FOLDS * POOLS) * 0.01)
        self.places = nn.Parameter(torch.zeros(3, 14, 1, FOLDS * POOLS))
        self.values = ensemble_weight(768, VALUE)
        self.hidden = ensemble_weight(POOLS * VALUE, HIDDEN)
        self.hidden_bias = nn.Parameter(torch.zeros(FOLDS, 1, HIDDEN))
        self.output = nn.Parameter(torch.zeros(FOLDS, HIDDEN, OUTPUTS))
        self.output_bias = nn.Parameter(torch.zeros(FOLDS, 1, OUTPUTS))

    def forward(self, tiles: Tensor) -> Tensor:
        """Returns fold, photo, output."""
        patches, places = tiles[:, :, 1:].flatten(1, 2), self.places.expand(-1, -1, 14, -1).flatten(0, 2)
        if self.training:
            kept = torch.randperm(len(places))[: len(places) // 2]
            patches, places = patches[:, kept], places[kept]
        patches = patches.float()
        attention = (patches @ (self.queries / self.spread[:, None]) + 10 * places).transpose(1, 2).softmax(2)
        pooled = ((attention @ patches - self.mean) / self.spread).view(-1, FOLDS, POOLS, 768).transpose(0, 1)
        values = (pooled.flatten(1, 2) @ self.values).view(FOLDS, -1, POOLS * VALUE)
        hidden = functional.gelu(functional.dropout(values, DROPOUT, self.training) @ self.hidden + self.hidden_bias)
        return functional.dropout(hidden, 0.2, self.training) @ self.output + self.output_bias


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
