"""Figures from predictions for photos that the predicting network never saw. Settings are chosen on these."""

import torch
from scipy.stats import spearmanr
from torch import Tensor

from judge import to_score
from looks import MARKS, QUESTIONS, Looks

OCCASIONS = len(MARKS) - 3


def totals(marks: Tensor) -> Tensor:
    return 0.3 * marks[:, :OCCASIONS] + marks[:, OCCASIONS:] @ torch.tensor([[0.3], [0.25], [0.15]])


def correlations(ours: Tensor, theirs: Tensor) -> Tensor:
    return torch.tensor([spearmanr(a, b)[0] for a, b in zip(ours.T, theirs.T, strict=True)])


def report_marks(scores: Tensor, looks: Looks) -> None:
    rows = looks.is_original & looks.rated & (looks.answers["view"] != QUESTIONS["view"].index("upper"))
    ours, theirs = scores[rows], looks.marks[rows]
    each = correlations(ours, theirs)
    figures = {"occasion": each[:OCCASIONS].mean(), **dict(zip(MARKS[OCCASIONS:], each[OCCASIONS:], strict=True))}
    figures["total"] = correlations(totals(ours), totals(theirs)).mean()
    figures["spread"] = totals(ours).std()
    figures["reaching 90"] = (totals(ours).amax(1) >= 89.5).float().mean()
    for code in "black-tie", "cultural-formal":
        wearing = looks.answers["dressCode"][rows] == QUESTIONS["dressCode"].index(code)
        figures[f"{code} at formal"] = ours[wearing, MARKS.index("formal")].mean()
    shift = totals(scores) - totals(scores[looks.original])
    reframed = looks.answers["view"] != looks.answers["view"][looks.original]
    figures["median move on a retake"] = shift[~looks.is_original & ~reframed].abs().median()
    figures["mean move with legs cut off"] = shift[reframed].mean()
    print(", ".join(f"{name} {value:.3f}" for name, value in figures.items()))


def report(groups: dict[str, Tensor], looks: Looks) -> None:
    report_marks(to_score(groups["marks"]), looks)
    for question in QUESTIONS:
        rows = looks.is_original & (looks.answers[question] >= 0)
        chance, guess = groups[question][rows].softmax(1).max(1)
        right = (guess == looks.answers[question][rows]).float()
        print(f"{question}: {right.mean():.3f} right; {right[chance >= 0.7].mean():.3f} at 0.7 or more")
