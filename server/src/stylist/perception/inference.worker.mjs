// @ts-check
// onnxruntime blocks its thread while it runs, so it gets one of its own. Node starts workers without a TypeScript loader.
import { Tensor } from "onnxruntime-node";
import { workerData } from "piscina";
import { openSession } from "./sessions.mjs";

/** @typedef {import("onnxruntime-node").InferenceSession} InferenceSession */

/** @type {Map<string, InferenceSession>} */
const sessions = new Map();

/** @param {readonly string[]} networks */
export async function open(networks) {
  for (const network of networks) sessions.set(network, await openSession(network, workerData));
}

/** @param {{ network: string, inputs: Record<string, { data: Uint8Array | Float32Array, dims: number[] }> }} task */
export async function run({ network, inputs }) {
  const session = /** @type {InferenceSession} */ (sessions.get(network));
  const feeds = Object.entries(inputs).map(([name, { data, dims }]) => [name, new Tensor(data, dims)]);
  const outputs = await session.run(Object.fromEntries(feeds));
  return Object.fromEntries(Object.entries(outputs).map(([name, { data, dims }]) => [name, { data, dims }]));
}
