"""What SigLIP's text encoder knows about clothes. Only training runs it."""

import torch
from torch import Tensor
from torch.nn import functional
from transformers import AutoTokenizer, SiglipTextModel

from export_encoders import SIGLIP

GARMENTS = """blazer, suit, long coat, trench coat, puffer jacket, fur coat, leather jacket, denim jacket,
casual jacket, cardigan, vest, cape, t-shirt, button-up shirt, blouse, sweater, hoodie, tank top, polo shirt,
mini dress, midi dress, maxi dress, evening gown, jumpsuit, traditional ethnic dress, sari, jeans, trousers, leggings,
sweatpants, shorts, mini skirt, midi skirt, maxi skirt, sneakers, loafers, oxford shoes, high heels, boots,
ballet flats, flat sandals, handbag, backpack, hat, scarf, necktie, belt, necklace, watch, tuxedo, cocktail dress,
pajamas, gym clothes"""
QUALITIES = """elegant, sloppy, well-tailored, ill-fitting, baggy, tight, chic, frumpy, minimalist, clashing,
color-coordinated, monochrome, colorful, casual, formal, office, party, date night, travel, comfortable, costume,
eccentric, polished, boring, stylish, sporty, wrinkled, oversized, classic, glamorous, everyday, professional,
mismatched, well-accessorized"""
OTHER_THINGS = """cat, dog, bird, horse, cow, bear, teddy bear, doll, statue, plate of food, cake, plant, chair, sofa,
bed, car, motorcycle, fire hydrant, toilet, vase, document, phone screen, shirt laid flat, coat on a hanger"""

WEARERS = [
    f"a photo of a {who} wearing {what}"
    for who in ("person", "woman", "man")
    for what in ("an outfit", "a dress", "a jacket")
]
NOT_WEARERS = [f"a photo of a {thing.strip()}" for thing in OTHER_THINGS.split(",")]


def embed(phrases: list[str]) -> Tensor:
    tokenizer = AutoTokenizer.from_pretrained(SIGLIP["repository"], revision=SIGLIP["revision"])
    model = SiglipTextModel.from_pretrained(SIGLIP["repository"], revision=SIGLIP["revision"])
    with torch.no_grad():
        return model(**tokenizer(phrases, padding="max_length", max_length=64, return_tensors="pt")).pooler_output


def word_directions() -> Tensor:
    """Directions that get extra weight when outfits are compared."""
    phrases = [f"a person wearing {garment.strip()}" for garment in GARMENTS.split(",")]
    embeddings = embed(phrases + [f"a {quality.strip()} outfit" for quality in QUALITIES.split(",")])
    return functional.normalize(embeddings - embeddings.mean(0))
