"""Fixed summaries of the judge's inputs: what the encoders and the pixels say under each of the parser's segments."""

from typing import NamedTuple

import torch
from torch import Tensor
from torch.nn import functional

from common import vocabulary

SEGMENTS: list[str] = vocabulary()["segments"]
TILE_SIDE = 14
TO_XYZ = torch.tensor([[0.43395, 0.37621, 0.18984], [0.21267, 0.71515, 0.07218], [0.01776, 0.10948, 0.87276]])
TO_LAB = torch.tensor([[0.0, 116, 0], [500, -500, 0], [0, 200, -200]])
LIGHTNESS_STEPS = torch.tensor([5.0, 9, 13, 18, 24, 31, 39, 48, 57, 66, 75, 83, 90])
SHADES = torch.cartesian_prod(torch.tensor([12.0, 38, 62, 86]), *[torch.linspace(-2.4, 2.4, 7)] * 2)
SHADE_WIDTHS = torch.tensor([16, 0.55, 0.55])


class Pooled(NamedTuple):
    """All but `whole` and `tile_shades` have a row for each segment."""

    whole: Tensor
    """Each tile's pooled embedding."""
    tile_covers: Tensor
    patch_covers: Tensor
    siglip: Tensor
    dino: Tensor
    colors: Tensor
    tile_shades: Tensor
    """The pixels under each of the tiles' patches."""


def overlaps(start: Tensor, length: Tensor, cells: int) -> Tensor:
    """For each tile, the share of each row or column of patches that lies on each of the grid's."""
    edges = cells * (start[:, None] + length[:, None] * torch.linspace(0, 1, TILE_SIDE + 1))[..., None]
    cell = torch.arange(cells).float()
    shared = torch.minimum(edges[:, 1:], cell + 1) - torch.maximum(edges[:, :-1], cell)
    return shared.clamp(min=0) / (edges[:, 1:] - edges[:, :-1])


def cover_tiles(parts: Tensor, frames: Tensor) -> Tensor:
    down = overlaps(frames[:, 1], frames[:, 3], parts.shape[1])
    across = overlaps(frames[:, 0], frames[:, 2], parts.shape[2])
    return (down @ parts[:, None] @ across.transpose(1, 2)).flatten(1)


def mean_under(covers: Tensor, values: Tensor) -> Tensor:
    """Leans on the surest places, and still finds a segment that the parser barely believes in."""
    weights = covers.square()
    return weights / (weights.sum(1, keepdim=True) + 1e-9) @ values


def shade_features(pixels: Tensor) -> Tensor:
    """Each pixel as soft bins of CIELAB, which are narrow near gray, where navy, black and charcoal part."""
    linear = ((pixels.float() / 255 + 0.055) / 1.055) ** 2.4
    lab = (linear @ TO_XYZ.T + 0.0015) ** (1 / 3) @ TO_LAB.T
    lightness, tint = lab[:, :1] - 16, lab[:, 1:]
    point = torch.cat([lightness, tint * (tint.square().sum(1, keepdim=True) + 9) ** -0.25 / 3], 1)
    scaled, centers = point / SHADE_WIDTHS, SHADES / SHADE_WIDTHS
    nearness = (2 * scaled @ centers.T - centers.square().sum(1)).softmax(1)
    return torch.cat([nearness, ((lightness - LIGHTNESS_STEPS) / 2).sigmoid(), point[:, 1:]], 1)


def even_out(shades: Tensor) -> Tensor:
    """Square roots of pooled bins, so that a color's rarer shades count too."""
    return torch.cat([2 * (shades[..., : len(SHADES)] + 1e-4).sqrt(), shades[..., len(SHADES) :]], -1)


def pool(tiles: Tensor, frames: Tensor, patches: Tensor, parts: Tensor, pixels: Tensor) -> Pooled:
    tile_covers, patch_covers = cover_tiles(parts, frames), functional.avg_pool2d(parts[None], 4)[0].flatten(1)
    # One pixel for every fourth cell. An average would invent a gray that a striped shirt does not have.
    cells, shades = parts[:, ::2, ::2], shade_features(pixels[0, 1::7, 1::7].flatten(0, 1))
    return Pooled(
        whole=functional.normalize(tiles[:, 0]),
        tile_covers=tile_covers,
        patch_covers=patch_covers,
        siglip=mean_under(tile_covers, tiles[:, 1:].flatten(0, 1)),
        dino=mean_under(patch_covers, patches[1:]),
        colors=even_out(mean_under(cells.flatten(1), shades)),
        tile_shades=cover_tiles(shades.T.reshape(-1, *cells.shape[1:]), frames).T,
    )
