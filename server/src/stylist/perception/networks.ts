import { availableParallelism } from "node:os";
import { join } from "node:path";
import envPaths from "env-paths";
import { Piscina } from "piscina";
import { z } from "zod";
import WEIGHTS from "../../../models/weights.json";
import { readVariables, wholeNumber } from "../../environment";
import { PACKAGE_ROOT } from "../../paths";
import { ensureWeights } from "./weights";

export type Tensor<Data = Float32Array> = { data: Data; dims: number[] };

/** Two frozen encoders, and the two heads that `training/` fits on them. */
const NETWORKS = ["dinov2", "siglip2", "parser", "judge"] as const;
export type Network = (typeof NETWORKS)[number];

export type RunNetwork = <Output extends string>(
  network: Network,
  inputs: Record<string, Tensor<Uint8Array | Float32Array>>,
) => Promise<Record<Output, Tensor>>;

// Pictures this small stop gaining from more threads.
const MOST_THREADS = 8;

const settingsSchema = z.object({
  MODELS_DIR: z.string().default(envPaths("outfit-rating", { suffix: "" }).cache),
  STYLIST_THREADS: wholeNumber(1).default(Math.min(availableParallelism(), MOST_THREADS)),
  HF_ENDPOINT: z.string().default("https://huggingface.co"),
});

export async function openNetworks(networks: readonly Network[] = NETWORKS): Promise<RunNetwork> {
  const { MODELS_DIR: modelsDir, STYLIST_THREADS: threads, HF_ENDPOINT } = readVariables(settingsSchema, process.env);
  const needed = WEIGHTS.filter(({ file }) => networks.some((network) => file.startsWith(network)));
  for (const weights of needed) await ensureWeights(weights, modelsDir, HF_ENDPOINT);

  // Native code reads the process's environment, not the worker's copy.
  process.env.ORT_DISABLE_TELEMETRY = "1";
  const worker = new Piscina({
    filename: new URL("inference.worker.mjs", import.meta.url).href,
    workerData: { graphsDir: join(PACKAGE_ROOT, "server/models"), modelsDir, threads },
    minThreads: 1,
    maxThreads: 1,
    execArgv: [],
  });
  await worker.run(networks, { name: "open" });
  return (network, inputs) => worker.run({ network, inputs }, { name: "run" });
}
