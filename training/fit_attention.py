"""Fits the readers that attend to patches, and returns what they say of photos that they have not seen."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from common import FOLDS
from looks import Looks
from questions import QUESTIONS, UNLABELED, Readings

BATCH = 32
MARK_LOSS_WEIGHT = 30


def attention_loss(readings: Readings, looks: Looks, rows: Tensor) -> Tensor:
    loss = torch.zeros(FOLDS, len(rows))
    if "marks" in readings:
        loss += MARK_LOSS_WEIGHT * (readings["marks"] - looks.marks[rows]).square().mean(2) * looks.rated[rows]
    for question, answers in zip(QUESTIONS, looks.answers[rows].T, strict=True):
        if question.name in readings:
            logits = readings[question.name].transpose(1, 2)
            loss += functional.cross_entropy(logits, answers.expand(FOLDS, -1), reduction="none", label_smoothing=0.02)
    return (loss * (looks.fold[rows] != torch.arange(FOLDS)[:, None])).mean()


def fit_attention(
    reader: nn.Module, inputs: list[Tensor], looks: Looks, epochs: int, rate: float, decay: float
) -> Readings:
    count = len(looks.fold)
    optimizer = torch.optim.AdamW(reader.parameters(), weight_decay=decay, fused=True)
    steps = [rows for _ in range(epochs) for rows in torch.randperm(count).chunk(count // BATCH)]
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, rate, total_steps=len(steps), pct_start=0.15)
    for rows in steps:
        optimizer.zero_grad()
        attention_loss(reader(*(each[rows] for each in inputs)), looks, rows).backward()
        optimizer.step()
        schedule.step()
    reader.eval().requires_grad_(False)
    first = reader(*(each[:1] for each in inputs))
    # Filled in place: small results kept between the batches' large buffers would fragment the heap by gigabytes.
    readings = {name: torch.empty(FOLDS, count, each.shape[2]) for name, each in first.items()}
    for rows in torch.arange(count).chunk(count // BATCH):
        for name, own in reader(*(each[rows] for each in inputs)).items():
            readings[name][:, rows] = own
    return looks.unseen(readings)


def usual_logits(looks: Looks) -> Readings:
    """What to answer without looking."""
    usual = {"marks": looks.marks[looks.rated].mean(0)}
    for question, answers in zip(QUESTIONS, looks.answers.T, strict=True):
        usual[question.name] = (answers[answers != UNLABELED].bincount(minlength=len(question.answers)) + 1.0).log()
    return usual
