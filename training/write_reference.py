"""Runs the project's drawing through PyTorch. A server test holds onnxruntime's outputs against these."""

import json

import numpy as np
import torch
from PIL import Image
from torch import Tensor
from transformers import Dinov2Model, SiglipVisionModel

from common import CACHE, ROOT, vocabulary
from export_encoders import DINO, DINO_MEAN, DINO_MIDDLE_LAYER, DINO_STD, SIGLIP, SIGLIP_REGISTERS
from parsing import Parser

FIXTURES = ROOT / "server/src/stylist/perception/fixtures"
TILE_TOPS = (0, 98, 196)
SAMPLES, ENCODER_SAMPLES = 40, 500


def share_backdrop(embeddings: Tensor, tiles: Tensor) -> Tensor:
    """What the exported graph's skipping amounts to: in each half row, blank patches all copy the first."""
    gaps = (tiles.float() - vocabulary()["backdropGray"]).abs().view(-1, 14, 16, 14, 48).mean((2, 4)).flatten(1)
    for patches, own in zip(embeddings, gaps, strict=True):
        for half in torch.arange(196).split(7):
            blank = [patch for patch in half.tolist() if own[patch] <= 2 and patch not in SIGLIP_REGISTERS]
            patches[blank] = patches[blank[:1]]
    return embeddings


def wave(like: Tensor) -> Tensor:
    """An input that the test can make exactly, which the rounded encoders' outputs are not."""
    return torch.arange(like.numel()).double().sin().float().view(like.shape)


def sample(outputs: dict[str, Tensor], count: int) -> dict[str, object]:
    strides = {name: tensor.numel() // count + 1 for name, tensor in outputs.items()}
    return {
        name: {"stride": stride, "values": [round(value, 4) for value in outputs[name].ravel()[::stride].tolist()]}
        for name, stride in strides.items()
    }


def main() -> None:
    torch.set_grad_enabled(False)
    pixels = torch.from_numpy(np.array(Image.open(FIXTURES / "drawing.png").convert("RGB")))[None]
    dino = Dinov2Model.from_pretrained(DINO["repository"], revision=DINO["revision"])
    normalized = (pixels / 255 - torch.tensor(DINO_MEAN)) / torch.tensor(DINO_STD)
    layers = dino(normalized.permute(0, 3, 1, 2), output_hidden_states=True).hidden_states
    patches = torch.cat([dino.layernorm(layers[layer][0]) for layer in (DINO_MIDDLE_LAYER, 12)], 1)

    siglip = SiglipVisionModel.from_pretrained(SIGLIP["repository"], revision=SIGLIP["revision"])
    cuts = torch.cat([pixels[:, top : top + 224] for top in TILE_TOPS])
    siglip.embeddings.register_forward_hook(lambda _, __, embeddings: share_backdrop(embeddings, cuts))
    seen = siglip(cuts.permute(0, 3, 1, 2) / 127.5 - 1)
    tiles = torch.cat([seen.pooler_output[:, None], seen.last_hidden_state], 1)

    parser = Parser().eval()
    parser.load_state_dict(torch.load(CACHE / "parser.pt"))
    judge = torch.load(CACHE / "judge.pt", weights_only=False)
    frames = torch.tensor([[0, top / pixels.shape[1], 1, 224 / pixels.shape[1]] for top in TILE_TOPS])

    def heads(tiles: Tensor, patches: Tensor) -> dict[str, Tensor]:
        parts, faces = parser(patches, pixels)
        marks, chances = judge(tiles, frames, patches, parts, pixels)
        return {"parts": parts, "faces": faces, "marks": marks, "chances": chances}

    reference = {
        "tileTops": TILE_TOPS,
        "encoders": sample({"patches": patches, "tiles": tiles}, ENCODER_SAMPLES),
        "marks": heads(tiles, patches)["marks"][0].round().tolist(),
        "headsOnWaves": sample(heads(wave(tiles), wave(patches)), SAMPLES),
    }
    (FIXTURES / "pytorch.json").write_text(json.dumps(reference))


if __name__ == "__main__":
    main()
