"""The judge as the server runs it: its readers, blended, calibrated and put on the 0 to 100 scale."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from blend import Blend
from pieces import COLORED_EXTRAS
from pooling import Pooled, pool
from questions import NONE, QUESTIONS, VOCABULARY, Readings

ORDINARY_SCORE = 59
POINTS_PER_MARK = 14.5
LOWEST, HIGHEST = 3, 99
DOUBT_WEIGHT = 15

ANSWERS = {question.name: question.answers for question in QUESTIONS}
ANSWERS |= {f"{extra}.color": VOCABULARY["fields"]["extra"]["color"] for extra in COLORED_EXTRAS}


def to_score(marks: Tensor) -> Tensor:
    """A straight line that bends at both ends, so that no two outfits tie at a limit."""
    line = ORDINARY_SCORE + POINTS_PER_MARK * marks
    return LOWEST + functional.softplus(line - LOWEST, 0.2) - functional.softplus(line - HIGHEST, 0.2)


def conclude(blend: Blend, readings: dict[str, Readings], doubt: Tensor) -> tuple[Tensor, Tensor]:
    """The scores, and the probability of each of `ANSWERS` in turn."""
    logits = readings["pieces"] | blend(readings)
    nobody = torch.tensor([answer == NONE for answer in ANSWERS["outfit.framing"]])
    logits["outfit.framing"] = logits["outfit.framing"] + DOUBT_WEIGHT * doubt.relu()[:, None] * nobody
    return to_score(logits["marks"]), torch.cat([logits[name].softmax(1) for name in ANSWERS], 1)


def mean_of_folds(readings: Readings) -> Readings:
    return {name: each.mean(0) for name, each in readings.items()}


class Judge(nn.Module):
    def __init__(self, readers: dict[str, nn.Module], blend: Blend) -> None:
        super().__init__()
        self.readers, self.blend = nn.ModuleDict(readers), blend

    def forward(
        self, tiles: Tensor, frames: Tensor, patches: Tensor, parts: Tensor, pixels: Tensor
    ) -> tuple[Tensor, Tensor]:
        pooled = Pooled(*(each[None] for each in pool(tiles, frames, patches, parts, pixels)))
        siglip = tiles[:, 1:].flatten(0, 1)[None], pooled.tile_covers
        readers = self.readers
        readings = {
            "general": mean_of_folds(readers["general"](*siglip)),
            "focused": mean_of_folds(readers["focused"](*siglip)),
            "dino": mean_of_folds(readers["dino"](patches[None, 1:], pooled.patch_covers)),
            "colors": mean_of_folds(readers["colors"](*siglip, pooled.tile_shades)),
            "pieces": mean_of_folds(readers["pieces"](pooled)),
            "neighbors": readers["neighbors"](pooled),
            "words": readers["words"](pooled),
        }
        return conclude(self.blend, readings, readers["words"].doubt(pooled))
