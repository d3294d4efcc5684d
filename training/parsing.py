"""The parser: DINOv2's patches and the pixels in, a probability for each part at every fourth pixel out.

One more output marks every face, whether or not it is the wearer's.
"""

import torch
from torch import Tensor, nn
from torch.nn import functional

from parts import PART

CELLS_PER_PATCH = 4
WIDTH, DETAIL, KINSHIP = 112, 20, 48


def mixer() -> nn.Module:
    return nn.Sequential(
        nn.Conv2d(WIDTH, WIDTH, 5, padding=2, groups=WIDTH),
        nn.GroupNorm(1, WIDTH),
        nn.Conv2d(WIDTH, 2 * WIDTH, 1),
        nn.GELU(),
        nn.Conv2d(2 * WIDTH, WIDTH, 1),
    )


class Kinship(nn.Module):
    """Lets patches that look alike agree, such as the two sides of an open coat."""

    def __init__(self) -> None:
        super().__init__()
        self.key = nn.Sequential(nn.Linear(WIDTH + 3, KINSHIP), nn.LayerNorm(KINSHIP))
        self.value = nn.Sequential(nn.LayerNorm(WIDTH), nn.Linear(WIDTH, WIDTH))

    def forward(self, x: Tensor, colors: Tensor) -> Tensor:
        patches, shades = (each.flatten(2).transpose(1, 2) for each in (x, colors))
        keys = self.key(torch.cat([patches, 4 * shades], 2))[:, None]
        shared = functional.scaled_dot_product_attention(keys, keys, self.value(patches)[:, None])[:, 0]
        return shared.transpose(1, 2).reshape(x.shape)


class Parser(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.reduce = nn.Linear(768, WIDTH)
        self.summary = nn.Linear(768, WIDTH)
        self.mixers = nn.ModuleList(mixer() for _ in range(3))
        self.kinship = Kinship()
        self.coarse = nn.Conv2d(WIDTH, len(PART) + 1, 1)
        self.spread = nn.Sequential(nn.Conv2d(WIDTH, DETAIL * CELLS_PER_PATCH**2, 1), nn.PixelShuffle(CELLS_PER_PATCH))
        self.edges = nn.Conv2d(3, DETAIL, 3, padding=1)
        self.fine = nn.Sequential(
            nn.ReLU(), nn.Conv2d(DETAIL, DETAIL, 3, padding=1), nn.ReLU(), nn.Conv2d(DETAIL, len(PART) + 1, 1)
        )

    def logits(self, tokens: Tensor, colors: Tensor) -> tuple[Tensor, Tensor]:
        rows, columns = colors.shape[2] // CELLS_PER_PATCH, colors.shape[3] // CELLS_PER_PATCH
        x = (self.reduce(tokens[:, 1:] / 2) + self.summary(tokens[:, :1] / 8)).view(-1, rows, columns, WIDTH)
        x = x.permute(0, 3, 1, 2)
        for block in self.mixers[:-1]:
            x = x + block(x)
        x = x + self.kinship(x, functional.avg_pool2d(colors, CELLS_PER_PATCH))
        x = x + self.mixers[-1](x)
        coarse: Tensor = functional.interpolate(self.coarse(x), scale_factor=CELLS_PER_PATCH, mode="bilinear")
        fine: Tensor = self.fine(self.spread(x) + self.edges(colors))
        logits = coarse + fine
        return logits[:, :-1], logits[:, -1]

    def forward(self, tokens: Tensor, pixels: Tensor) -> tuple[Tensor, Tensor]:
        parts, faces = self.logits(tokens[None], cell_colors(pixels))
        return parts[0].softmax(0), faces[0].sigmoid()


def cell_colors(pixels: Tensor) -> Tensor:
    colors = pixels.permute(0, 3, 1, 2).float() / 64 - 2
    return functional.avg_pool2d(functional.interpolate(colors, scale_factor=2), 28 // CELLS_PER_PATCH)
