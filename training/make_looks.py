"""Lists the judge's examples: every photo as it is, then each again with a change that should not move their marks."""

from collections.abc import Callable
from functools import partial
from random import Random

from PIL import Image, ImageOps

from common import CACHE, Item, data_dir, fold_of, is_held_out, open_photo, read_json, read_labels, write_json
from effects import backdrop, seat, soften, vary_light
from make_scenes import Scene, read_rooms
from parts import masked_items, read_parts, read_silhouette, silhouette_path

FOLDER = CACHE / "looks"
CUT_OFF = {"knee": (0.68, 0.8), "upper": (0.48, 0.56)}
FINE = 92

Retake = tuple[Image.Image, int, str | None]
"""The picture, its JPEG quality, and its framing where that changed."""


def at_home(item: Item, random: Random) -> Retake:
    photo, bottom, framing = open_photo(item), 1.0, None
    # Only street style is framed head to toe, so only there is it known what a cut leaves.
    posable = item["source"] == "ccp" and item["stylist"]["view"] == "full"
    if posable and random.random() < 0.15:
        photo = seat(photo, (0, 0, *photo.size), random.uniform(-1, 1), Image.Resampling.BICUBIC)
    elif posable and random.random() < 0.3:
        framing = random.choice(["knee", "knee", "upper"])
        bottom = random.uniform(*CUT_OFF[framing])
    left, right, top = (random.uniform(0, most) for most in (0.05, 0.05, 0.02))
    photo = photo.crop((left * photo.width, top * photo.height, (1 - right) * photo.width, bottom * photo.height))
    if random.random() < 0.25:
        photo = soften(photo, random.uniform(0.4, 0.8))
    return ImageOps.mirror(vary_light(photo, random)), random.randint(55, FINE), framing


def passed_on(item: Item, random: Random) -> Retake:
    """As a front camera and a chat app leave it."""
    return ImageOps.mirror(open_photo(item)), random.randint(50, 85), None


def retakes(labels: Item, random: Random) -> list[tuple[str, Item, Callable[[Item], Retake]]]:
    rooms, rated = read_rooms(labels), [item for item in labels["items"] if "suits" in item["stylist"]]
    # `stress.py` measures fairness on the masks that are held out.
    masked = [item for item in masked_items(labels) if "suits" in item["stylist"] and not is_held_out(item)]
    outlined = [item for item in rated if silhouette_path(item).exists()]
    empty = [item for item in labels["items"] if item["source"] == "coco" and item["stylist"]["view"] == "none"]

    def scene(item: Item) -> Scene:
        mask = read_parts(item, labels["mask_values"]) if "mask" in item else read_silhouette(item)
        return Scene(open_photo(item), Image.fromarray(mask))

    def skin(item: Item) -> Retake:
        return scene(item).with_skin(random.uniform(0.38, 0.68), random.uniform(0, 0.45)), FINE, None

    def room(item: Item) -> Retake:
        person = scene(item)
        return person.against(backdrop(rooms, person.photo.size, random)), FINE, None

    def width(item: Item) -> Retake:
        photo = open_photo(item)
        return ImageOps.mirror(photo.resize((round(photo.width * random.uniform(1.15, 1.4)), photo.height))), FINE, None

    kinds: list[tuple[str, list[Item], Callable[[Item], Retake]]] = [
        ("home", random.sample(rated, 520) + empty, lambda item: at_home(item, random)),
        ("skin", random.sample(masked, 240), skin),
        ("room", random.sample(masked, 230) + random.sample(outlined, 70), room),
        ("width", random.sample(rated, 200), width),
    ]
    return [(kind, item, take) for kind, items, take in kinds for item in items]


def main() -> None:
    FOLDER.mkdir(parents=True, exist_ok=True)
    random, labels, details = Random(0), read_labels(), read_json(data_dir() / "details.json")
    # A group has no one wearer to rate, yet it is no reason to refuse a photo.
    items = [item for item in labels["items"] if item["stylist"]["view"] != "group"]
    random.shuffle(items)
    originals = {
        item["file"]: {
            "name": str(index),
            "file": item["file"],
            "photo": str(data_dir() / item["file"]),
            "source": "recent" if item.get("recent") else item["source"],
            "labels": item["stylist"] | details.get(item["file"], {}),
            "fold": fold_of(item),
        }
        for index, item in enumerate(items)
    }
    looks, planned = list(originals.values()), retakes(labels, random)
    planned = random.sample(planned, len(planned))
    mirrored = {item["file"] for kind, item, _ in planned if kind in ("home", "width")}
    others = [item for item in items if "suits" in item["stylist"] and item["file"] not in mirrored]
    planned += [("copy", item, partial(passed_on, random=random)) for item in others]
    for kind, item, take in planned:
        original = originals[item["file"]]
        name, (photo, quality, framing) = f"{original['name']}-{kind}", take(item)
        photo.save(FOLDER / f"{name}.jpg", quality=quality)
        changes = {"name": name, "photo": str(FOLDER / f"{name}.jpg"), "original": original["name"], "retake": kind}
        looks.append(original | changes | {"cutOff": framing})
    write_json(FOLDER / "index.json", looks)


if __name__ == "__main__":
    main()
