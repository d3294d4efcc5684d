"""Trains the judge, and prints its cross-validated figures."""

from collections.abc import Callable

import torch
from torch import Tensor, nn
from torch.nn import functional

from common import CACHE, MODELS
from cross_validation import report
from fit_attention import fit_attention
from fit_neighbors import fit_neighbors
from judge import Blend, Judge, PatternSpotter, WearerCheck
from looks import MIDDLE_MARK, QUESTIONS, Looks, load_looks, read_evidence
from readers import GROUPS
from store import export_head
from style_words import NOT_WEARERS, WEARERS, embed, word_directions


def minimize(model: nn.Module, loss: Callable[[], Tensor], rate: float) -> None:
    optimizer = torch.optim.Adam(model.parameters(), rate)
    for _ in range(300):
        optimizer.zero_grad()
        loss().backward()
        optimizer.step()
    model.requires_grad_(False)


def fit_blend(unseen: list[Tensor], looks: Looks) -> Blend:
    blend = Blend()

    def loss() -> Tensor:
        groups: dict[str, Tensor] = blend(unseen)
        total = (groups["marks"] + MIDDLE_MARK - looks.marks)[looks.rated].square().mean()
        total += 1e-4 * blend.dress_code.square().sum() + 3e-3 * blend.exceptions.square().sum()
        extras = groups["extras"][looks.rated], looks.extras[looks.rated]
        total += functional.binary_cross_entropy_with_logits(*extras) * GROUPS["extras"]
        for question in QUESTIONS:
            total += functional.cross_entropy(groups[question], looks.answers[question])
        return total

    minimize(blend, loss, 0.04)
    return blend


def fit_spotter(looks: Looks) -> PatternSpotter:
    spotter, features, areas = PatternSpotter(), looks.part_features[looks.rated], looks.part_areas[looks.rated]
    patterned = (looks.answers["pattern"][looks.rated] != QUESTIONS["pattern"].index("solid")).float()

    def loss() -> Tensor:
        boldest = spotter(features, areas).amax(1)
        return (
            functional.binary_cross_entropy_with_logits(boldest, patterned)
            + 3e-4 * spotter.linear.weight.square().sum()
        )

    minimize(spotter, loss, 0.02)
    return spotter


def main() -> None:
    torch.manual_seed(0)
    looks = load_looks()
    attentive, unseen_attentive = zip(*fit_attention(looks), strict=True)
    neighbors, unseen_neighbors = fit_neighbors(looks, word_directions())
    unseen = [*unseen_attentive, unseen_neighbors]
    blend = fit_blend(unseen, looks)
    report(blend(unseen), looks)
    wearer_check = WearerCheck(embed(WEARERS), embed(NOT_WEARERS))
    judge = Judge(list(attentive), neighbors, blend, fit_spotter(looks), wearer_check)
    evidence = {name: tensor.float() for name, tensor in read_evidence("0").items()}
    export_head(judge, evidence, [*GROUPS, "patterned"], MODELS / "judge.onnx", {})
    torch.save(judge, CACHE / "judge.pt")


if __name__ == "__main__":
    main()
