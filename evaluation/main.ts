// Prints the model card's figures for a folder of labeled photos. docs/stylist.md describes the labels.
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { OCCASIONS } from "@outfit-rating/contract";
import { Command } from "commander";
import { normalizePhoto } from "../server/src/photos/normalize";
import { PhotoRefusal } from "../server/src/photos/refusal";
import { reviewOutfit } from "../server/src/stylist/advice/review";
import { loadStylist } from "../server/src/stylist/load";
import type { Observation } from "../server/src/stylist/observation";
import { figuresOf } from "./figures";
import { SAMPLE_STRIDE, shortfalls } from "./floors";
import { readLabels, type Judged } from "./labels";

type Observe = (file: string) => Promise<Observation | undefined>;

async function fromPhotos(folder: string): Promise<Observe> {
  const stylist = await loadStylist();
  return async (file) =>
    stylist.observe((await normalizePhoto(await readFile(join(folder, file)))).jpeg).catch((error: unknown) => {
      if (error instanceof PhotoRefusal) return undefined;
      throw error;
    });
}

async function fromRecords(path: string): Promise<Observe> {
  const lines = (await readFile(path, "utf8")).trim().split("\n");
  const records = new Map(lines.map((line) => JSON.parse(line)).map(({ file, observation }) => [file, observation]));
  return async (file) => records.get(file);
}

const command = new Command("evaluate")
  .argument("<folder>", "holds the photos, labels.json and details.json")
  .option("--floor", "use a fixed sample, and exit with 1 if a figure is under its floor")
  .option("--observations <file>", "judge these lines of {file, observation} in place of the photos")
  .parse();
const [folder = ""] = command.args;
const { floor, observations } = command.opts<{ floor?: true; observations?: string }>();

const observe = await (observations ? fromRecords(observations) : fromPhotos(folder));
const judged: Judged[] = [];
for (const photo of (await readLabels(folder)).filter((_, index) => !floor || index % SAMPLE_STRIDE === 0)) {
  const seen = await observe(photo.file);
  const reviews =
    seen &&
    Object.fromEntries(OCCASIONS.map((occasion) => [occasion, reviewOutfit(seen, { occasion, voice: "balanced" })]));
  judged.push({ ...photo, reviews: reviews as Judged["reviews"] });
}

const all = figuresOf(judged);
const others = figuresOf(judged.filter(({ source }) => source !== "ccp"));
const rounded = (figure: number): number => Number(figure.toFixed(3));
console.table(
  Object.fromEntries(
    Object.keys(all).map((name) => [name, { all: rounded(all[name]!), "not street style": rounded(others[name]!) }]),
  ),
);

for (const shortfall of floor ? shortfalls(all) : []) {
  console.error(shortfall);
  process.exitCode = 1;
}
