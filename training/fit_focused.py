"""Fits the focused reader: for each slot, a linear model of only the tiles and parts where that slot shows."""

import torch
from torch import Tensor, nn

from looks import MARKS, VOCABULARY, Looks
from readers import CLOTHING, OUTPUTS, pooled_features, split
from ridge import name_targets, solve

WHOLE, UPPER, LOWER = range(3)
FOCUS = {
    "outer": ([WHOLE, UPPER], ["outer"]),
    "top": ([WHOLE, UPPER], ["top", "onePiece"]),
    "bottom": ([WHOLE, LOWER], ["bottom", "onePiece", "legwear"]),
    "shoes": ([LOWER], ["shoes"]),
    "extras": ([UPPER], ["bag", "hat", "eyewear", "scarf", "belt", "trinket"]),
}
TILE_WEIGHT, PART_WEIGHT, AREA_WEIGHT = 0.55, 0.35, 0.1
RIDGE = 0.5


def feature_scale(summary: Tensor, parts: Tensor, tiles: list[int], part_names: list[str]) -> Tensor:
    """Zero outside the focus. Inside it, each kind of feature gets its share of the variance."""
    in_tiles = torch.tensor([tile in tiles for tile in range(3)] * 2).repeat_interleave(768)
    in_parts = torch.tensor([part in part_names for part in VOCABULARY["parts"][CLOTHING]]).repeat_interleave(768)
    features, areas = parts[:, : len(in_parts)], parts[:, len(in_parts) :]
    return torch.cat(
        [
            in_tiles / summary.std(0) * (TILE_WEIGHT / in_tiles.sum()).sqrt(),
            in_parts * (PART_WEIGHT / features[:, in_parts].var(0).sum()).sqrt(),
            (AREA_WEIGHT / areas.shape[1]) ** 0.5 / areas.std(0),
        ]
    )


def fit_focused(looks: Looks) -> tuple[nn.Linear, Tensor]:
    summary, parts = pooled_features(looks)
    features = torch.cat([summary, parts], 1)
    targets = torch.cat([torch.zeros(len(features), len(MARKS)), name_targets(looks)], 1)
    weights, unseen = torch.zeros(features.shape[1], OUTPUTS), torch.zeros_like(targets)
    for group, (tiles, part_names) in FOCUS.items():
        scale, goals = feature_scale(summary, parts, tiles, part_names), split(targets)[group]
        focus = scale > 0
        seen = ((features - features.mean(0)) * scale)[:, focus]
        duals, predicted = solve(seen @ seen.T, torch.eye(len(seen)), goals - goals.mean(0), RIDGE, looks)
        split(weights)[group][focus] = seen.T @ duals * scale[focus, None]
        split(unseen)[group].copy_(predicted)
    reader = nn.Linear(*weights.shape).requires_grad_(False)
    reader.weight.copy_(weights.T)
    reader.bias.copy_(-features.mean(0) @ weights)
    return reader, unseen
