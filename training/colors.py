"""The reader of colors. It learns where a piece's true color shows, and reads both SigLIP and the pixels there."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from attention import DROPOUT, Pools, ensemble_weight
from common import FOLDS
from pooling import TILE_SIDE, even_out
from questions import MAIN_PARTS, Readings

HIDDEN = 96


class ColorReader(nn.Module):
    named: Tensor
    mean: Tensor
    scale: Tensor

    def __init__(self, sample: Tensor, shades: Tensor, named: Tensor) -> None:
        """`shades` holds some pieces' pooled pixels, and `named` the direction of each color's name among patches."""
        super().__init__()
        self.pools, count = Pools(sample, TILE_SIDE, [*MAIN_PARTS], ["color"] * len(MAIN_PARTS)), named.shape[1]
        self.register_buffer("named", named * self.pools.spread[:, None])
        self.register_buffer("mean", shades.mean(0))
        self.register_buffer("scale", 2 / (shades.std(0) + shades.std(0).mean()))
        self.weights = nn.Parameter(torch.zeros(FOLDS, 768, count))
        self.from_shades, self.from_guess = ensemble_weight(shades.shape[1], HIDDEN), ensemble_weight(count, HIDDEN)
        self.hidden_bias = nn.Parameter(torch.zeros(FOLDS, 1, HIDDEN))
        self.output = nn.Parameter(torch.zeros(FOLDS, HIDDEN, count))
        self.output_bias = nn.Parameter(torch.zeros(FOLDS, 1, len(MAIN_PARTS), count))

    def forward(self, patches: Tensor, covers: Tensor, shades: Tensor) -> Readings:
        seen, pixels = (pooled.flatten(1, 2) for pooled in self.pools(patches, covers, shades))
        guess = seen @ self.named + functional.dropout(seen, DROPOUT, self.training) @ self.weights / 4
        hidden = (even_out(pixels) - self.mean) * self.scale @ self.from_shades + 0.3 * guess @ self.from_guess
        hidden = functional.dropout(functional.gelu(hidden + self.hidden_bias), 0.1, self.training)
        logits = (guess + 3 * hidden @ self.output).view(FOLDS, len(patches), len(MAIN_PARTS), -1)
        each = (logits + 10 * self.output_bias).unbind(2)
        return {f"{part}.color": own for part, own in zip(MAIN_PARTS, each, strict=True)}
