"""The reader that answers from the training outfits that look most like this one: kernel ridge regression."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from common import FOLDS
from looks import Looks
from pooling import SEGMENTS, Pooled
from questions import MARKS, QUESTIONS, UNLABELED, Readings

ASKED = [question for question in QUESTIONS if question.subject == "outfit"]
CLOTHING = slice(SEGMENTS.index("outer"), None)
AXES, SPREAD = 272, 1.1
MARK_RIDGE, ANSWER_RIDGE = 0.25, 0.3
STEADINESS = 2.5
"""How hard a photo and its retake are pushed toward the same marks."""
FAIRNESS = 30
"""How hard the mean move over each kind of retake is pushed to nothing."""
RETAKES = ["skin", "room", "width", "home", "copy"]
LOGIT_SCALE = 6


def summarize(pooled: Pooled) -> Tensor:
    """Each tile's embedding, then what each encoder and the pixels say of the clothes, by their sizes."""
    sizes = pooled.patch_covers[:, CLOTHING].sum(2, keepdim=True).sqrt()
    clothes = torch.cat([pooled.siglip, pooled.dino, 4 * pooled.colors], 2)[:, CLOTHING]
    return torch.cat([30 * pooled.whole.flatten(1), (sizes * clothes).sum(1) / sizes.sum(1)], 1)


def principal_axes(summary: Tensor, words: Tensor) -> Tensor:
    """The directions that vary most, after giving extra weight to the tiles' sum and to words for clothes."""
    whole, upper, feet, siglip, dino, colors = torch.eye(summary.shape[1]).split(768, 1)
    tiles, words = whole + upper + feet, functional.normalize(words - words.mean(0)).T
    each_word = torch.cat([tile @ words for tile in (whole, upper, feet)], 1)
    views = [(whole, 2.0), (upper, 1.0), (feet, 1.0), (tiles, 2.0), (each_word, 1.0), (tiles @ words, 1.0)]
    views += [(siglip, 2.5), (dino, 1.5), (colors, 0.7)]
    expansion = torch.cat([view * (weight / (summary @ view).var(0).sum()).sqrt() for view, weight in views], 1)
    _, lengths, axes = torch.pca_lowrank(summary @ expansion, AXES, niter=4)
    return expansion @ axes * (SPREAD * len(summary) / lengths.square().sum()).sqrt()


def to_readings(outputs: Tensor) -> Readings:
    marks, *answers = outputs.split([len(MARKS), *(len(question.answers) for question in ASKED)], -1)
    return {"marks": marks} | {each.name: LOGIT_SCALE * shares for each, shares in zip(ASKED, answers, strict=True)}


def likeness(squared_gaps: Tensor) -> Tensor:
    return (-squared_gaps / 2).exp()


class NeighborReader(nn.Module):
    def __init__(self, axes: Tensor, points: Tensor) -> None:
        super().__init__()
        self.axes, self.center = nn.Parameter(axes), nn.Parameter(points.mean(0))
        self.known = nn.Parameter(points - points.mean(0))
        self.answers = nn.Linear(len(points), len(MARKS) + sum(len(question.answers) for question in ASKED))
        self.requires_grad_(False)

    def forward(self, pooled: Pooled) -> Readings:
        """Of one photo."""
        gaps = (self.known - (summarize(pooled) @ self.axes - self.center)).square().sum(1)
        return to_readings(self.answers(likeness(gaps)[None]))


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


def mark_equations(looks: Looks, others: Tensor) -> tuple[Tensor, Tensor]:
    """Fit the marks, hold retakes steady, and on average undo what a retake does to `others`, the other readers."""
    photos = torch.eye(len(looks.fold))
    moves, retakes = photos - photos[looks.original], ~looks.is_original & looks.rated
    groups = [retakes & looks.where("retake", kind) & (looks.fold == fold) for kind in RETAKES for fold in range(FOLDS)]
    mean_moves = FAIRNESS * torch.stack([moves[group].mean(0) for group in groups])
    marks = looks.marks[looks.rated]
    return (
        torch.cat([photos[looks.rated], STEADINESS * moves[retakes], mean_moves]),
        torch.cat([marks - marks.mean(0), torch.zeros(int(retakes.sum()), len(MARKS)), -mean_moves @ others]),
    )


def fit_neighbors(looks: Looks, words: Tensor, others: Tensor) -> tuple[NeighborReader, Readings]:
    """Also returns what the reader says of photos that it has not seen."""
    summary = summarize(looks.pooled)
    axes = principal_axes(summary[looks.rated], words)
    reader = NeighborReader(axes, summary @ axes)
    kernel = likeness(torch.cdist(reader.known, reader.known).square())
    mark_weights, unseen_marks = solve(kernel, *mark_equations(looks, others), MARK_RIDGE, looks)

    shares, usual = [], [looks.marks[looks.rated].mean(0)]
    for question in ASKED:
        given = looks.answers[:, QUESTIONS.index(question)]
        chosen = functional.one_hot(given.clamp(min=0), len(question.answers)).float()
        usual.append(chosen[given != UNLABELED].mean(0))
        shares.append((chosen - usual[-1]) * (given != UNLABELED)[:, None])
    weights, unseen = solve(kernel, torch.eye(len(kernel)), torch.cat(shares, 1), ANSWER_RIDGE, looks)

    reader.answers.weight.copy_(torch.cat([mark_weights, weights], 1).T)
    reader.answers.bias.copy_(torch.cat(usual))
    return reader, to_readings(torch.cat([unseen_marks, unseen], 1) + reader.answers.bias)
