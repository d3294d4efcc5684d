"""Trains the judge, and writes what it says of each photo that it has not seen."""

import hashlib
import subprocess

import torch
from torch import Tensor, nn

from attention import FocusedReader, GeneralReader
from blend import attentive_marks, fit_blend
from colors import ColorReader
from common import CACHE, MODELS, ROOT, read_json, write_json
from cross_validation import report_readers, report_retakes, summary
from fit_attention import fit_attention, usual_logits
from judge import ANSWERS, Judge, conclude
from looks import FOLDER, Looks, load_looks, read_evidence
from neighbors import fit_neighbors
from pieces import fit_pieces
from pooling import SEGMENTS, TILE_SIDE
from questions import MAIN_PARTS, MARKS, QUESTIONS, VOCABULARY, Readings
from store import export_head
from words import WordReader, patch_words, style_words

SAMPLE = 200
SURFACES = ("pattern", "fabric", "trim")
NETWORKS = ["dinov2", "siglip2", "parser", "judge"]

Readers = dict[str, nn.Module]


def fit_on_patches(looks: Looks) -> tuple[Readers, dict[str, Readings]]:
    usual, sample = usual_logits(looks), looks.tiles[:SAMPLE]
    details = [each.name for each in QUESTIONS if each.subject != "outfit" and each.field != "color"]
    shapes = [name for name in details if not name.endswith(SURFACES)]
    columns = VOCABULARY["views"]["close"]["width"] // 14
    overall = [each.name for each in QUESTIONS if each.field.startswith(("style", "hero", "flaw", "change"))]
    surfaces = {field: patch_words(field) for field in SURFACES}
    garments = looks.pooled.colors[looks.rated][:, [SEGMENTS.index(part) for part in MAIN_PARTS]].flatten(0, 1)
    readers = {
        "general": GeneralReader(sample, TILE_SIDE),
        "focused": FocusedReader(sample, TILE_SIDE, {n: usual[n] for n in ["marks", *overall, *details]}, surfaces),
        "dino": FocusedReader(looks.patches[:SAMPLE], columns, {name: usual[name] for name in shapes}, {}),
        "colors": ColorReader(sample, garments, patch_words("color")),
    }
    siglip, dino = [looks.tiles, looks.pooled.tile_covers], [looks.patches, looks.pooled.patch_covers]
    return readers, {
        "colors": fit_attention(readers["colors"], [*siglip, looks.pooled.tile_shades], looks, 4, 2e-3, 2),
        "general": fit_attention(readers["general"], siglip, looks, 10, 1.3e-3, 0.3),
        "focused": fit_attention(readers["focused"], siglip, looks, 5, 1.7e-3, 2),
        "dino": fit_attention(readers["dino"], dino, looks, 3, 2e-3, 2),
    }


def write_unseen(scores: Tensor, chances: Tensor, looks: Looks) -> None:
    """`observe_unseen.mts` makes Observations of these."""
    rows = zip(looks.index, scores.tolist(), chances.double().round(decimals=4).tolist(), strict=True)
    unseen = [
        {"name": look["name"], "file": look["file"], "marks": marks, "chances": own}
        | read_json(FOLDER / f"{look['name']}.json")
        for look, marks, own in rows
        if "original" not in look
    ]
    write_json(CACHE / "unseen.json", unseen)
    subprocess.run(["node", "--import", "tsx", ROOT / "training/observe_unseen.mts"], check=True)


def export(judge: Judge) -> None:
    export_head(judge, read_evidence("0"), ["marks", "chances"], MODELS / "judge.onnx", {})
    torch.save(judge, CACHE / "judge.pt")
    digest = hashlib.sha256(b"".join((MODELS / f"{network}.onnx").read_bytes() for network in NETWORKS)).hexdigest()
    questions = {name: " ".join(answers) for name, answers in ANSWERS.items()}
    write_json(
        MODELS / "outputs.json", {"digest": digest[:16], "segments": SEGMENTS, "marks": MARKS, "questions": questions}
    )


def main() -> None:
    torch.manual_seed(0)
    looks = load_looks()
    readers, unseen = fit_on_patches(looks)
    readers |= {"pieces": fit_pieces(looks), "words": WordReader()}
    unseen |= {"pieces": looks.unseen(readers["pieces"](looks.pooled)), "words": readers["words"](looks.pooled)}
    readers["neighbors"], unseen["neighbors"] = fit_neighbors(looks, style_words(), attentive_marks(unseen))
    blend = fit_blend(unseen, looks)
    print(summary(blend(unseen), looks))
    report_readers(unseen, looks)
    report_retakes(blend(unseen)["marks"], looks)
    export(Judge(readers, blend))
    write_unseen(*conclude(blend, unseen, readers["words"].doubt(looks.pooled)), looks)


if __name__ == "__main__":
    main()
