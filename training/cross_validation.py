"""Figures from predictions for photos that the predicting network never saw. Settings are chosen on these."""

import torch
from scipy.stats import spearmanr
from torch import Tensor

from blend import fit_blend
from judge import to_score
from looks import Looks
from neighbors import RETAKES
from questions import OCCASIONS, QUESTIONS, UNLABELED, Readings

FIELD_GROUPS = {
    "types": ["type"],
    "colors": ["color"],
    "surfaces": ["pattern", "fabric"],
    "wear": ["sleeves", "neck", "hem", "worn", "length", "shape", "cut"],
    "presence": ["present"],
    "style": ["style"],
    "change": [f"change.{occasion}" for occasion in OCCASIONS],
}


def totals(marks: Tensor) -> Tensor:
    return 0.3 * marks[:, : len(OCCASIONS)] + marks[:, len(OCCASIONS) :] @ torch.tensor([[0.3], [0.25], [0.15]])


def summary(blended: Readings, looks: Looks) -> str:
    """The totals' rank correlation, and how often each group's likeliest answer is exactly right."""
    rows = looks.is_original & looks.rated & ~looks.where("view", "upper")
    ours, theirs = totals(blended["marks"][rows]), totals(looks.marks[rows])
    figures = {"total": sum(spearmanr(a, b)[0] for a, b in zip(ours.T, theirs.T, strict=True)) / len(OCCASIONS)}
    for group, fields in FIELD_GROUPS.items():
        hits = [
            (blended[question.name].argmax(1) == answers)[rows & (answers != UNLABELED)]
            for question, answers in zip(QUESTIONS, looks.answers.T, strict=True)
            if question.field in fields
        ]
        figures[group] = torch.cat(hits).float().mean()
    return ", ".join(f"{name} {figure:.3f}" for name, figure in figures.items())


def report_retakes(marks: Tensor, looks: Looks) -> None:
    moves = totals(to_score(marks)) - totals(to_score(marks[looks.original]))
    for kind in RETAKES:
        own = moves[looks.where("retake", kind) & looks.rated]
        error = own.mean(1).std() / len(own) ** 0.5
        print(f"{kind}: {len(own)} retakes move by {own.mean():+.2f} ± {error:.2f}, median {own.abs().median():.1f}")


def report_readers(unseen: dict[str, Readings], looks: Looks) -> None:
    """What each attentive reader earns."""
    for left_out in "general", "focused", "dino", "colors":
        others = {name: readings for name, readings in unseen.items() if name != left_out}
        print(f"without {left_out}: {summary(fit_blend(others, looks)(others), looks)}")
