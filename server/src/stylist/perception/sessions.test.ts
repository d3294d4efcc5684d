import { copyFile, mkdir, mkdtemp, readdir, rm, stat, truncate, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import envPaths from "env-paths";
import { expect, onTestFinished, test, vi } from "vitest";
import { openNetworks } from "./networks";

const WEIGHTS = "dinov2-small.weights";
const pixels = { data: Uint8Array.from({ length: 252 * 224 * 3 }, (_, index) => index % 251), dims: [1, 252, 224, 3] };

async function startAndEncode() {
  const run = await openNetworks(["dinov2"]);
  return Buffer.from((await run("dinov2", { pixels })).tokens.data.buffer);
}

test("rounded weights are kept for the next start, and no state of that copy changes what is seen", async () => {
  const expected = await startAndEncode();
  const folder = await mkdtemp(join(tmpdir(), "models-"));
  onTestFinished(() => rm(folder, { recursive: true }).then(vi.unstubAllEnvs));
  const downloaded = process.env.MODELS_DIR ?? envPaths("outfit-rating", { suffix: "" }).cache;
  await copyFile(join(downloaded, WEIGHTS), join(folder, WEIGHTS));
  vi.stubEnv("MODELS_DIR", folder);
  const copies = async () => (await readdir(folder)).filter((name) => name.includes(".rounded."));
  const expectTheSame = async () => expect((await startAndEncode()).equals(expected)).toBe(true);

  await writeFile(join(folder, "dinov2.rounded.earlier.onnx"), "another version's");
  await expectTheSame();
  expect(await copies()).toEqual([expect.not.stringContaining("earlier")]);
  const copy = join(folder, (await copies())[0]);
  const { ino, size } = await stat(copy);
  await expectTheSame();
  expect(await stat(copy)).toMatchObject({ ino });

  await truncate(copy, size >> 1);
  await expectTheSame();
  expect(await stat(copy)).toMatchObject({ size });

  // A folder in its place stops it being saved, even by root.
  await rm(copy).then(() => mkdir(copy));
  await expectTheSame();
  expect(await copies()).toHaveLength(1);
});
