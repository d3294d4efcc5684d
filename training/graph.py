"""Builds ONNX graphs whose weights stay in the publisher's safetensors file."""

import json
import struct
from pathlib import Path
from typing import Any

import numpy as np
import onnx
from numpy.typing import NDArray
from onnx import TensorProto, helper, numpy_helper

RUNTIME_OPS = {"MultiHeadAttention", "FastGelu", "Gelu", "DynamicQuantizeMatMul"}


class Graph:
    def __init__(self, weights: Path, prefix: str, local_name: str) -> None:
        """Uses the tensors under `prefix`. Only their bytes are downloaded, to a file called `local_name`."""
        with weights.open("rb") as file:
            (header_size,) = struct.unpack("<Q", file.read(8))
            header = json.loads(file.read(header_size))
        header.pop("__metadata__", None)
        self.tensors = {name.removeprefix(prefix): t for name, t in header.items() if name.startswith(prefix)}
        self.first = min(t["data_offsets"][0] for t in self.tensors.values())
        size = max(t["data_offsets"][1] for t in self.tensors.values()) - self.first
        self.offset_in_file = 8 + header_size + self.first
        self.data = np.memmap(weights, mode="r", offset=self.offset_in_file, shape=size)
        self.local_name = local_name
        self.nodes: list[onnx.NodeProto] = []
        self.initializers: list[TensorProto] = []

    def values(self, name: str) -> NDArray[np.float32]:
        start, end = (offset - self.first for offset in self.tensors[name]["data_offsets"])
        return self.data[start:end].view(np.float32).reshape(self.tensors[name]["shape"])

    def weight(self, name: str, shape: list[int] | None = None, skip: int = 0) -> str:
        """A published tensor, or the part of it that has `shape` and starts `skip` values in."""
        published = self.tensors[name]
        dims = shape or published["shape"]
        label = f"{name}:{skip}"
        tensor = TensorProto(name=label, data_type=TensorProto.FLOAT, dims=dims)
        tensor.data_location = TensorProto.EXTERNAL
        offset = published["data_offsets"][0] - self.first + 4 * skip
        for key, value in ("location", self.local_name), ("offset", offset), ("length", 4 * np.prod(dims)):
            tensor.external_data.add(key=key, value=str(value))
        self.initializers.append(tensor)
        return label

    def constant(self, value: Any, dtype: type = np.int64) -> str:
        label = f"c{len(self.initializers)}"
        self.initializers.append(numpy_helper.from_array(np.array(value, dtype), label))
        return label

    def op(self, kind: str, *inputs: str, output: str | None = None, **attributes: Any) -> str:
        output = output or f"n{len(self.nodes)}"
        domain = "com.microsoft" if kind in RUNTIME_OPS else ""
        self.nodes.append(helper.make_node(kind, inputs, [output], domain=domain, **attributes))
        return output

    def unique(self, x: str) -> tuple[str, str]:
        """Where each distinct value first occurs, and which of those each value is."""
        values, firsts, inverse = (f"n{len(self.nodes)}.{name}" for name in ("values", "firsts", "inverse"))
        self.nodes.append(helper.make_node("Unique", [x], [values, firsts, inverse]))
        return firsts, inverse

    def reshape(self, x: str, *shape: int) -> str:
        return self.op("Reshape", x, self.constant(shape))

    def linear(self, x: str, name: str) -> str:
        # Gemm reads the published layout as it is, so no transposed copy stays in memory.
        return self.op("Gemm", x, self.weight(f"{name}.weight"), self.weight(f"{name}.bias"), transB=1)

    def norm(self, x: str, name: str) -> str:
        weight, bias = (self.weight(f"{name}.{part}") for part in ("weight", "bias"))
        return self.op("LayerNormalization", x, weight, bias, epsilon=1e-6)

    def serialize(self, outputs: list[str]) -> bytes:
        graph = helper.make_graph(
            self.nodes,
            self.local_name,
            [helper.make_tensor_value_info("pixels", TensorProto.UINT8, ["pictures", "height", "width", 3])],
            [helper.make_tensor_value_info(name, TensorProto.FLOAT, None) for name in outputs],
            list({tensor.name: tensor for tensor in self.initializers}.values()),
        )
        opsets = [helper.make_opsetid("", 18), helper.make_opsetid("com.microsoft", 1)]
        return bytes(helper.make_model(graph, opset_imports=opsets, ir_version=9).SerializeToString())
