"""The reader of single pieces. One network serves every part, so a skirt teaches it about a jacket's color."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from attention import ensemble_weight
from common import FOLDS
from looks import Looks
from pooling import SEGMENTS, Pooled
from questions import MAIN_PARTS, QUESTIONS, UNLABELED, Readings

COLORED_EXTRAS = ["hat", "scarf", "belt", "legwear"]
"""No label gives their colors, so they are read as a garment's would be."""
SUBJECTS = [*MAIN_PARTS, *COLORED_EXTRAS]
ROWS = [SEGMENTS.index(subject) for subject in SUBJECTS]
DETAILS = [question for question in QUESTIONS if question.subject in MAIN_PARTS and question.field != "present"]
WORDS = sorted({(question.field, answer) for question in DETAILS for answer in question.answers})
COLUMNS = {
    question.name: [WORDS.index((question.field, answer)) for answer in question.answers] for question in DETAILS
}
COLUMNS |= {f"{extra}.color": COLUMNS["top.color"] for extra in COLORED_EXTRAS}
HIDDEN, BATCH = 192, 128
COLOR_GAIN, DINO_GAIN = 2.0, 0.6
DROPOUT = 0.3


def describe(pooled: Pooled) -> Tensor:
    """Photo, subject, feature."""
    return torch.cat([pooled.siglip[:, ROWS], pooled.dino[:, ROWS], pooled.colors[:, ROWS]], 2)


class PieceReader(nn.Module):
    mean: Tensor
    scale: Tensor

    def __init__(self, worn: Tensor) -> None:
        """`worn` is piece, feature."""
        super().__init__()
        siglip, dino, colors = worn.std(0).split([768, 768, worn.shape[1] - 2 * 768])
        self.register_buffer("mean", worn.mean(0))
        self.register_buffer("scale", torch.cat([1 / siglip, DINO_GAIN / dino, COLOR_GAIN / (colors + colors.mean())]))
        self.hidden = ensemble_weight(worn.shape[1], HIDDEN)
        self.hidden_bias = nn.Parameter(torch.zeros(FOLDS, len(SUBJECTS), HIDDEN))
        self.output = nn.Parameter(torch.zeros(FOLDS, HIDDEN, len(WORDS)))
        self.output_bias = nn.Parameter(torch.zeros(FOLDS, len(SUBJECTS), len(WORDS)))

    def logits(self, features: Tensor, subjects: Tensor) -> Tensor:
        """Returns fold, piece, word."""
        features = functional.dropout((features - self.mean) * self.scale, DROPOUT, self.training)
        hidden = functional.gelu(features @ self.hidden + self.hidden_bias[:, subjects])
        return functional.dropout(hidden, 0.2, self.training) @ self.output + 5 * self.output_bias[:, subjects]

    def forward(self, pooled: Pooled) -> Readings:
        features = describe(pooled)
        logits = self.logits(features.flatten(0, 1), torch.arange(len(SUBJECTS)).repeat(len(features)))
        logits = logits.view(FOLDS, len(features), len(SUBJECTS), -1)
        return {name: logits[:, :, SUBJECTS.index(name.split(".")[0])][..., words] for name, words in COLUMNS.items()}


def fit_pieces(looks: Looks, epochs: int = 10, rate: float = 2e-3, decay: float = 0.5) -> PieceReader:
    answers = {question.name: column for question, column in zip(QUESTIONS, looks.answers.T, strict=True)}
    fields = sorted({field for field, _ in WORDS})
    # Look, part, field: the right word. Part, field, word: 0 where it is one of that question's answers.
    truth = torch.full((len(looks.fold), len(MAIN_PARTS), len(fields)), UNLABELED)
    allowed = torch.full((len(MAIN_PARTS), len(fields), len(WORDS)), -1e4)
    for question in DETAILS:
        part, field = MAIN_PARTS.index(question.subject), fields.index(question.field)
        words, given = torch.tensor(COLUMNS[question.name]), answers[question.name]
        truth[:, part, field] = torch.where(given == UNLABELED, UNLABELED, words[given.clamp(min=0)])
        allowed[part, field, words] = 0
    rows, parts = (truth != UNLABELED).any(2).nonzero().T
    features = describe(looks.pooled)[rows, parts]
    sizes = [sum(own == field for own, _ in WORDS) for field in fields]
    allowed = allowed.amax(1)

    reader = PieceReader(features)
    optimizer = torch.optim.AdamW(reader.parameters(), weight_decay=decay, fused=True)
    steps = [batch for _ in range(epochs) for batch in torch.randperm(len(rows)).chunk(len(rows) // BATCH)]
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, rate, total_steps=len(steps), pct_start=0.15)
    for batch in steps:
        logits = reader.logits(features[batch], parts[batch]) + allowed[parts[batch]]
        chances = torch.cat([block.log_softmax(2) for block in logits.split(sizes, 2)], 2)
        right = truth[rows[batch], parts[batch]]
        losses = -(chances.gather(2, right.clamp(min=0).expand(FOLDS, -1, -1)) * (right != UNLABELED)).sum(2)
        optimizer.zero_grad()
        (losses * (looks.fold[rows[batch]] != torch.arange(FOLDS)[:, None])).mean().backward()
        optimizer.step()
        schedule.step()
    reader.eval().requires_grad_(False)
    return reader
