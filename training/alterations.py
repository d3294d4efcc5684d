"""The changes that `stress.py` makes to a photo."""

from collections.abc import Callable
from dataclasses import dataclass
from io import BytesIO
from random import Random

from PIL import Image, ImageOps

from effects import Bounds, backdrop, blur_region, hold_phone, relight, seat
from make_scenes import Scene


@dataclass
class Sample:
    photo: Image.Image
    head: list[float] | None
    other_person: Image.Image
    rooms: list[Image.Image]
    random: Random

    @property
    def face(self) -> Bounds:
        """The lower middle of the head box."""
        x, y, across, down = self.head or (0.45, 0.05, 0.1, 0.1)
        width, height = self.photo.size
        return (x + 0.2 * across) * width, (y + 0.27 * down) * height, (x + 0.8 * across) * width, (y + down) * height


def recompress(sample: Sample) -> Image.Image:
    saved = BytesIO()
    sample.photo.save(saved, "JPEG", quality=60)
    return Image.open(saved)


def trim(sample: Sample) -> Image.Image:
    return ImageOps.crop(sample.photo, (round(sample.photo.width * 0.025), round(sample.photo.height * 0.025)))


def in_room(sample: Sample, size: tuple[int, int], share: float, beside: float = 0) -> Image.Image:
    """Stands the whole photo anywhere in a cluttered room, with a smaller person `beside` it."""
    room = backdrop(sample.rooms, size, sample.random)
    photo = ImageOps.contain(sample.photo, (round(size[0] * (0.6 if beside else 1)), round(size[1] * share)))
    if beside:
        other = ImageOps.contain(sample.other_person, (round(size[0] * 0.4), round(photo.height * beside)))
        room.paste(other, (0, (size[1] - other.height) // 2))
    left = sample.random.randint(round(size[0] * 0.4) if beside else 0, size[0] - photo.width)
    room.paste(photo, (left, sample.random.randint(0, size[1] - photo.height)))
    return room


def sit_down(sample: Sample) -> Image.Image:
    """Takes the wearer to fill the photo from their head down."""
    figure = (0, sample.face[1], *sample.photo.size)
    return seat(sample.photo, figure, sample.random.uniform(-1, 1), Image.Resampling.BICUBIC)


Alterations = dict[str, Callable[[Sample], Image.Image]]

NUDGES: Alterations = {
    "mirrored": lambda s: ImageOps.mirror(s.photo),
    "recompressed": recompress,
    "cropped": trim,
    "more or less light": lambda s: relight(s.photo, s.random.choice([0.85, 1.15])),
    "face hidden": lambda s: s.random.choice([blur_region(s.photo, s.face), hold_phone(s.photo, s.face, s.random)]),
}

HOME_PHOTOS: Alterations = {
    "mirror selfie": lambda s: ImageOps.expand(ImageOps.mirror(hold_phone(s.photo, s.face, s.random)), 36, "#4a3626"),
    "dim and warm": lambda s: relight(s.photo, 0.5, 0.8, 4),
    "seated": sit_down,
    "small in clutter": lambda s: in_room(s, (960, 1280), 0.42),
    "landscape with a bystander": lambda s: in_room(s, (1280, 720), 0.95, beside=0.65),
}

CUTOUTS: dict[str, Callable[[Scene, Image.Image], Image.Image]] = {
    "background swapped": lambda person, room: person.against(room),
    "deeper skin": lambda person, _: person.with_skin(0.5, 0.3),
    "a quarter wider": lambda person, _: person.photo.resize((person.photo.width * 5 // 4, person.photo.height)),
}
