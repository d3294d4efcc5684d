"""Joins the readers. It is fitted on their answers for unseen photos, which is what makes its probabilities honest."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from looks import Looks
from questions import MARKS, QUESTIONS, VOCABULARY, Readings

NEIGHBOR_SHARE = 0.65
"""Of the marks. It is fixed, so that the neighbors can be fitted to cancel the other readers' bias."""
STEPS = 150


def attentive_marks(readings: dict[str, Readings]) -> Tensor:
    return torch.stack(
        [each["marks"] for name, each in readings.items() if name != "neighbors" and "marks" in each]
    ).mean(0)


class Blend(nn.Module):
    def __init__(self, readings: dict[str, Readings]) -> None:
        super().__init__()
        self.readers = [[name for name, each in readings.items() if question.name in each] for question in QUESTIONS]
        self.trust = nn.ParameterList(
            torch.tensor([0.0 if name == "words" else 1 / len(names) for name in names]) for names in self.readers
        )
        self.biases = nn.ParameterList(torch.zeros(len(question.answers)) for question in QUESTIONS)
        self.lift, self.stretch = (nn.Parameter(torch.zeros(len(VOCABULARY["dressCodes"]), len(MARKS))) for _ in "ab")

    def forward(self, readings: dict[str, Readings]) -> Readings:
        blended = {
            question.name: torch.stack([readings[name][question.name] for name in names], -1) @ trust + bias
            for question, names, trust, bias in zip(QUESTIONS, self.readers, self.trust, self.biases, strict=True)
        }
        marks = torch.lerp(attentive_marks(readings), readings["neighbors"]["marks"], NEIGHBOR_SHARE)
        # Regression pulls a rare dress code, such as black tie, toward the crowd. This pulls it back.
        code = blended["outfit.dressCode"].softmax(-1).detach()
        return blended | {"marks": marks + code @ self.lift + marks * (code @ self.stretch)}


def fit_blend(unseen: dict[str, Readings], looks: Looks) -> Blend:
    blend = Blend(unseen)
    optimizer = torch.optim.Adam(blend.parameters(), 0.04)
    schedule = torch.optim.lr_scheduler.CosineAnnealingLR(optimizer, STEPS)
    for _ in range(STEPS):
        blended = blend(unseen)
        loss = (blended["marks"] - looks.marks)[looks.rated].square().mean()
        loss += 5e-5 * blend.lift.square().sum() + 2e-3 * blend.stretch.square().sum()
        for question, answers, bias in zip(QUESTIONS, looks.answers.T, blend.biases, strict=True):
            loss += functional.cross_entropy(blended[question.name], answers) + 2e-4 * bias.square().sum()
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        schedule.step()
    blend.requires_grad_(False)
    return blend
