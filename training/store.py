"""Reads what `extract.mts` cached, and writes trained heads."""

from pathlib import Path

import numpy as np
import onnx
import onnxruntime
import torch
from onnx import TensorProto, helper, numpy_helper
from torch import Tensor, nn

LARGE = 4096


def read_features(path: Path, width: int = 768) -> Tensor:
    return torch.from_numpy(np.fromfile(path, np.int16)).view(torch.bfloat16).view(-1, width)


def simplify(path: Path) -> None:
    """Folds the exporter's constants now, which would otherwise take a second at every start."""
    options = onnxruntime.SessionOptions()
    options.graph_optimization_level = onnxruntime.GraphOptimizationLevel.ORT_ENABLE_BASIC
    options.optimized_model_filepath = str(path)
    onnxruntime.InferenceSession(path.read_bytes(), options)


def export_head(
    model: nn.Module, inputs: dict[str, Tensor], outputs: list[str], path: Path, axes: dict[str, list[int]]
) -> None:
    """Stores the large tensors as float16, which onnxruntime widens once when it loads them.

    The model itself is rounded too, so that it goes on giving the stored graph's outputs.
    """
    for weights in model.state_dict().values():
        if weights.numel() > LARGE:
            weights.copy_(weights.half())
    torch.onnx.export(
        model.eval(),
        tuple(inputs.values()),
        path,
        input_names=list(inputs),
        output_names=outputs,
        dynamic_axes={name: {axis: f"{name}{axis}" for axis in free} for name, free in axes.items()},
        dynamo=False,
        opset_version=18,
    )
    simplify(path)
    exported = onnx.load(path)
    for tensor in exported.graph.initializer:
        if tensor.data_type == TensorProto.FLOAT and np.prod(tensor.dims) > LARGE:
            name = tensor.name
            tensor.CopyFrom(numpy_helper.from_array(numpy_helper.to_array(tensor).astype(np.float16), f"{name}.half"))
            exported.graph.node.insert(0, helper.make_node("Cast", [tensor.name], [name], to=TensorProto.FLOAT))
    for node in exported.graph.node:
        node.doc_string = ""
    onnx.save(exported, path)
