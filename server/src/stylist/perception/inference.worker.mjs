// @ts-check
// onnxruntime blocks its thread while it runs, so it gets one of its own. Node starts workers without a TypeScript loader.
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { InferenceSession, Tensor } from "onnxruntime-node";
import { workerData } from "piscina";

/** @type {{ graphsDir: string, modelsDir: string, threads: number }} */
const { graphsDir, modelsDir, threads } = workerData;

/** @type {Map<string, InferenceSession>} */
const sessions = new Map();

/** @param {string} network */
async function openSession(network) {
  const session = await InferenceSession.create(await readFile(join(graphsDir, `${network}.onnx`)), {
    intraOpNumThreads: threads,
    // Training has already simplified the judge, whose many small nodes take half a second to go over again.
    graphOptimizationLevel: network === "judge" ? "disabled" : "all",
    extra: {
      session: {
        model_external_initializers_file_folder_path: modelsDir,
        // Each network has its own threads, which would otherwise keep spinning while the next one runs.
        force_spinning_stop: "1",
      },
    },
  });
  sessions.set(network, session);
}

/** @param {readonly string[]} networks */
export async function open(networks) {
  for (const network of networks) await openSession(network);
}

/** @param {{ network: string, inputs: Record<string, { data: Uint8Array | Float32Array, dims: number[] }> }} task */
export async function run({ network, inputs }) {
  const session = /** @type {InferenceSession} */ (sessions.get(network));
  const feeds = Object.entries(inputs).map(([name, { data, dims }]) => [name, new Tensor(data, dims)]);
  const outputs = await session.run(Object.fromEntries(feeds));
  return Object.fromEntries(Object.entries(outputs).map(([name, { data, dims }]) => [name, { data, dims }]));
}
