"""Writes the parser's examples: masked photos reframed, relit, and pasted into other rooms among bystanders."""

from dataclasses import dataclass
from random import Random

import numpy as np
from PIL import Image, ImageFilter, ImageOps

from common import CACHE, Item, is_held_out, open_photo, read_labels, write_json
from effects import Bounds, backdrop, blur_region, hold_phone, relight, seat, soften, vary_light
from parts import (
    FACE_PARTS,
    OTHER_FACE,
    PART,
    masked_items,
    possible_parts,
    read_parts,
    read_silhouette,
    silhouette_path,
)

FOLDER = CACHE / "scenes"
CANVASES = [(540, 720), (540, 720), (420, 746), (800, 600), (880, 496), (640, 640)]


@dataclass
class Scene:
    photo: Image.Image
    mask: Image.Image
    staged: bool = False
    """Everyone in it was put there, so no face is unlabeled."""

    def crop(self, bounds: Bounds) -> "Scene":
        left, top, right, bottom = bounds
        inside = (max(left, 0), max(top, 0), min(right, self.photo.width), min(bottom, self.photo.height))
        return Scene(self.photo.crop(inside), self.mask.crop(inside))

    def bounds(self, *parts: str) -> Bounds | None:
        chosen = np.isin(np.asarray(self.mask), [PART[part] for part in parts])
        return Image.fromarray(chosen if parts else ~np.isin(np.asarray(self.mask), [0, OTHER_FACE])).getbbox()

    def cutout(self) -> Image.Image:
        return self.mask.point(lambda part: 255 * (part > 0)).filter(ImageFilter.GaussianBlur(0.8))

    def against(self, room: Image.Image) -> Image.Image:
        return Image.composite(self.photo, room, self.cutout())

    def with_skin(self, gain: float, warmth: float) -> Image.Image:
        skin = self.mask.point(lambda part: 255 * (part in (PART["skin"], PART["face"])))
        return Image.composite(relight(self.photo, gain, warmth), self.photo, skin.filter(ImageFilter.GaussianBlur(1)))


def read_rooms(labels: Item) -> list[Image.Image]:
    """Photos with nobody in them."""
    return [open_photo(i) for i in labels["items"] if i["source"] == "coco" and i["stylist"]["view"] == "none"]


def pose(scene: Scene, random: Random, tilt: float) -> Scene:
    photo, mask, face = scene.photo, scene.mask, scene.bounds("face")
    if face and random.random() < 0.25:
        photo = hold_phone(photo, face, random) if random.random() < 0.7 else blur_region(photo, face)
    if random.random() < 0.5:
        photo, mask = ImageOps.mirror(photo), ImageOps.mirror(mask)
    angle = random.gauss(0, tilt)
    return Scene(photo.rotate(angle, Image.Resampling.BICUBIC, fillcolor="gray"), mask.rotate(angle))


def sit(scene: Scene, random: Random, chance: float) -> Scene:
    if random.random() >= chance:
        return scene
    figure, turn = scene.bounds() or (0, 0, 1, 1), random.uniform(-1, 1)
    return Scene(
        seat(scene.photo, figure, turn, Image.Resampling.BICUBIC),
        seat(scene.mask, figure, turn, Image.Resampling.NEAREST),
    )


def zoom(scene: Scene, random: Random) -> Scene:
    """Cuts off the legs, and sometimes the head or everything but the head."""
    left, top, right, bottom = scene.bounds() or (0, 0, 1, 1)
    face, height = scene.bounds("face"), bottom - top
    if face and random.random() < 0.25:
        x, y, reach = (face[0] + face[2]) / 2, (face[1] + face[3]) / 2, height * random.uniform(0.08, 0.16)
        return scene.crop((x - reach, y - reach, x + reach, y + reach))
    start = top + height * (0.15 if random.random() < 0.15 else random.uniform(-0.1, 0.02))
    end = top + height * random.uniform(0.42, 0.88)
    reach = (end - start) * random.uniform(0.3, 0.75)
    return scene.crop(((left + right) / 2 - reach, start, (left + right) / 2 + reach, end))


def place(canvas: Scene, person: Scene, x: float, height: float, random: Random, *, wearer: bool) -> None:
    person = person.crop(person.bounds() or (0, 0, 1, 1))
    # A wider figure stands in for the builds and poses that street style lacks.
    size = (round(height * person.photo.width / person.photo.height * random.uniform(0.95, 1.45)), round(height))
    person = Scene(person.photo.resize(size), person.mask.resize(size, Image.Resampling.NEAREST))
    corner = (round(x - size[0] / 2), round(max(0, canvas.photo.height - height) * random.uniform(0.2, 1)))
    canvas.photo.paste(person.photo, corner, person.cutout())
    mask = person.mask if wearer else person.mask.point(lambda part: OTHER_FACE * (part in FACE_PARTS))
    canvas.mask.paste(mask, corner, person.mask.point(lambda part: 255 * (part > 0)))


def stage(wearer: Scene, others: list[Scene], rooms: list[Image.Image], random: Random, least: float) -> Scene:
    size = random.choice(CANVASES)
    canvas = Scene(backdrop(rooms, size, random), Image.new("L", size), staged=True)
    height, x = size[1] * random.uniform(least, least + 0.5), size[0] * random.uniform(0.22, 0.78)
    for side in random.sample([-1, 1], random.choice([0, 0, 1, 2])):
        beside = x + side * height * random.uniform(0.22, 0.6)
        place(canvas, random.choice(others), beside, height * random.uniform(0.4, 0.8), random, wearer=False)
    place(canvas, wearer, x, height, random, wearer=True)
    return canvas


def line_up(people: list[Scene], rooms: list[Image.Image], random: Random, *, all_wearers: bool) -> Scene:
    """People of one size, shoulder to shoulder. From afar none is the wearer; from close, the one in the middle is."""
    size = random.choice(CANVASES)
    canvas = Scene(backdrop(rooms, size, random), Image.new("L", size), staged=True)
    height, x = size[1] * random.uniform(0.65, 1.3), size[0] * random.uniform(0.35, 0.65)
    for other, side in zip(people[1:], random.sample([-1, 1], 2), strict=False):
        beside = x + side * height * random.uniform(0.19, 0.36)
        place(canvas, other, beside, height * random.uniform(0.9, 1.08), random, wearer=all_wearers)
    place(canvas, people[0], x, height, random, wearer=True)
    return canvas


def close_region(scene: Scene, random: Random) -> list[float]:
    """The wearer's box, as loosely as the wide view finds it."""
    width, height = scene.photo.size
    left, top, right, bottom = scene.bounds() or (0, 0, width, height)
    across, down = right - left, bottom - top
    left, right = max(0, left - across * random.uniform(0, 0.25)), min(width, right + across * random.uniform(0, 0.25))
    top, bottom = max(0, top - down * random.uniform(0, 0.1)), min(height, bottom + down * random.uniform(0, 0.1))
    return [left / width, top / height, (right - left) / width, (bottom - top) / height]


def save(scene: Scene, name: str, item: Item, views: list[str], random: Random) -> list[Item]:
    photo = soften(scene.photo, random.uniform(0.4, 0.8)) if random.random() < 0.15 else scene.photo
    vary_light(photo, random).save(FOLDER / f"{name}.jpg", quality=random.randint(65, 95))
    scene.mask.save(FOLDER / f"{name}.png")
    regions = {"wide": [0, 0, 1, 1], "close": close_region(scene, random)}
    possible = possible_parts(item) if silhouette_path(item).exists() else {}
    shared = {"name": name, "heldOut": is_held_out(item), "possible": possible, "staged": scene.staged}
    return [shared | {"view": view, "region": regions[view]} for view in views]


def main() -> None:
    FOLDER.mkdir(parents=True, exist_ok=True)
    random, labels = Random(0), read_labels()
    masked = masked_items(labels)
    people = [Scene(open_photo(item), Image.fromarray(read_parts(item, labels["mask_values"]))) for item in masked]
    empty = [item for item in labels["items"] if item["stylist"]["view"] == "none"]
    rooms = read_rooms(labels)
    examples = []
    for index, (item, person) in enumerate(zip(masked, people, strict=True)):
        scenes = {
            "plain": (pose(person, random, 2), ["close", "wide"][: 1 + index % 2]),
            "zoom": (zoom(pose(person, random, 5), random), ["wide", "close"]),
            "near": (stage(pose(sit(person, random, 0.4), random, 10), people, rooms, random, 0.7), ["wide", "close"]),
            "far": (stage(pose(sit(person, random, 0.25), random, 6), people, rooms, random, 0.22), ["wide"]),
        }
        company = [pose(each, random, 3) for each in [person, *random.sample(people, random.choice([1, 1, 2]))]]
        view = "close" if index % 3 else "wide"
        scenes["company"] = (line_up(company, rooms, random, all_wearers=view == "wide"), [view])
        for kind, (scene, views) in scenes.items():
            examples += save(scene, f"{index}-{kind}", item, views, random)
    for index, item in enumerate(item for item in labels["items"] if silhouette_path(item).exists()):
        person = Scene(open_photo(item), Image.fromarray(read_silhouette(item)))
        examples += save(pose(person, random, 3), f"{index}-outlined", item, ["wide", "close"], random)
        if item["stylist"]["view"] == "full" and index % 2:
            scene = stage(pose(person, random, 8), people, rooms, random, 0.4)
            examples += save(scene, f"{index}-outlined-staged", item, ["wide", "close"], random)
    for index, item in enumerate(empty):
        photo = open_photo(item)
        examples += save(Scene(photo, Image.new("L", photo.size), True), f"{index}-empty", item, ["wide"], random)
    write_json(FOLDER / "index.json", examples)


if __name__ == "__main__":
    main()
