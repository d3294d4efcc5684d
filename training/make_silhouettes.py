"""Outlines the wearer in the photos that are not street style. They have the seated and close poses that masks lack.

DETR finds the people and SAM outlines the main one. Only training runs them.
Usage: python make_silhouettes.py SHARD/SHARDS
"""

import sys

import numpy as np
import torch
from PIL import Image
from scipy import ndimage
from torch import Tensor
from transformers import DetrForObjectDetection, DetrImageProcessor, Sam2Config, Sam2Model, Sam2Processor

from common import open_photo, read_labels
from parts import silhouette_path

DETR = "facebook/detr-resnet-50", "1d5f47bd3bdd2c4bbfa585418ffe6da5028b4c0b"
SAM = "facebook/sam2.1-hiera-tiny", "de431c4043854a71d8101e17995dfe596bf101a5"
SAM_SIZE = 512
"""Half of what SAM was trained at: five times as fast, and still finer than the parser's grid."""


class Outliner:
    def __init__(self) -> None:
        self.detector = DetrForObjectDetection.from_pretrained(DETR[0], revision=DETR[1])
        size = {"shortest_edge": 384, "longest_edge": 600}
        self.detector_input = DetrImageProcessor.from_pretrained(DETR[0], revision=DETR[1], size=size)
        config = Sam2Config.from_pretrained(SAM[0], revision=SAM[1])
        config.prompt_encoder_config.image_size = SAM_SIZE
        config.vision_config.backbone_feature_sizes = [[SAM_SIZE // stride] * 2 for stride in (4, 8, 16)]
        self.sam = Sam2Model.from_pretrained(SAM[0], revision=SAM[1], config=config)
        self.sam_input = Sam2Processor.from_pretrained(SAM[0], revision=SAM[1])

    def main_person(self, photo: Image.Image) -> Tensor | None:
        """The box of the one person who is at least twice the size of any other."""
        outputs = self.detector(**self.detector_input(photo, return_tensors="pt"))
        (found,) = self.detector_input.post_process_object_detection(outputs, 0.9, [photo.size[::-1]])
        boxes: Tensor = found["boxes"][found["labels"] == self.detector.config.label2id["person"]]
        areas = (boxes[:, 2:] - boxes[:, :2]).prod(1)
        return boxes[areas.argmax()] if len(boxes) and (areas > areas.max() / 2).sum() == 1 else None

    def outline(self, photo: Image.Image, box: Tensor) -> Tensor:
        pixels = self.sam_input(photo, size={"height": SAM_SIZE, "width": SAM_SIZE}, return_tensors="pt").pixel_values
        outputs = self.sam(pixels, input_boxes=(box * SAM_SIZE / torch.tensor(photo.size * 2))[None, None])
        # Its smaller answers are single garments.
        masks = self.sam_input.post_process_masks(outputs.pred_masks, [photo.size[::-1]])[0][0]
        largest: Tensor = masks[masks.sum((1, 2)).argmax()]
        return largest


def main() -> None:
    torch.set_grad_enabled(False)
    outliner = Outliner()
    shard, shards = map(int, sys.argv[1].split("/"))
    items = [item for item in read_labels()["items"] if item["source"] != "ccp" and "suits" in item["stylist"]]
    for item in items[shard - 1 :: shards]:
        photo = open_photo(item)
        if (box := outliner.main_person(photo)) is not None:
            silhouette_path(item).parent.mkdir(parents=True, exist_ok=True)
            inside = ndimage.median_filter(outliner.outline(photo, box).numpy().astype(np.uint8), 5)
            Image.fromarray(inside > 0).save(silhouette_path(item))


if __name__ == "__main__":
    main()
