"""Writes the two encoders' graphs, with fused attention, and the list of weights that the server downloads."""

import hashlib
from pathlib import Path
from random import Random

import numpy as np
from huggingface_hub import hf_hub_download
from numpy.typing import NDArray
from onnx import TensorProto
from PIL import Image

from common import MODELS, open_photo, read_labels, vocabulary, write_json
from graph import Graph
from make_scenes import Scene
from parts import masked_items, read_parts
from quantize import Probe, Quantized

DINO = {"repository": "facebook/dinov2-small", "revision": "ed25f3a31f01632728cabb09d1542f84ab7b0056"}
SIGLIP = {"repository": "google/siglip2-base-patch16-224", "revision": "75de2d55ec2d0b4efc50b3e9ad70dba96a7b2fa2"}
DINO_MEAN, DINO_STD = [0.485, 0.456, 0.406], [0.229, 0.224, 0.225]
DINO_MIDDLE_LAYER = 9
TILES = 3
SIGLIP_REGISTERS = [1, 13, 28, 41, 55, 153, 167, 183]
"""SigLIP uses these patches as scratch space: when blank, they draw 2 to 35 times their share of attention."""
FLOAT_LAYERS = (
    "encoder.layer.0.",
    "encoder.layers.0.",
    "encoder.layers.5.mlp.fc2",
    "encoder.layers.9.mlp.fc2",
    "head.",
)
"""Errors in a first block grow through all the rest, and SigLIP's other two take inputs 100 times the usual size."""
SAMPLE = 24
TILE_SPANS = (0, 1), (0, 0.56), (0.76, 1)

Pixels = NDArray[np.uint8]


def patch_grid(g: Graph, name: str, size: int, mean: list[float], std: list[float]) -> str:
    x = g.op("Cast", "pixels", to=TensorProto.FLOAT)
    x = g.op("Sub", x, g.constant(255 * np.array(mean), np.float32))
    x = g.op("Transpose", g.op("Div", x, g.constant(255 * np.array(std), np.float32)), perm=[0, 3, 1, 2])
    return g.op("Conv", x, g.weight(f"{name}.weight"), g.weight(f"{name}.bias"), strides=[size, size])


def attend(g: Graph, query: str, key: str, value: str, width: int) -> str:
    return g.reshape(g.op("MultiHeadAttention", query, key, value, num_heads=width // 64), -1, width)


def resize_positions(g: Graph, positions: str, grid: str) -> str:
    """Bicubic resizing as two matrix products. Resizing all 384 planes directly takes a quarter of DINOv2's time."""
    identity, sides = g.constant(np.eye(37), np.float32), g.constant([37])
    rows, columns = (g.op("Shape", grid, start=axis, end=axis + 1) for axis in (2, 3))
    down, across = (
        g.op("Resize", identity, "", "", g.op("Concat", *size, axis=0), mode="cubic")
        for size in ((rows, sides), (sides, columns))
    )
    return g.op("MatMul", down, g.op("MatMul", positions, across))


def build_dino(g: Graph) -> None:
    """One picture of any size in; each patch's middle and last features out."""
    grid = patch_grid(g, "embeddings.patch_embeddings.projection", 14, DINO_MEAN, DINO_STD)
    positions = g.op("Transpose", g.weight("embeddings.position_embeddings", [1, 37, 37, 384], 384), perm=[0, 3, 1, 2])
    grid = g.op("Add", grid, resize_positions(g, positions, grid))
    summary = g.op("Add", *(g.weight(f"embeddings.{name}", [1, 384]) for name in ("cls_token", "position_embeddings")))
    x = g.op("Concat", summary, g.op("Transpose", g.reshape(grid, 384, -1)), axis=0)
    kept = []
    for index in range(12):
        layer = f"encoder.layer.{index}"
        y = g.norm(x, f"{layer}.norm1")
        q, k, v = (
            g.reshape(g.linear(y, f"{layer}.attention.attention.{part}"), 1, -1, 384)
            for part in ("query", "key", "value")
        )
        y = g.linear(attend(g, q, k, v, 384), f"{layer}.attention.output.dense")
        x = g.op("Add", x, g.op("Mul", y, g.weight(f"{layer}.layer_scale1.lambda1")))
        y = g.linear(g.op("Gelu", g.linear(g.norm(x, f"{layer}.norm2"), f"{layer}.mlp.fc1")), f"{layer}.mlp.fc2")
        x = g.op("Add", x, g.op("Mul", y, g.weight(f"{layer}.layer_scale2.lambda1")))
        if index + 1 in (DINO_MIDDLE_LAYER, 12):
            kept.append(g.norm(x, "layernorm"))
    g.op("Concat", *kept, axis=1, output="tokens")


def siglip_mlp(g: Graph, x: str, norm: str, mlp: str) -> str:
    return g.op("Add", x, g.linear(g.op("FastGelu", g.linear(g.norm(x, norm), f"{mlp}.fc1")), f"{mlp}.fc2"))


def share_blank_patches(g: Graph) -> tuple[str, str]:
    """One patch stands for all the backdrop in its half of a row. Returns the kept patches, and each one's stand-in."""
    gaps = g.op(
        "Sub", g.op("Cast", "pixels", to=TensorProto.FLOAT), g.constant(vocabulary()["backdropGray"], np.float32)
    )
    gaps = g.op("ReduceMean", g.reshape(g.op("Abs", gaps), -1, 16, 14, 48), g.constant([1, 3]), keepdims=0)
    blank = g.op("LessOrEqual", g.reshape(gaps, -1), g.constant(2, np.float32))
    own = np.arange(TILES * 196)
    shared = np.where(np.isin(own % 196, SIGLIP_REGISTERS), own, len(own) + own // 7)
    return g.unique(g.op("Where", blank, g.constant(shared), g.constant(own)))


def build_siglip(g: Graph) -> None:
    """Three 224-pixel tiles in; each tile's pooled embedding followed by its 196 patches out."""
    grid = patch_grid(g, "embeddings.patch_embedding", 16, [0.5] * 3, [0.5] * 3)
    x = g.op("Transpose", g.reshape(grid, -1, 768, 196), perm=[0, 2, 1])
    x = g.reshape(g.op("Add", x, g.weight("embeddings.position_embedding.weight")), -1, 768)
    kept, stand_ins = share_blank_patches(g)

    def whole_tiles(y: str) -> str:
        return g.reshape(g.op("Gather", y, stand_ins), TILES, 196, 768)

    x = g.op("Gather", x, kept)
    for index in range(12):
        layer = f"encoder.layers.{index}"
        y = g.norm(x, f"{layer}.layer_norm1")
        q, k, v = (whole_tiles(g.linear(y, f"{layer}.self_attn.{part}_proj")) for part in "qkv")
        x = g.op("Add", x, g.linear(g.op("Gather", attend(g, q, k, v, 768), kept), f"{layer}.self_attn.out_proj"))
        x = siglip_mlp(g, x, f"{layer}.layer_norm2", f"{layer}.mlp")
    x = g.norm(x, "post_layernorm")

    def project(y: str, index: int) -> str:
        weight = g.weight("head.attention.in_proj_weight", [768, 768], index * 768 * 768)
        bias = g.weight("head.attention.in_proj_bias", [768], index * 768)
        return g.op("Gemm", y, weight, bias, transB=1)

    probes = g.op("Expand", project(g.weight("head.probe", [1, 768]), 0), g.constant([TILES, 1, 768]))
    pooled = attend(g, probes, whole_tiles(project(x, 1)), whole_tiles(project(x, 2)), 768)
    pooled = siglip_mlp(g, g.linear(pooled, "head.attention.out_proj"), "head.layernorm", "head.mlp")
    g.op("Concat", g.reshape(pooled, -1, 1, 768), whole_tiles(x), axis=1, output="tokens")


def sample_scenes() -> list[Scene]:
    labels = read_labels()
    items = Random(0).sample(masked_items(labels), SAMPLE)
    return [Scene(open_photo(item), Image.fromarray(read_parts(item, labels["mask_values"]))) for item in items]


def dino_pixels(scene: Scene) -> Pixels:
    size = vocabulary()["views"]["close"]
    return np.array([scene.photo.resize((size["width"], size["height"]))])


def siglip_pixels(scene: Scene) -> Pixels:
    """Near enough to the server's tiles, which need a trained parser."""
    photo = scene.against(Image.new("RGB", scene.photo.size, (vocabulary()["backdropGray"],) * 3))
    cuts = [photo.crop((0, top * photo.height, photo.width, bottom * photo.height)) for top, bottom in TILE_SPANS]
    return np.array([cut.resize((224, 224)) for cut in cuts])


def main() -> None:
    downloads, scenes = [], sample_scenes()
    for name, source, prefix, build, pixels_of in (
        ("dinov2", DINO, "", build_dino, dino_pixels),
        ("siglip2", SIGLIP, "vision_model.", build_siglip, siglip_pixels),
    ):
        path = Path(hf_hub_download(source["repository"], "model.safetensors", revision=source["revision"]))
        file = f"{source['repository'].split('/')[1]}.weights"
        build(probe := Probe(path, prefix, file))
        reaches = probe.measure(map(pixels_of, scenes))
        rounded = {layer: reach for layer, reach in reaches.items() if not layer.startswith(FLOAT_LAYERS)}
        build(g := Quantized(path, prefix, file, rounded))
        (MODELS / f"{name}.onnx").write_bytes(g.serialize(["tokens"]))
        digest = hashlib.sha256(g.data.data).hexdigest()
        downloads.append({"file": file, **source, "offset": g.offset_in_file, "size": g.data.size, "sha256": digest})
    write_json(MODELS / "weights.json", downloads)


if __name__ == "__main__":
    main()
