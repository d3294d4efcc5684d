"""Fits the neighbor reader, and returns what it says of photos that it has not seen."""

import torch
from torch import Tensor

from looks import MARKS, MIDDLE_MARK, Looks
from readers import NeighborReader, pooled_features
from ridge import name_targets, solve

OUTFIT_AXES, PART_AXES = 256, 144
OUTFIT_WEIGHT, PART_WEIGHT = 0.72, 0.2
MARK_RIDGE, NAME_RIDGE = 0.2, 0.15
STEADINESS = 1.5
"""How hard a photo and its retake are pushed toward the same marks."""


def principal_axes(features: Tensor, count: int, variance: float) -> Tensor:
    """The directions that vary most, scaled so that the projected features have `variance` in all."""
    _, lengths, axes = torch.pca_lowrank(features, count, niter=4)
    return axes * (variance * len(features) / lengths.square().sum()).sqrt()


def outfit_axes(summary: Tensor, words: Tensor) -> Tensor:
    """Gives equal weight to pooled embeddings, mean patches and words, each tile by tile and summed over the tiles."""
    pooled, patches = torch.eye(summary.shape[1]).chunk(2, 1)
    each_tile = [pooled, patches, pooled @ torch.block_diag(*[words.T] * 3)]
    views = each_tile + [view.view(len(view), 3, -1).sum(1) for view in each_tile]
    expansion = torch.cat([view / ((summary @ view).std(0) * view.shape[1] ** 0.5) for view in views], 1)
    return expansion @ principal_axes(summary @ expansion, OUTFIT_AXES, OUTFIT_WEIGHT)


def fit_neighbors(looks: Looks, words: Tensor) -> tuple[NeighborReader, Tensor]:
    summary, parts = pooled_features(looks)
    axes = outfit_axes(summary[looks.rated], words), principal_axes(parts[looks.rated], PART_AXES, PART_WEIGHT)
    points = torch.cat([summary @ axes[0], parts @ axes[1]], 1)
    reader = NeighborReader(*axes, points.mean(0), points - points.mean(0))
    kernel, photos = reader.likeness(reader.known), torch.eye(len(points))

    usual_marks, retakes = looks.marks[looks.rated].mean(0), ~looks.is_original
    equations = torch.cat([photos[looks.rated], STEADINESS * (photos - photos[looks.original])[retakes]])
    goals = torch.cat([looks.marks[looks.rated] - usual_marks, torch.zeros(int(retakes.sum()), len(MARKS))])
    mark_weights, unseen_marks = solve(kernel, equations, goals, MARK_RIDGE, looks)

    names = name_targets(looks)
    name_weights, unseen_names = solve(kernel, photos, names - names.mean(0), NAME_RIDGE, looks)

    reader.answers.weight.copy_(torch.cat([mark_weights, name_weights], 1).T)
    reader.answers.bias.copy_(torch.cat([usual_marks - MIDDLE_MARK, names.mean(0)]))
    return reader, torch.cat([unseen_marks, unseen_names], 1) + reader.answers.bias
