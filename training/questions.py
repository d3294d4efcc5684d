"""What the judge is asked, from the server's vocabulary, and what a photo's labels answer."""

from collections.abc import Callable
from dataclasses import dataclass

from torch import Tensor

from common import Item, vocabulary

VOCABULARY = vocabulary()
OCCASIONS: list[str] = VOCABULARY["occasions"]
MARKS = [*OCCASIONS, "fit", "color", "accessories"]
MAIN_PARTS = [part for part in VOCABULARY["parts"] if part != "extra"]
EXTRAS: list[str] = VOCABULARY["fields"]["extra"]["type"]
NONE = "none"
"""Plain, not to be seen, or nothing to change. The server takes it as what the other answers leave."""
UNLABELED = -100
LEGS = {"bottom", "shoes", "tights", "socks"}

Readings = dict[str, Tensor]
"""A reader's "marks", and its logits for the questions that it answers."""


@dataclass(frozen=True)
class Question:
    subject: str
    """A main part, an extra, or "outfit"."""
    field: str
    answers: list[str]
    read: Callable[[Item], str | None]

    @property
    def name(self) -> str:
        return f"{self.subject}.{self.field}"

    def label(self, look: Item) -> int:
        labels, cut_off = look["labels"], look.get("cutOff")
        if self.field == "framing":
            return self.answers.index(cut_off or labels["view"])
        if "pieces" not in labels:
            return UNLABELED
        if cut_off and (self.subject in {*LEGS, "bag"} or self.field in ("length", "shape")):
            return self.answers.index(NONE) if self.name == "shoes.present" else UNLABELED
        answer = self.read(labels)
        return UNLABELED if answer is None else self.answers.index(answer)


def presence(subject: str) -> Question:
    def read(labels: Item) -> str:
        return "yes" if subject in labels["pieces"] or subject in labels["extras"] else NONE

    return Question(subject, "present", ["yes", NONE], read)


def detail(part: str, field: str, answers: list[str]) -> Question:
    absent = None if field in ("type", "color") else NONE

    def read(labels: Item) -> str | None:
        if (piece := labels["pieces"].get(part)) is None:
            return None
        given = piece.get("trims", []) if field == "trim" else [piece.get(field)]
        return next((answer for answer in answers if answer in given), absent)

    return Question(part, field, [*answers, NONE] if absent else answers, read)


def change(occasion: str) -> Question:
    answers = [*VOCABULARY["changeTargets"], NONE]
    return Question("outfit", f"change.{occasion}", answers, lambda labels: labels["change"][occasion] or NONE)


QUESTIONS = [
    Question("outfit", "framing", [*VOCABULARY["framings"], NONE], lambda labels: labels["view"]),
    Question("outfit", "dressCode", VOCABULARY["dressCodes"], lambda labels: labels["dress_code"]),
    Question("outfit", "flaw", [*VOCABULARY["flaws"], NONE], lambda labels: labels["flaw"].replace("ok", NONE)),
    Question("outfit", "style", VOCABULARY["styles"], lambda labels: labels["style"]),
    Question("outfit", "hero", [*VOCABULARY["parts"], NONE], lambda labels: labels["hero"] or NONE),
    *map(change, OCCASIONS),
    *map(presence, [*MAIN_PARTS, *EXTRAS]),
    *(detail(part, field, answers) for part in MAIN_PARTS for field, answers in VOCABULARY["fields"][part].items()),
]
SIZES = [len(question.answers) for question in QUESTIONS]


def split(logits: Tensor) -> Readings:
    """One block of the last axis for each question."""
    return dict(zip((question.name for question in QUESTIONS), logits.split(SIZES, -1), strict=True))


def segment_of(subject: str) -> str | None:
    """Where the parser shows it."""
    return subject if subject in MAIN_PARTS else VOCABULARY["extraSegments"].get(subject)
