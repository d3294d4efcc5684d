"""Fits the attention readers, and returns what they say of photos that they have not seen."""

import torch
from torch import Tensor
from torch.nn import functional

from common import FOLDS
from looks import MIDDLE_MARK, QUESTIONS, Looks
from readers import AttentionReaders, split

EPOCHS, BATCH = 18, 32
MARK_LOSS_WEIGHT = 7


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


def fit_attention(looks: Looks) -> tuple[AttentionReaders, Tensor]:
    readers, count = AttentionReaders(looks.tiles), len(looks.fold)
    optimizer = torch.optim.AdamW(readers.parameters(), weight_decay=0.3, fused=True)
    steps = [rows for _ in range(EPOCHS) for rows in torch.randperm(count).chunk(count // BATCH)]
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, 1.2e-3, total_steps=len(steps), pct_start=0.15)
    for rows in steps:
        optimizer.zero_grad()
        attention_loss(readers(looks.tiles[rows]), looks, rows).backward()
        optimizer.step()
        schedule.step()
    readers.eval().requires_grad_(False)
    outputs = torch.cat([readers(looks.tiles[rows]) for rows in torch.arange(count).chunk(count // BATCH)], 1)
    return readers, outputs[looks.fold, torch.arange(count)]
