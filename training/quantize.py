"""Graphs whose linear layers run on 8-bit integers. onnxruntime rounds the published weights as it opens them."""

from collections.abc import Iterable
from pathlib import Path

import numpy as np
import onnxruntime
from numpy.typing import NDArray
from onnx import TensorProto

from graph import Graph

Floats = NDArray[np.float32]

ORDINARY_SHARE = 0.8
SMOOTHING = 0.75
"""A few inputs are tens of times the rest. This much of the gap, as a power, moves from them into their weights."""


class Probe(Graph):
    """The float graph, which also reports how large each input of each linear layer gets."""

    def __init__(self, weights: Path, prefix: str, local_name: str) -> None:
        super().__init__(weights, prefix, local_name)
        self.layers: list[str] = []

    def linear(self, x: str, name: str) -> str:
        self.layers.append(self.op("ReduceMax", self.op("Abs", x), self.constant([0]), keepdims=0, output=name))
        return super().linear(x, name)

    def measure(self, pictures: Iterable[NDArray[np.uint8]]) -> dict[str, Floats]:
        options = onnxruntime.SessionOptions()
        options.add_external_initializers_from_files_in_memory([self.local_name], [self.data], [self.data.size])
        session = onnxruntime.InferenceSession(self.serialize(self.layers), options)
        runs = [session.run(self.layers, {"pixels": pixels}) for pixels in pictures]
        return {name: np.max(reaches, 0) for name, *reaches in zip(self.layers, *runs, strict=True)}


class Quantized(Graph):
    def __init__(self, weights: Path, prefix: str, local_name: str, reaches: dict[str, Floats]) -> None:
        """A layer that is not in `reaches` stays in floats."""
        super().__init__(weights, prefix, local_name)
        self.reaches = reaches

    def halved(self, values: Floats) -> tuple[str, Floats]:
        """Stores them as float16, rounded up."""
        halves = np.nextafter(values.astype(np.float16), np.float16(np.inf))
        return self.op("Cast", self.constant(halves, np.float16), to=TensorProto.FLOAT), halves.astype(np.float32)

    def linear(self, x: str, name: str) -> str:
        if (reach := self.reaches.get(name)) is None:
            return super().linear(x, name)
        smoothing, factors = self.halved(reach.clip(min=float(np.quantile(reach, ORDINARY_SHARE))) ** SMOOTHING)
        smoothed = self.values(f"{name}.weight") * factors
        # AVX2 adds neighboring products in 16 bits. Bounding each pair of weights keeps that sum from saturating.
        largest = np.abs(np.hstack([smoothed, smoothed[:, ::2] + smoothed[:, 1::2]])).max(1)
        steps, _ = self.halved(largest / 127)
        weights = self.op("Mul", self.weight(f"{name}.weight"), smoothing)
        weights = self.op("QuantizeLinear", weights, steps, self.constant(np.zeros_like(largest), np.int8), axis=0)
        inputs, bias = self.op("Div", x, smoothing), self.weight(f"{name}.bias")
        return self.op("DynamicQuantizeMatMul", inputs, self.op("Transpose", weights), steps, "", bias)
