"""Cross-validated ridge regression from a kernel."""

import torch
from torch import Tensor
from torch.nn import functional

from common import FOLDS
from looks import QUESTIONS, UNLABELED, Looks


def name_targets(looks: Looks) -> Tensor:
    """A 0 or 1 for every output but the marks."""
    answers = [
        functional.one_hot(looks.answers[name].clamp(0), len(options)) * (looks.answers[name] != UNLABELED)[:, None]
        for name, options in QUESTIONS.items()
    ]
    return torch.cat([*answers, looks.extras], 1)


def solve(kernel: Tensor, equations: Tensor, goals: Tensor, ridge: float, looks: Looks) -> tuple[Tensor, Tensor]:
    """Each equation is a weighted sum of photos' predictions. Returns the weights, and predictions from other folds."""
    folds, sparse = looks.fold[equations.argmax(1)], equations.to_sparse()
    system = sparse @ (sparse @ kernel).T + ridge * torch.eye(len(equations))

    def weights(chosen: Tensor) -> Tensor:
        factor = torch.linalg.cholesky(system[chosen][:, chosen])
        return equations[chosen].T @ torch.cholesky_solve(goals[chosen], factor)

    unseen = torch.zeros(len(kernel), goals.shape[1])
    for fold in range(FOLDS):
        unseen[looks.fold == fold] = kernel[looks.fold == fold] @ weights(folds != fold)
    return weights(folds >= 0), unseen
