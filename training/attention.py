"""The readers that learn where to look among an encoder's patches. Each holds one model for every fold."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from common import FOLDS
from pooling import SEGMENTS
from questions import MARKS, SIZES, Readings, segment_of, split

GENERAL_POOLS, VALUE, HIDDEN = 16, 64, 256
DROPOUT = 0.35
WHOLE_OUTFIT = [None, None, "outer", "top", "bottom", "shoes"]
BROAD = {"marks": 0.1, "outfit.style": 0.35}
"""These read several pools, so their weights are scaled down."""


def ensemble_weight(*shape: int) -> nn.Parameter:
    return nn.Parameter(torch.randn(FOLDS, *shape) / shape[-2] ** 0.5)


class Pools(nn.Module):
    mean: Tensor
    spread: Tensor

    def __init__(self, sample: Tensor, columns: int, segments: list[str | None]) -> None:
        """Each pool starts out on its segment, or with none on the whole picture. `sample` is photo, patch, feature."""
        super().__init__()
        self.columns, count = columns, FOLDS * len(segments)
        self.register_buffer("mean", sample.float().mean((0, 1)))
        self.register_buffer("spread", sample.float().std((0, 1)))
        self.queries = nn.Parameter(torch.randn(768, count) * 0.005)
        self.places = nn.Parameter(torch.zeros(sample.shape[1] // columns, 1, count))
        leanings = torch.tensor([[float(own == segment) for own in segments] for segment in SEGMENTS])
        self.register_buffer("leanings", leanings.repeat(1, FOLDS))
        self.segments = nn.Parameter(torch.zeros(len(SEGMENTS), count))

    def forward(self, patches: Tensor, covers: Tensor) -> Tensor:
        """Returns fold, photo, pool, feature."""
        places, covers = self.places.expand(-1, self.columns, -1).flatten(0, 1), covers.transpose(1, 2)
        if self.training:
            kept = torch.randperm(len(places))[: len(places) // 2]
            patches, covers, places = patches[:, kept], covers[:, kept], places[kept]
        patches = patches.float()
        prior = (covers + 0.02).log() @ (self.leanings + 3 * self.segments) + 10 * places
        attention = (patches @ (2 * self.queries / self.spread[:, None]) + prior).transpose(1, 2).softmax(2)
        return ((attention @ patches - self.mean) / self.spread).view(len(patches), FOLDS, -1, 768).transpose(0, 1)


class GeneralReader(nn.Module):
    """A small network that answers everything from the same pools. Learning the details sharpens its marks."""

    def __init__(self, sample: Tensor, columns: int) -> None:
        super().__init__()
        self.pools = Pools(sample, columns, [None] * GENERAL_POOLS)
        self.values = ensemble_weight(768, VALUE)
        self.hidden = ensemble_weight(GENERAL_POOLS * VALUE, HIDDEN)
        self.hidden_bias = nn.Parameter(torch.zeros(FOLDS, 1, HIDDEN))
        self.output = nn.Parameter(torch.zeros(FOLDS, HIDDEN, len(MARKS) + sum(SIZES)))
        self.output_bias = nn.Parameter(torch.zeros(FOLDS, 1, len(MARKS) + sum(SIZES)))

    def forward(self, patches: Tensor, covers: Tensor) -> Readings:
        values = (self.pools(patches, covers).flatten(1, 2) @ self.values).view(FOLDS, -1, GENERAL_POOLS * VALUE)
        hidden = functional.gelu(functional.dropout(values, DROPOUT, self.training) @ self.hidden + self.hidden_bias)
        outputs = functional.dropout(hidden, 0.2, self.training) @ self.output + self.output_bias
        return {"marks": outputs[..., : len(MARKS)]} | split(outputs[..., len(MARKS) :])


class FocusedReader(nn.Module):
    """A linear model that gives every question a pool of its own, which suits small things such as a cuff."""

    def __init__(self, sample: Tensor, columns: int, usual: Readings) -> None:
        """It answers the questions in `usual`, which holds what to say without looking."""
        super().__init__()
        segments = [WHOLE_OUTFIT if name in BROAD else [segment_of(name.split(".")[0])] for name in usual]
        self.names, self.counts = list(usual), [len(each) for each in segments]
        self.pools = Pools(sample, columns, [segment for each in segments for segment in each])
        self.weights = nn.ParameterList(
            torch.zeros(FOLDS, count * 768, len(logits))
            for count, logits in zip(self.counts, usual.values(), strict=True)
        )
        self.usual = nn.ParameterList(nn.Parameter(logits, requires_grad=False) for logits in usual.values())

    def forward(self, patches: Tensor, covers: Tensor) -> Readings:
        pooled = self.pools(patches, covers)
        if self.training:
            pooled = pooled * functional.dropout(torch.ones_like(pooled[0]), DROPOUT)
        each = zip(self.names, pooled.split(self.counts, 2), self.weights, self.usual, strict=True)
        return {name: BROAD.get(name, 1) * (seen.flatten(2) @ weights) + usual for name, seen, weights, usual in each}
