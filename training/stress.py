"""Measures how the finished stylist holds up: altered copies of the evaluation photos go through `rate`.

Usage: python stress.py REVIEWS.jsonl, where the file is `rate --occasion all --json` over the unaltered photos.
"""

import json
import os
import subprocess
import sys
from collections import defaultdict
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from random import Random

import numpy as np
from PIL import Image

from alterations import CUTOUTS, HOME_PHOTOS, NUDGES, Sample
from common import CACHE, ROOT, Item, is_held_out, open_photo, read_json, read_labels
from effects import backdrop
from make_scenes import Scene, read_rooms
from parts import masked_items, read_parts

FOLDER = CACHE / "stress"
PHOTOS_FOR_EACH = 30

Reviews = dict[str, list[Item]]


def by_photo(lines: Iterable[str]) -> Reviews:
    reviews: Reviews = defaultdict(list)
    for review in map(json.loads, lines):
        if "error" not in review:
            reviews[Path(review["file"]).stem].append(review)
    return reviews


def rate_all() -> Reviews:
    def rate(files: list[Path]) -> list[str]:
        command = ["npm", "run", "-s", "rate", "--", *map(str, files), "--occasion", "all", "--json"]
        alone = os.environ | {"STYLIST_THREADS": "1"}
        return subprocess.run(command, cwd=ROOT, env=alone, stdout=subprocess.PIPE, text=True).stdout.splitlines()

    files, cores = sorted(FOLDER.glob("*.jpg")), os.cpu_count() or 1
    with ThreadPoolExecutor(cores) as pool:
        lines = [line for shard in pool.map(rate, [files[start::cores] for start in range(cores)]) for line in shard]
    (FOLDER / "reviews.jsonl").write_text("\n".join(lines))
    return by_photo(lines)


def print_moves(name: str, pairs: list[tuple[list[Item], list[Item]]]) -> None:
    moves = [b["totalScore"] - a["totalScore"] for pair in pairs if all(pair) for a, b in zip(*pair, strict=True)]
    median, most = np.quantile(np.abs(moves), [0.5, 0.95])
    refused = sum(not all(pair) for pair in pairs)
    print(f"{name}: median {median:.0f}, 95% within {most:.0f}, mean {np.mean(moves):+.2f}, {refused} refused")


def print_naming(name: str, results: list[tuple[list[Item], Item]]) -> None:
    stated = [
        (details, labels["pieces"].get(details["part"], {}))
        for reviews, labels in results
        for review in reviews[:1]
        for details in (piece["details"] for piece in review["pieces"])
        if details["part"] != "extra"
    ]
    types, colors = (
        np.mean([ours[field] == theirs.get(field) for ours, theirs in stated if field in ours])
        for field in ("type", "color")
    )
    accepted = sum(bool(reviews) for reviews, _ in results)
    print(f"{name}: {accepted} of {len(results)} accepted, exactly right {types:.3f} of types, {colors:.3f} of colors")


def covers(head: list[float] | None, person: Scene) -> bool:
    """Whether a head box holds nine tenths of the face's box, and is no more than six times its size."""
    face = person.bounds("face")
    if not head or not face:
        return False
    x, y, width, height = np.array(head) * np.array(person.photo.size * 2)
    shared = max(0, min(x + width, face[2]) - max(x, face[0])) * max(0, min(y + height, face[3]) - max(y, face[1]))
    area = (face[2] - face[0]) * (face[3] - face[1])
    return bool(shared >= 0.9 * area and width * height <= 6 * area)


def main() -> None:
    FOLDER.mkdir(parents=True, exist_ok=True)
    random, training, folder = Random(1), read_labels(), Path(os.environ["TEST_PHOTOS_DIR"])
    clean = by_photo(Path(sys.argv[1]).read_text().splitlines())
    rooms = read_rooms(training)
    labels = {file: each for file, each in read_json(folder / "details.json").items() if clean[Path(file).stem]}
    chosen = {name: random.sample(sorted(labels), PHOTOS_FOR_EACH) for name in NUDGES | HOME_PHOTOS}
    for name, alter in (NUDGES | HOME_PHOTOS).items():
        for file in chosen[name]:
            photo, other = (Image.open(folder / each).convert("RGB") for each in (file, random.choice(sorted(labels))))
            sample = Sample(photo, clean[Path(file).stem][0]["headBox"], other, rooms, random)
            alter(sample).save(FOLDER / f"{name} {Path(file).stem}.jpg", quality=92)

    # Only training photos have masks to cut a person out with, and to say where the face is.
    masked = [item for item in masked_items(training) if is_held_out(item)]
    people = [Scene(open_photo(item), Image.fromarray(read_parts(item, training["mask_values"]))) for item in masked]
    for index, person in enumerate(people):
        person.photo.save(FOLDER / f"street {index}.jpg", quality=92)
        room = backdrop(rooms, person.photo.size, random)
        for name, change in CUTOUTS.items():
            change(person, room).save(FOLDER / f"{name} {index}.jpg", quality=92)

    altered = rate_all()
    for name in NUDGES:
        print_moves(name, [(clean[Path(f).stem], altered[f"{name} {Path(f).stem}"]) for f in chosen[name]])
    for name in CUTOUTS:
        print_moves(name, [(altered[f"street {i}"], altered[f"{name} {i}"]) for i in range(len(people))])
    results = {name: [(altered[f"{name} {Path(f).stem}"], labels[f]) for f in chosen[name]] for name in HOME_PHOTOS}
    for name, result in (results | {"all home photos": [row for rows in results.values() for row in rows]}).items():
        print_naming(name, result)
    heads = [covers(r[0]["headBox"], p) for i, p in enumerate(people) for r in [altered[f"street {i}"]] if r]
    print(f"head located: {sum(heads)} of {len(people)}")


if __name__ == "__main__":
    main()
