"""Turns Clothing Co-Parsing masks into the parser's parts."""

from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image
from scipy import ndimage

from common import CACHE, Item, data_dir, vocabulary

Mask = NDArray[np.uint8]

PART = {name: index for index, name in enumerate(vocabulary()["segments"])}
TAGS = {
    "background": "null",
    "skin": "skin",
    "hair": "hair",
    "outer": "blazer cape cardigan coat jacket suit vest",
    "top": "blouse bra hoodie intimate jumper shirt sweater sweatshirt swimwear t-shirt top",
    "bottom": "jeans leggings panties pants shorts skirt",
    "onePiece": "bodysuit dress romper",
    "legwear": "socks stockings tights",
    "shoes": "boots clogs flats heels loafers pumps sandals shoes sneakers wedges",
    "bag": "bag purse wallet",
    "hat": "hat",
    "eyewear": "glasses sunglasses",
    "scarf": "scarf",
    "belt": "belt",
    "trinket": "accessories bracelet earrings gloves necklace ring tie watch",
}
ONE_PIECES = {"minidress", "mididress", "maxidress", "gown", "jumpsuit", "traditional"}
FACE_SHARE_OF_HEIGHT = 0.098
SOME_PART = len(PART)
"""The mask value inside a silhouette, which says that a pixel is the wearer's and no more."""
OTHER_FACE = SOME_PART + 1
"""The mask value of a bystander's face, which is background to the parts."""
FACE_PARTS = [PART["face"], PART["eyewear"]]


def part_of_tags(item: Item, present: set[str]) -> dict[str, str]:
    """The tags are loose (a "dress" is often a skirt, a "vest" a tank top), so the photo's labels settle them."""
    part = {tag: name for name, tags in TAGS.items() for tag in tags.split()}
    labels, tops = item["stylist"], present & set(TAGS["top"].split())
    if labels["bottom"].endswith("skirt") and "skirt" not in present and (tops or "vest" in present):
        part["dress"] = "bottom"
    if labels["outer"] == "none":
        part |= dict.fromkeys(["vest"] if tops else TAGS["outer"].split(), "top")
    elif not present & set(TAGS["outer"].split()) and (len(tops) > 1 or "dress" in present):
        part |= dict.fromkeys(["sweater", "sweatshirt", "jumper"], "outer")
    return part


def mark_face(mask: Mask) -> None:
    """The masks call a face skin. It is the top of the highest patch of skin that touches the hair or a hat."""
    rows = np.flatnonzero(mask.any(axis=1))
    height = rows[-1] - rows[0]
    patches, _ = ndimage.label(np.isin(mask, [PART["skin"], PART["eyewear"]]))
    crown = ndimage.binary_dilation(np.isin(mask, [PART["hair"], PART["hat"]]), iterations=3)
    head = patches[: rows[0] + height // 5]
    touching = head[crown[: len(head)]] if crown.any() else head.ravel()
    candidates = np.unique(touching[touching > 0])
    if len(candidates):
        face = patches == max(candidates, key=lambda patch: np.count_nonzero(head == patch))
        face[np.flatnonzero(face.any(axis=1))[0] + round(FACE_SHARE_OF_HEIGHT * height) :] = False
        mask[face & (mask == PART["skin"])] = PART["face"]


def read_parts(item: Item, tag_names: list[str]) -> Mask:
    tags = np.asarray(Image.open(data_dir() / item["mask"]))
    part = part_of_tags(item, {tag_names[value] for value in np.unique(tags)})
    mask: Mask = np.array([PART[part[tag]] for tag in tag_names], np.uint8)[tags]
    mark_face(mask)
    return mask


def masked_items(labels: Item) -> list[Item]:
    """Leaves out masks that are blank."""
    return [item for item in labels["items"] if "mask" in item and Image.open(data_dir() / item["mask"]).getbbox()]


def silhouette_path(item: Item) -> Path:
    return CACHE / "silhouettes" / f"{Path(item['file']).stem}.png"


def read_silhouette(item: Item) -> Mask:
    mask: Mask = np.where(np.asarray(Image.open(silhouette_path(item))), SOME_PART, 0).astype(np.uint8)
    return mask


def possible_parts(item: Item) -> dict[int, list[int]]:
    """For the mask values of a silhouette, the parts that each can be, going by the photo's labels."""
    labels = item["stylist"]
    extras, one_piece = set(labels["extras"]), labels["top"] in ONE_PIECES
    worn = {
        "outer": labels["outer"] != "none",
        "top": not one_piece or labels["top"] == "traditional",
        "onePiece": one_piece,
        "bottom": labels["bottom"] != "none",
        "legwear": labels["bottom"] not in ("jeans", "pants", "joggers"),
        "shoes": labels["shoes"] not in ("unseen", "barefoot"),
        "bag": bool(extras & {"bag", "backpack"}),
        "hat": "hat" in extras or labels["top"] == "hoodie",
        "scarf": "scarf" in extras,
        "background": False,
    }
    # SAM's outline of a person often leaves out what they carry.
    outside = ["background", "bag"] if worn["bag"] else ["background"]
    return {0: [PART[name] for name in outside], SOME_PART: [PART[name] for name in PART if worn.get(name, True)]}
