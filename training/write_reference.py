"""Runs the project's drawing through PyTorch. A server test holds onnxruntime's outputs against these."""

import json

import numpy as np
import torch
from PIL import Image
from transformers import Dinov2Model, SiglipVisionModel

from common import CACHE, ROOT
from export_encoders import DINO, DINO_MEAN, DINO_MIDDLE_LAYER, DINO_STD, SIGLIP
from parsing import Parser
from readers import GROUPS

FIXTURES = ROOT / "server/src/stylist/perception/fixtures"
TILE_TOPS = (0, 98, 196)
SAMPLES = 40


def main() -> None:
    torch.set_grad_enabled(False)
    pixels = torch.from_numpy(np.array(Image.open(FIXTURES / "drawing.png").convert("RGB")))[None]
    dino = Dinov2Model.from_pretrained(DINO["repository"], revision=DINO["revision"])
    normalized = (pixels / 255 - torch.tensor(DINO_MEAN)) / torch.tensor(DINO_STD)
    layers = dino(normalized.permute(0, 3, 1, 2), output_hidden_states=True).hidden_states
    patches = torch.cat([dino.layernorm(layers[layer][0]) for layer in (DINO_MIDDLE_LAYER, 12)], 1)

    siglip = SiglipVisionModel.from_pretrained(SIGLIP["repository"], revision=SIGLIP["revision"])
    seen = siglip(torch.cat([pixels[:, top : top + 224, :224] for top in TILE_TOPS]).permute(0, 3, 1, 2) / 127.5 - 1)
    tiles = torch.cat([seen.pooler_output[:, None], seen.last_hidden_state], 1)

    parser = Parser().eval()
    parser.load_state_dict(torch.load(CACHE / "parser.pt"))
    parts = parser(patches, pixels)
    judged = torch.load(CACHE / "judge.pt", weights_only=False)(tiles, patches, parts)

    outputs = {"patches": patches, "tiles": tiles, "parts": parts} | dict(
        zip([*GROUPS, "patterned"], judged, strict=True)
    )
    reference = {}
    for name, tensor in outputs.items():
        stride = tensor.numel() // SAMPLES + 1
        reference[name] = {"stride": stride, "values": [round(value, 4) for value in tensor.ravel()[::stride].tolist()]}
    (FIXTURES / "pytorch.json").write_text(json.dumps({"tileTops": TILE_TOPS, "outputs": reference}))


if __name__ == "__main__":
    main()
