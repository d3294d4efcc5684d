"""Fits the readers that attend to patches, and returns what they say of photos that they have not seen."""

from collections.abc import Callable

import torch
from torch import Tensor, nn
from torch.nn import functional

from common import FOLDS
from looks import MIDDLE_MARK, QUESTIONS, Looks
from readers import FocusedReaders, GeneralReaders, patch_grid, split, tile_grid
from ridge import name_targets

BATCH, SAMPLE = 32, 200
MARK_LOSS_WEIGHT = 7
NAME_POOLS = {"pattern": 2, "outer": 2, "top": 3, "bottom": 2, "shoes": 2, "extras": 8}
JUDGEMENT_POOLS = {"marks": 6, "dressCode": 2, "cut": 2}
"""Not for DINOv2, which sees the face and the room."""

Fitted = tuple[nn.Module, Tensor]


def attention_loss(outputs: Tensor, looks: Looks, rows: Tensor) -> Tensor:
    groups, rated = split(outputs), looks.rated[rows]
    loss = MARK_LOSS_WEIGHT * (groups["marks"] + MIDDLE_MARK - looks.marks[rows]).square().mean(2) * rated
    extras = looks.extras[rows].expand(FOLDS, -1, -1)
    loss += functional.binary_cross_entropy_with_logits(groups["extras"], extras, reduction="none").sum(2) * rated
    for question in QUESTIONS:
        answers = looks.answers[question][rows].expand(FOLDS, -1)
        loss += functional.cross_entropy(
            groups[question].transpose(1, 2), answers, reduction="none", label_smoothing=0.03
        )
    return (loss * (looks.fold[rows] != torch.arange(FOLDS)[:, None])).mean()


def fit(
    readers: nn.Module, grid: Callable[[Tensor], Tensor], looks: Looks, epochs: int, rate: float, decay: float
) -> Fitted:
    count = len(looks.fold)
    optimizer = torch.optim.AdamW(readers.parameters(), weight_decay=decay, fused=True)
    steps = [rows for _ in range(epochs) for rows in torch.randperm(count).chunk(count // BATCH)]
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, rate, total_steps=len(steps), pct_start=0.15)
    for rows in steps:
        optimizer.zero_grad()
        attention_loss(readers(grid(rows)), looks, rows).backward()
        optimizer.step()
        schedule.step()
    readers.eval().requires_grad_(False)
    outputs = torch.cat([readers(grid(rows)) for rows in torch.arange(count).chunk(count // BATCH)], 1)
    return readers, outputs[looks.fold, torch.arange(count)]


def usual_outputs(looks: Looks) -> Tensor:
    """What to answer without looking."""
    shares = name_targets(looks)[looks.rated].mean(0) + 1e-3
    usual = torch.cat([looks.marks[looks.rated].mean(0) - MIDDLE_MARK, shares.log()])
    split(usual)["extras"].copy_(looks.extras[looks.rated].mean(0).logit())
    return usual


def fit_attention(looks: Looks) -> list[Fitted]:
    """The general readers, then the focused ones for SigLIP and for DINOv2."""

    def siglip(rows: Tensor) -> Tensor:
        return tile_grid(looks.tiles[rows])

    def dino(rows: Tensor) -> Tensor:
        return patch_grid(looks.patches[rows])

    usual, sample = usual_outputs(looks), torch.arange(SAMPLE)
    return [
        fit(GeneralReaders(siglip(sample)), siglip, looks, 14, 1.2e-3, 0.3),
        fit(FocusedReaders(siglip(sample), JUDGEMENT_POOLS | NAME_POOLS, usual), siglip, looks, 7, 2e-3, 1),
        fit(FocusedReaders(dino(sample), NAME_POOLS, usual), dino, looks, 6, 2e-3, 1),
    ]
