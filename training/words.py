"""What SigLIP's text encoder knows about clothes. Only training runs it."""

from functools import cache
from typing import Any

import torch
from torch import Tensor, nn
from torch.nn import functional
from transformers import AutoTokenizer, SiglipTextModel, SiglipVisionModel

from export_encoders import SIGLIP
from pooling import Pooled
from questions import QUESTIONS, VOCABULARY, Readings

NOUNS: dict[str, str] = VOCABULARY["nouns"]
TILE_OF = {"outer": 1, "top": 1, "onePiece": 0, "bottom": 0, "shoes": 2, "bag": 0}
LOGIT_SCALE = 100
QUALITIES = """elegant, sloppy, well-tailored, ill-fitting, baggy, tight, chic, frumpy, minimalist, clashing,
color-coordinated, monochrome, colorful, casual, formal, office, party, date night, travel, comfortable, costume,
eccentric, polished, boring, stylish, sporty, wrinkled, oversized, classic, glamorous, everyday, professional,
mismatched, well-accessorized"""
OTHER_THINGS = """cat, dog, bird, horse, cow, bear, teddy bear, doll, statue, plate of food, cake, plant, chair, sofa,
bed, car, motorcycle, fire hydrant, toilet, vase, document, phone screen, shirt laid flat, coat on a hanger,
pet in a costume"""
DRESS_CODES = {
    "black-tie": "a tuxedo, a dinner jacket and bow tie, an evening gown, a ball gown, a floor-length formal dress",
    "cultural-formal": """a sari, a lehenga, a sherwani, a kimono, a hanbok, a qipao, hanfu, an ao dai, an agbada,
a kente robe, an embroidered kaftan, a kilt and jacket, traditional ceremonial dress""",
    "business": "a business suit, office clothes",
    "smart-casual": "a blazer and pants, a coat and scarf, a blouse and skirt, a shirt and chinos, a day dress",
    "casual": "a t-shirt and jeans, a sweater, a sundress, a boho maxi dress, a cardigan, streetwear, shorts, a jacket",
    "party": "a cocktail dress, a mini dress and heels, a runway outfit",
    "athletic": "gym clothes, a tracksuit",
    "lounge": "pajamas, a bathrobe",
}
SPELLED_OUT = {
    "lightblue": "light blue",
    "multi": "multicolored",
    "camel": "tan camel",
    "navy": "navy blue",
    "charcoal": "dark gray",
    "olive": "olive green",
    "stripe": "striped",
    "check": "plaid checked",
    "animal": "leopard print",
    "dots": "polka dot",
    "graphic": "graphic logo print",
    "camo": "camouflage",
    "print": "patterned print",
    "ripped": "ripped distressed",
    "ruffle": "ruffled",
    "embellished": "embroidered beaded",
    "none": "plain",
}
PATCH_SCALE = 4.5
SOURCE = {"pretrained_model_name_or_path": SIGLIP["repository"], "revision": SIGLIP["revision"]}


def listed(text: str) -> list[str]:
    return [each.strip() for each in text.split(",")]


WEARERS = [
    f"a photo of a {who} wearing {what}"
    for who in ("person", "woman", "man")
    for what in ("an outfit", "a dress", "a jacket")
] + [f"a photo of a person {pose}" for pose in ("sitting down", "in a wheelchair", "seen from behind")]
NOT_WEARERS = [f"a photo of a {thing}" for thing in listed(OTHER_THINGS)]


@cache
def text_encoder() -> tuple[Any, Any]:
    return AutoTokenizer.from_pretrained(**SOURCE), SiglipTextModel.from_pretrained(**SOURCE)


def embed(phrases: list[str]) -> Tensor:
    tokenizer, model = text_encoder()
    with torch.no_grad():
        tokens = tokenizer(phrases, padding="max_length", max_length=64, return_tensors="pt")
        return functional.normalize(model(**tokens).pooler_output)


def wearing(things: list[str]) -> Tensor:
    return embed([f"a person wearing {thing}" for thing in things])


def style_words() -> Tensor:
    """Directions that get extra weight when outfits are compared."""
    qualities = embed([f"a {quality} outfit" for quality in listed(QUALITIES)])
    return torch.cat([wearing(list(NOUNS.values())), qualities])


def patch_words(field: str) -> Tensor:
    """Feature, answer: each answer's words, carried back through SigLIP's pooling so that they apply to patches."""
    answers = next(question.answers for question in QUESTIONS if question.field == field)
    things = "shirt", "pants", "dress", "shoes"
    words = embed([f"{SPELLED_OUT.get(answer, answer)} {thing}" for answer in answers for thing in things])
    words = functional.normalize(words.view(len(answers), len(things), -1).sum(1))
    head = SiglipVisionModel.from_pretrained(**SOURCE).requires_grad_(False).head.attention
    directions: Tensor = (words - words.mean(0)) @ head.out_proj.weight @ head.in_proj_weight[2 * 768 :]
    return PATCH_SCALE * directions.T


class WordReader(nn.Module):
    """Asks SigLIP outright, about what training has too few photos of: kimonos, tuxedos, pets and coat hangers."""

    def __init__(self) -> None:
        super().__init__()
        self.codes = nn.ParameterList(wearing(listed(DRESS_CODES[code])) for code in VOCABULARY["dressCodes"])
        self.types = nn.ParameterList(
            wearing([NOUNS[each] for each in VOCABULARY["fields"][part]["type"]]) for part in TILE_OF
        )
        self.styles = nn.Parameter(embed([f"a person in a {style} style outfit" for style in VOCABULARY["styles"]]))
        self.wearers, self.others = nn.Parameter(embed(WEARERS)), nn.Parameter(embed(NOT_WEARERS))
        self.requires_grad_(False)

    def doubt(self, pooled: Pooled) -> Tensor:
        """How much more the figure looks like some other thing than like a person."""
        whole = pooled.whole[:, 0]
        return LOGIT_SCALE * ((whole @ self.others.T).amax(1) - (whole @ self.wearers.T).amax(1))

    def forward(self, pooled: Pooled) -> Readings:
        codes = LOGIT_SCALE * torch.stack([(pooled.whole[:, 0] @ words.T).amax(1) for words in self.codes], 1)
        traditional = codes.log_softmax(1)[:, VOCABULARY["dressCodes"].index("cultural-formal"), None]
        readings = {"outfit.dressCode": codes - codes.mean(1, keepdim=True)}
        readings["outfit.style"] = LOGIT_SCALE * pooled.whole[:, :2].mean(1) @ (self.styles - self.styles.mean(0)).T
        for (part, tile), words in zip(TILE_OF.items(), self.types, strict=True):
            readings[f"{part}.type"] = LOGIT_SCALE * pooled.whole[:, tile] @ (words - words.mean(0)).T
        for name, answers in (
            ("outfit.style", VOCABULARY["styles"]),
            ("onePiece.type", VOCABULARY["fields"]["onePiece"]["type"]),
        ):
            is_traditional = torch.tensor([answer == "traditional" for answer in answers])
            readings[name] = readings[name] + traditional * is_traditional
        return readings
