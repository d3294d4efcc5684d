"""The judge as the server runs it: its readers, blended, calibrated and put on the 0 to 100 scale."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from looks import QUESTIONS, VOCABULARY, pool_parts
from readers import GROUPS, OUTPUTS, NeighborReader, describe, patch_grid, split, summarize, tile_grid

GARMENTS = [VOCABULARY["parts"].index(part) for part in VOCABULARY["garmentParts"]]
ORDINARY_SCORE = 59
POINTS_PER_MARK = 14.5
LOWEST, HIGHEST = 3, 99
DOUBT_WEIGHT = 1500


def to_score(marks: Tensor) -> Tensor:
    """A straight line that bends at both ends, so that no two outfits tie at a limit."""
    line = ORDINARY_SCORE + POINTS_PER_MARK * marks
    return LOWEST + functional.softplus(line - LOWEST, 0.2) - functional.softplus(line - HIGHEST, 0.2)


class Blend(nn.Module):
    """Fitted on predictions for unseen photos, which is what makes its probabilities honest."""

    def __init__(self) -> None:
        super().__init__()
        self.trust = nn.Parameter(torch.tensor([[0.25, 0.25, 0, 0.5]] + [[0.2, 0.5, 0.3, 1]] * (len(GROUPS) - 1)))
        self.exceptions = nn.Parameter(torch.zeros(OUTPUTS, self.trust.shape[1]))
        self.bias = nn.Parameter(torch.zeros(OUTPUTS))
        self.dress_code = nn.Parameter(torch.zeros(GROUPS["dressCode"], GROUPS["marks"]))

    def forward(self, readings: list[Tensor]) -> dict[str, Tensor]:
        trust = torch.cat([row.expand(size, -1) for row, size in zip(self.trust, GROUPS.values(), strict=True)])
        groups = split((torch.stack(readings, -1) * (trust + self.exceptions)).sum(-1) + self.bias)
        # Regression pulls a rare dress code, such as black tie, toward the crowd. This pulls it back.
        groups["marks"] = groups["marks"] + groups["dressCode"].softmax(-1).detach() @ self.dress_code
        return groups


class PatternSpotter(nn.Module):
    """Labels only say whether a photo has a pattern. It learns which garment does by explaining that label."""

    def __init__(self) -> None:
        super().__init__()
        self.linear = nn.Linear(768, 1)

    def forward(self, part_features: Tensor, part_areas: Tensor) -> Tensor:
        too_small = functional.relu(6 - part_areas[:, GARMENTS])
        logits: Tensor = self.linear(part_features[:, GARMENTS] / 8)[..., 0]
        return logits - too_small


class WearerCheck(nn.Module):
    """Asks SigLIP whether the figure is a person at all. Training has too few pets and coat hangers to learn it."""

    def __init__(self, wearers: Tensor, others: Tensor) -> None:
        super().__init__()
        self.wearers, self.others = (nn.Parameter(functional.normalize(words)) for words in (wearers, others))

    def forward(self, tiles: Tensor) -> Tensor:
        """What to add to the logits of the view."""
        whole = functional.normalize(tiles[0, :1])
        doubt = functional.relu((whole @ self.others.T).max() - (whole @ self.wearers.T).max())
        return DOUBT_WEIGHT * doubt * torch.tensor([view == "none" for view in QUESTIONS["view"]])


class Judge(nn.Module):
    def __init__(
        self,
        attentive: list[nn.Module],
        neighbors: NeighborReader,
        blend: Blend,
        spotter: PatternSpotter,
        wearer_check: WearerCheck,
    ) -> None:
        super().__init__()
        self.attentive, self.neighbors = nn.ModuleList(attentive), neighbors
        self.blend, self.spotter, self.wearer_check = blend, spotter, wearer_check

    def forward(self, tiles: Tensor, patches: Tensor, parts: Tensor) -> tuple[Tensor, ...]:
        features, areas = (pooled[None] for pooled in pool_parts(patches, parts))
        siglip, dino = tile_grid(tiles[None]), patch_grid(patches[None])
        readings = [reader(grid).mean(0) for reader, grid in zip(self.attentive, [siglip, siglip, dino], strict=True)]
        groups = self.blend([*readings, self.neighbors(summarize(tiles[None]), describe(features, areas))])
        groups["view"] = groups["view"] + self.wearer_check(tiles)
        marks, *answers, extras = groups.values()
        patterned = self.spotter(features, areas).sigmoid()
        return to_score(marks), *(answer.softmax(1) for answer in answers), extras.sigmoid(), patterned
