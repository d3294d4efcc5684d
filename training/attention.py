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
GENTLE = dict.fromkeys(["pattern", "fabric", "trim", "hero", "flaw", "change"], 0.4)
"""These fields are easily overfitted, so theirs are too."""


def ensemble_weight(*shape: int) -> nn.Parameter:
    return nn.Parameter(torch.randn(FOLDS, *shape) / shape[-2] ** 0.5)


class Pools(nn.Module):
    mean: Tensor
    spread: Tensor
    mixing: Tensor

    def __init__(
        self, sample: Tensor, columns: int, segments: list[str | None], kinds: list[str] | None = None
    ) -> None:
        """Each pool starts out on its segment, or with none on the whole picture. `sample` is photo, patch, feature.

        Pools of one kind also learn together what to look for.
        """
        super().__init__()
        self.columns, count = columns, FOLDS * len(segments)
        self.register_buffer("mean", sample.float().mean((0, 1)))
        self.register_buffer("spread", sample.float().std((0, 1)))
        self.queries = nn.Parameter(torch.randn(768, count) * 0.005)
        alike = torch.tensor([[float(a == b) for a in kinds] for b in kinds]) if kinds else torch.eye(len(segments))
        self.register_buffer("mixing", torch.block_diag(*[alike] * FOLDS) + torch.eye(count))
        self.places = nn.Parameter(torch.zeros(sample.shape[1] // columns, 1, count))
        leanings = torch.tensor([[float(own == segment) for own in segments] for segment in SEGMENTS])
        self.register_buffer("leanings", leanings.repeat(1, FOLDS))
        self.segments = nn.Parameter(torch.zeros(len(SEGMENTS), count))

    def forward(self, patches: Tensor, covers: Tensor, *more: Tensor) -> list[Tensor]:
        """Pools the patches, then any `more` that is known of each. Each result is fold, photo, pool, feature."""
        places, covers = self.places.expand(-1, self.columns, -1).flatten(0, 1), covers.transpose(1, 2)
        if self.training:
            kept = torch.randperm(len(places))[: len(places) // 2]
            patches, covers, places = patches.index_select(1, kept), covers[:, kept], places[kept]
            more = tuple(values.index_select(1, kept) for values in more)
        patches = patches.float()
        prior = (covers + 0.02).log() @ (self.leanings + 3 * self.segments) + 10 * places
        attention = (patches @ (self.queries @ self.mixing / self.spread[:, None]) + prior).transpose(1, 2).softmax(2)
        pooled = [(attention @ patches - self.mean) / self.spread, *(attention @ values for values in more)]
        return [each.view(len(patches), FOLDS, -1, each.shape[2]).transpose(0, 1) for each in pooled]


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
        values = (self.pools(patches, covers)[0].flatten(1, 2) @ self.values).view(FOLDS, -1, GENERAL_POOLS * VALUE)
        hidden = functional.gelu(functional.dropout(values, DROPOUT, self.training) @ self.hidden + self.hidden_bias)
        outputs = functional.dropout(hidden, 0.2, self.training) @ self.output + self.output_bias
        return {"marks": outputs[..., : len(MARKS)]} | split(outputs[..., len(MARKS) :])


class Linears(nn.Module):
    start: Tensor | None

    def __init__(self, inputs: int, outputs: int, start: Tensor | None) -> None:
        """Weight decay pulls it back toward `start`."""
        super().__init__()
        self.weights = nn.Parameter(torch.zeros(FOLDS, inputs, outputs))
        self.register_buffer("start", start)

    def forward(self, seen: Tensor, gain: float) -> Tensor:
        return gain * (seen @ self.weights) + (0 if self.start is None else seen @ self.start)


class FocusedReader(nn.Module):
    """A linear model that gives every question a pool of its own, which suits small things such as a cuff."""

    def __init__(self, sample: Tensor, columns: int, usual: Readings, named: dict[str, Tensor]) -> None:
        """It answers the questions in `usual`, which holds what to say without looking.

        A field in `named` starts from those directions, and is read in the same way on every part.
        """
        super().__init__()
        segments = [WHOLE_OUTFIT if name in BROAD else [segment_of(name.split(".")[0])] for name in usual]
        self.names, self.counts = list(usual), [len(each) for each in segments]
        fields = [[*name.split("."), ""][1] for name in usual]
        self.gains = [BROAD.get(name, GENTLE.get(field, 1)) for name, field in zip(usual, fields, strict=True)]
        kinds = [field if field in named else name for name, field in zip(usual, fields, strict=True)]
        pool_kinds = [f"{kind}{pool}" for kind, count in zip(kinds, self.counts, strict=True) for pool in range(count)]
        self.pools = Pools(sample, columns, [segment for each in segments for segment in each], pool_kinds)
        linears = {
            kind: Linears(count * 768, len(logits), named[kind] * self.pools.spread[:, None] if kind in named else None)
            for kind, count, logits in zip(kinds, self.counts, usual.values(), strict=True)
        }
        self.linears = nn.ModuleList(linears[kind] for kind in kinds)
        self.usual = nn.ParameterList(nn.Parameter(logits, requires_grad=False) for logits in usual.values())

    def forward(self, patches: Tensor, covers: Tensor) -> Readings:
        (pooled,) = self.pools(patches, covers)
        if self.training:
            pooled = pooled * functional.dropout(torch.ones_like(pooled[0]), DROPOUT)
        each = zip(self.names, pooled.split(self.counts, 2), self.linears, self.gains, self.usual, strict=True)
        return {name: linear(seen.flatten(2), gain) + usual for name, seen, linear, gain, usual in each}
