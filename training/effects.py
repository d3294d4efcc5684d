"""What happens to photos at home: poor light, a phone over the face, a soft lens, a far wall."""

from random import Random

import numpy as np
from PIL import Image, ImageDraw, ImageFilter

Bounds = tuple[float, float, float, float]


def relight(photo: Image.Image, gain: float, warmth: float = 0, noise: float = 0) -> Image.Image:
    """`warmth` 1 is a bare tungsten bulb, and a negative one is blue shade."""
    pixels = np.asarray(photo, np.float32) * gain * np.array([1, 1 - 0.14 * warmth, 1 - 0.36 * warmth], np.float32)
    if noise:
        pixels += noise * np.random.default_rng(0).standard_normal(pixels.shape, np.float32)
    return Image.fromarray(pixels.clip(0, 255).astype(np.uint8))


def vary_light(photo: Image.Image, random: Random) -> Image.Image:
    if random.random() < 0.3:
        return relight(photo, random.uniform(0.4, 0.8), random.uniform(0, 1), random.uniform(0, 5))
    return relight(photo, random.uniform(0.82, 1.18), random.uniform(-0.15, 0.25))


def soften(photo: Image.Image, scale: float) -> Image.Image:
    return photo.resize((max(8, round(photo.width * scale)), max(8, round(photo.height * scale)))).resize(photo.size)


def blur_region(photo: Image.Image, bounds: Bounds) -> Image.Image:
    box = (round(bounds[0]), round(bounds[1]), round(bounds[2]), round(bounds[3]))
    blurred = photo.copy()
    blurred.paste(photo.crop(box).filter(ImageFilter.GaussianBlur((box[2] - box[0]) / 6)), box)
    return blurred


def hold_phone(photo: Image.Image, face: Bounds, random: Random) -> Image.Image:
    left, top, right, bottom = face
    size = bottom - top
    x, y = (left + right) / 2 + size * random.uniform(-0.2, 0.2), (top + bottom) / 2 + size * random.uniform(0, 0.25)
    covered = photo.copy()
    draw = ImageDraw.Draw(covered)
    case = random.choice(["#17171a", "#17171a", "#e8e6e1", "#3b4a63", "#d9b8b4", "#8a8d91"])
    draw.rounded_rectangle((x - 0.34 * size, y - 0.62 * size, x + 0.34 * size, y + 0.62 * size), 0.1 * size, case)
    draw.ellipse((x - 0.26 * size, y - 0.54 * size, x - 0.06 * size, y - 0.34 * size), "#050505")
    return covered


def backdrop(photos: list[Image.Image], size: tuple[int, int], random: Random) -> Image.Image:
    """A random part of one of `photos`, or now and then a bare wall."""
    if random.random() < 0.15:
        shade = random.randint(150, 250)
        return Image.new("RGB", size, (shade, shade - random.randint(0, 12), shade - random.randint(0, 30)))
    photo = random.choice(photos)
    scale = min(photo.width / size[0], photo.height / size[1]) * random.uniform(0.6, 1)
    width, height = size[0] * scale, size[1] * scale
    left, top = random.uniform(0, photo.width - width), random.uniform(0, photo.height - height)
    return photo.resize(size, box=(left, top, left + width, top + height))


def seat(picture: Image.Image, figure: Bounds, turn: float, resample: Image.Resampling) -> Image.Image:
    """Folds a standing figure at the hips and knees. A `turn` of 0 points the thighs at the camera; 1 or -1, aside."""
    height = figure[3] - figure[1]
    hips, knees = round(figure[1] + 0.5 * height), round(figure[1] + 0.73 * height)
    lap, reach = hips + round((knees - hips) * 0.5), 0.75 * turn * (knees - hips)
    width, floor = picture.width, picture.height - knees + lap
    # Each band: its rows in the result, then its source rows, each with a sideways shift.
    bands = [
        ((0, hips), (0, reach / 2), (hips, reach / 2)),
        ((hips, lap), (hips, reach / 2), (knees, -reach / 2)),
        ((lap, floor), (knees, -reach / 2), (picture.height, -reach / 4)),
    ]
    mesh = [
        ((0, start, width, end), (above, top, below, bottom, width + below, bottom, width + above, top))
        for (start, end), (top, above), (bottom, below) in bands
    ]
    return picture.transform((width, floor), Image.Transform.MESH, mesh, resample)
