"""Trains the wardrobe model, which reads a description and no photo, and writes server/models/wardrobe.json."""

import json
import subprocess
from collections import Counter
from typing import Any

import numpy as np
from numpy.typing import NDArray
from scipy.optimize import minimize
from scipy.special import expit, log_softmax
from scipy.stats import spearmanr

from common import FOLDS, MODELS, ROOT, Item, data_dir, fold_of

Array = NDArray[np.float64]
Weights = dict[str, float]

ALWAYS = "always"
CATEGORIES = ("fit", "color", "accessories")
FEWEST_EXAMPLES = 6
MARK_PENALTY = {"fit": 3.0, "color": 15.0, "accessories": 3.0, "occasion": 3.0}
SIGNED_PENALTY = 1.0
"""A term whose direction is known needs less holding back."""
CHANGE_PENALTY = 3.0
SMALLEST_MARK_WEIGHT, SMALLEST_CHANGE_WEIGHT = 0.01, 0.1
WELL_MARKED_QUANTILE, WELL_MARKED_LEAST = 0.8, 6
BORROWED_OUTFITS = 12
"""How many outfits' worth of the wider crowd a style, or an occasion's colors, starts from."""
SMALLEST_SHARE = 0.01


def read_outfits() -> Any:
    command = ["node", "--import", "tsx", "training/wardrobe_terms.mts", str(data_dir().resolve())]
    return json.loads(subprocess.run(command, cwd=ROOT, check=True, stdout=subprocess.PIPE).stdout)


def to_share(marks: Array) -> Array:
    """A mark of 1 to 9 as the judge scores it, out of 1."""
    return np.clip(0.59 + 0.145 * (marks - 5.5), 0.03, 0.99)


def design(outfits: list[Item], category: str) -> tuple[list[str], Array]:
    counts = Counter(term for outfit in outfits for term in outfit["terms"][category])
    names = [ALWAYS, *sorted(term for term, count in counts.items() if count >= FEWEST_EXAMPLES)]
    worn = [{ALWAYS, *outfit["terms"][category]} for outfit in outfits]
    return names, np.array([[name in terms for name in names] for terms in worn], dtype=float)


def named(names: list[str], values: Array, smallest: float) -> Weights:
    return {name: round(float(value), 2) for name, value in zip(names, values, strict=True) if abs(value) >= smallest}


def mark_of(outfit: Item, name: str) -> int:
    mark: int = (outfit["stylist"] | outfit["stylist"]["suits"])[name]
    return mark


def fit_mark(outfits: list[Item], name: str, signs: Any) -> Weights:
    """Ridge regression through a logistic link, so that a change is worth less near either end of the scale."""
    category = name if name in CATEGORIES else "occasion"
    names, x = design(outfits, category)
    y = to_share(np.array([mark_of(outfit, name) for outfit in outfits], dtype=float))
    is_signed = np.isin(names, list(signs[category]))
    penalty = np.where(is_signed, SIGNED_PENALTY, MARK_PENALTY[category]) * (np.array(names) != ALWAYS)

    def loss(w: Array) -> tuple[float, Array]:
        z = x @ w
        return (np.logaddexp(0, z) - y * z).sum() + penalty @ w**2 / 2, x.T @ (expit(z) - y) + penalty * w

    bounds = [{1: (0, None), -1: (None, 0), 0: (None, None)}[signs[category].get(term, 0)] for term in names]
    return named(names, minimize(loss, np.zeros(len(names)), jac=True, bounds=bounds).x, SMALLEST_MARK_WEIGHT)


def fit_change(outfits: list[Item], occasion: str, targets: list[str]) -> dict[str, Weights]:
    """Logistic regression among "nothing" and the parts that are worn."""
    names, x = design(outfits, "occasion")
    answers = [None, *targets]
    y = np.array([[outfit["change"][occasion] == answer for answer in answers] for outfit in outfits], dtype=float)
    worn = np.array(
        [[a in (None, "all", "extra" if o["extras"] else None, *o["pieces"]) for a in answers] for o in outfits]
    )
    ruled_out = -30.0 * ~(worn | (y > 0))
    penalty = CHANGE_PENALTY * (np.array(names) != ALWAYS)[:, None]

    def loss(flat: Array) -> tuple[float, Array]:
        w = flat.reshape(len(names), -1)
        logs = log_softmax(x @ w + ruled_out, axis=1)
        return (penalty * w**2).sum() / 2 - (y * logs).sum(), (x.T @ (np.exp(logs) - y) + penalty * w).ravel()

    start = np.zeros(len(names) * len(answers))
    w = minimize(loss, start, jac=True, method="L-BFGS-B", tol=1e-6).x.reshape(len(names), -1)
    return {target: named(names, w[:, i] - w[:, 0], SMALLEST_CHANGE_WEIGHT) for i, target in enumerate(targets, 1)}


def well_marked(outfits: list[Item], occasion: str) -> list[Item]:
    least = max(np.quantile([mark_of(outfit, occasion) for outfit in outfits], WELL_MARKED_QUANTILE), WELL_MARKED_LEAST)
    return [outfit for outfit in outfits if mark_of(outfit, occasion) >= least]


def shares(own: list[str], crowd: list[str]) -> Weights:
    """Each value's share of `own`, leaning on the crowd where examples are few."""
    counts, total = Counter(own), len(own) + BORROWED_OUTFITS
    blend = {value: (counts[value] + BORROWED_OUTFITS * n / len(crowd)) / total for value, n in Counter(crowd).items()}
    return {value: round(share, 2) for value, share in sorted(blend.items()) if share >= SMALLEST_SHARE}


def rail(outfits: list[Item], style: str) -> Weights:
    def types(among: list[Item], part: str) -> list[str]:
        return [outfit["pieces"][part]["type"] for outfit in among if part in outfit["pieces"]]

    own = [outfit for outfit in outfits if outfit["style"] == style]
    parts = sorted({part for outfit in outfits for part in outfit["pieces"]})
    return {kind: share for part in parts for kind, share in shares(types(own, part), types(outfits, part)).items()}


def plain_colors(outfits: list[Item]) -> dict[str, list[str]]:
    colors: dict[str, list[str]] = {}
    for piece in (piece for outfit in outfits for piece in outfit["pieces"].values()):
        if "pattern" not in piece and piece.get("color", "multi") != "multi":
            colors.setdefault(piece["type"], []).append(piece["color"])
    return colors


def train(data: Any, outfits: list[Item]) -> Any:
    best = {occasion: well_marked(outfits, occasion) for occasion in data["occasions"]}
    all_colors = plain_colors(outfits)
    return {
        "marks": {name: fit_mark(outfits, name, data["signs"]) for name in (*CATEGORIES, *best)},
        "change": {occasion: fit_change(outfits, occasion, data["targets"]) for occasion in best},
        "rails": {occasion: {style: rail(best[occasion], style) for style in data["styles"]} for occasion in best},
        "colors": {
            occasion: {
                kind: shares(own, all_colors[kind]) for kind, own in sorted(plain_colors(best[occasion]).items())
            }
            for occasion in best
        },
    }


def print_validation(data: Any) -> None:
    outfits = data["outfits"]
    for name in (*CATEGORIES, *data["occasions"]):
        folds = [fit_mark([o for o in outfits if fold_of(o) != fold], name, data["signs"]) for fold in range(FOLDS)]
        category = name if name in CATEGORIES else "occasion"
        guesses = [sum(folds[fold_of(o)].get(term, 0) for term in (ALWAYS, *o["terms"][category])) for o in outfits]
        print(f"{name}: rank correlation {spearmanr(guesses, [mark_of(o, name) for o in outfits])[0]:.2f}")


if __name__ == "__main__":
    described = read_outfits()
    (MODELS / "wardrobe.json").write_text(json.dumps(train(described, described["outfits"]), separators=(",", ":")))
    print_validation(described)
