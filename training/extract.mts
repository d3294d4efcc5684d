// Runs the server's own preprocessing and encoders over the training examples, so that both see the same numbers.
// Usage: node --import tsx training/extract.mts vocabulary | scenes | looks [SHARD/SHARDS]
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { OCCASIONS, PART_FIELDS, PARTS, STYLES, TYPE_WORDS, type Box } from "@outfit-rating/contract";
import { z } from "zod";
import { normalizePhoto } from "../server/src/photos/normalize";
import { CHANGE_TARGETS, DRESS_CODES, FLAWS, FRAMINGS } from "../server/src/stylist/observation";
import { encodeView, VIEW_SIZES, type View } from "../server/src/stylist/perception/encode";
import { gatherEvidence } from "../server/src/stylist/perception/evidence";
import { sightInGoodLight } from "../server/src/stylist/perception/figure";
import { openNetworks } from "../server/src/stylist/perception/networks";
import { decodePicture } from "../server/src/stylist/perception/picture";
import { EXTRA_SEGMENTS, SEGMENTS } from "../server/src/stylist/perception/segments";
import { BACKDROP_GRAY } from "../server/src/stylist/perception/tiles";

const CACHE = join(import.meta.dirname, "cache");
const [step = "", shard = "1/1"] = process.argv.slice(2);
const [shardNumber = 1, shardCount = 1] = shard.split("/").map(Number);

/** Rounds to bfloat16, which halves the cache. */
const halve = (values: Float32Array): Uint16Array =>
  new Uint16Array(
    new Uint32Array(values.buffer, values.byteOffset, values.length).map((bits) => (bits + 0x8000) >>> 16),
  );

async function examplesOf<Example>(folder: string): Promise<Example[]> {
  const examples: Example[] = JSON.parse(await readFile(join(CACHE, folder, "index.json"), "utf8"));
  return examples.filter((_, index) => index % shardCount === shardNumber - 1);
}

async function extractScenes(): Promise<void> {
  const run = await openNetworks(["dinov2"]);
  for (const { name, view, region } of await examplesOf<{ name: string; view: View; region: Box }>("scenes")) {
    const path = join(CACHE, "scenes", name);
    if (existsSync(`${path}.${view}.tokens`)) continue;
    const { picture, tokens } = await encodeView(run, await decodePicture(await readFile(`${path}.jpg`)), region, view);
    await writeFile(`${path}.${view}.pixels`, picture.data);
    await writeFile(`${path}.${view}.tokens`, halve(tokens.data));
  }
}

async function extractLooks(): Promise<void> {
  const run = await openNetworks(["dinov2", "parser", "siglip2"]);
  for (const { name, photo } of await examplesOf<{ name: string; photo: string }>("looks")) {
    const path = join(CACHE, "looks", name);
    if (existsSync(`${path}.json`)) continue;
    const taken = await decodePicture((await normalizePhoto(await readFile(photo))).jpeg);
    const { wide, close, photo: picture } = await sightInGoodLight(run, taken);
    const { pixels, frames, ...features } = await gatherEvidence(run, picture, close);
    for (const [input, { data }] of Object.entries(features)) await writeFile(`${path}.${input}`, halve(data));
    await writeFile(`${path}.pixels`, pixels.data);
    const presence = Math.min(wide.presence, close.presence);
    await writeFile(`${path}.json`, JSON.stringify({ frames: [...frames.data], region: close.map.region, presence }));
  }
}

async function writeVocabulary(): Promise<void> {
  const vocabulary = {
    segments: SEGMENTS,
    extraSegments: EXTRA_SEGMENTS,
    views: VIEW_SIZES,
    backdropGray: BACKDROP_GRAY,
    occasions: OCCASIONS,
    parts: PARTS,
    fields: PART_FIELDS,
    nouns: Object.fromEntries(Object.entries(TYPE_WORDS).map(([type, { noun }]) => [type, noun])),
    styles: STYLES,
    framings: FRAMINGS,
    dressCodes: DRESS_CODES,
    flaws: FLAWS,
    changeTargets: CHANGE_TARGETS,
  };
  await mkdir(CACHE, { recursive: true });
  await writeFile(join(CACHE, "vocabulary.json"), JSON.stringify(vocabulary));
}

const STEPS = { vocabulary: writeVocabulary, scenes: extractScenes, looks: extractLooks };
await STEPS[z.enum(["vocabulary", "scenes", "looks"]).parse(step)]();
