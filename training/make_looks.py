"""Lists the judge's examples: every photo as it is, then each outfit again as they might be taken at home."""

from random import Random

from PIL import Image, ImageOps

from common import CACHE, Item, data_dir, fold_of, open_photo, read_labels, write_json
from effects import seat, soften, vary_light

FOLDER = CACHE / "looks"
CUT_OFF = {"knee": (0.68, 0.8), "upper": (0.48, 0.56)}


def retake(item: Item, name: str, random: Random) -> Item:
    """Keeps the photo's ratings, so the judge learns that light, framing, pose and mirrors do not change them."""
    photo, labels, bottom = ImageOps.mirror(open_photo(item)), item["stylist"], 1.0
    # Only street style is framed head to toe, so only there is it known what a cut leaves.
    posable = item["source"] == "ccp" and labels["view"] == "full"
    if posable and random.random() < 0.08:
        photo = seat(photo, (0, 0, *photo.size), random.uniform(-1, 1), Image.Resampling.BICUBIC)
    elif posable and random.random() < 0.18:
        view = random.choice(["knee", "knee", "upper"])
        bottom = random.uniform(*CUT_OFF[view])
        labels = labels | {"view": view, "shoes": "unseen", "bottom": None if view == "upper" else labels["bottom"]}
    left, right, top = (random.uniform(0, most) for most in (0.05, 0.05, 0.02))
    photo = photo.crop((left * photo.width, top * photo.height, (1 - right) * photo.width, bottom * photo.height))
    if random.random() < 0.25:
        photo = soften(photo, random.uniform(0.4, 0.8))
    vary_light(photo, random).save(FOLDER / f"{name}.jpg", quality=random.randint(55, 92))
    return {"name": name, "photo": str(FOLDER / f"{name}.jpg"), "labels": labels}


def main() -> None:
    FOLDER.mkdir(parents=True, exist_ok=True)
    random = Random(0)
    # A group has no one wearer to rate, yet it is no reason to refuse a photo.
    items = [item for item in read_labels()["items"] if item["stylist"]["view"] != "group"]
    random.shuffle(items)
    looks = [
        {"name": str(index), "photo": str(data_dir() / item["file"]), "labels": item["stylist"], "fold": fold_of(item)}
        for index, item in enumerate(items)
    ]
    for index, item in enumerate(items):
        if "suits" in item["stylist"]:
            looks.append(looks[index] | retake(item, f"{index}-retake", random) | {"original": index})
    write_json(FOLDER / "index.json", looks)


if __name__ == "__main__":
    main()
