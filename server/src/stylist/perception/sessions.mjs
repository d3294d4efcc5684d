// @ts-check
import { createHash, randomUUID } from "node:crypto";
import { readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { env, InferenceSession } from "onnxruntime-node";

/** @typedef {{ graphsDir: string, modelsDir: string, threads: number }} Settings */
/** @typedef {InferenceSession.SessionOptions} Options */

/** @type {(settings: Settings, level: Options["graphOptimizationLevel"]) => Options} */
const optionsFor = ({ modelsDir, threads }, graphOptimizationLevel) => ({
  intraOpNumThreads: threads,
  graphOptimizationLevel,
  extra: {
    session: {
      model_external_initializers_file_folder_path: modelsDir,
      // Each network has its own threads, which would otherwise keep spinning while the next one runs.
      force_spinning_stop: "1",
    },
  },
});

/**
 * Replaces any other rounded copy of this network, and any draft that a stopped process left.
 * @type {(network: string, graph: Buffer, path: string, settings: Settings) => Promise<void>}
 */
async function saveRounded(network, graph, path, settings) {
  const draft = `${path}.${randomUUID()}`;
  // A read-only folder fails here, before the work.
  await writeFile(draft, "");
  try {
    const options = { ...optionsFor(settings, "basic"), optimizedModelFilePath: draft };
    await (await InferenceSession.create(graph, options)).release();
    // "r+" fails if another process has cleared the draft away, where "a" would make an empty one.
    await writeFile(draft, "", { flag: "r+", flush: true });
    await rename(draft, path);
  } finally {
    const others = (await readdir(settings.modelsDir)).filter((name) => name.startsWith(`${network}.rounded.`));
    for (const other of others.map((name) => join(settings.modelsDir, name)))
      if (other !== path) await rm(other, { force: true });
  }
}

/**
 * Rounding an encoder's weights to 8 bits takes a second, so the result is kept beside them.
 * Where it cannot be, as in a read-only folder, they are rounded at each start.
 * @type {(network: string, graph: Buffer, settings: Settings) => Promise<InferenceSession>}
 */
function openEncoder(network, graph, settings) {
  const version = createHash("sha256").update(graph).update(`${env.versions.node}`).digest("hex").slice(0, 16);
  const path = join(settings.modelsDir, `${network}.rounded.${version}.onnx`);
  const openRounded = () => InferenceSession.create(path, optionsFor(settings, "all"));
  return openRounded()
    .catch(() => saveRounded(network, graph, path, settings).then(openRounded))
    .catch(() => InferenceSession.create(graph, optionsFor(settings, "all")));
}

/** @type {(network: string, settings: Settings) => Promise<InferenceSession>} */
export async function openSession(network, settings) {
  const graph = await readFile(join(settings.graphsDir, `${network}.onnx`));
  if (network === "dinov2" || network === "siglip2") return openEncoder(network, graph, settings);
  // Training has already simplified the judge, whose many small nodes take half a second to go over again.
  return InferenceSession.create(graph, optionsFor(settings, network === "judge" ? "disabled" : "all"));
}
