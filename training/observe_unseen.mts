// Makes Observations of the judge's cross-validated outputs, for `npm run evaluate` and for choosing settings.
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { Box } from "@outfit-rating/contract";
import { VIEW_SIZES } from "../server/src/stylist/perception/encode";
import type { Outlined } from "../server/src/stylist/perception/figure";
import { chanceWorn, readJudgement, showsOutfit } from "../server/src/stylist/perception/judgement";
import { chanceOf, toPartMap } from "../server/src/stylist/perception/partMap";
import { locate } from "../server/src/stylist/perception/places";
import { recordObservation } from "../server/src/stylist/perception/record";
import { splitFigure } from "../server/src/stylist/perception/regions";
import { SEGMENTS } from "../server/src/stylist/perception/segments";

type Unseen = { name: string; file: string; region: Box; marks: number[]; chances: number[] };

const CACHE = join(import.meta.dirname, "cache");
const CELL = 3.5;

async function cachedFigure({ name, region }: Unseen): Promise<Outlined> {
  const { width, height } = VIEW_SIZES.close;
  const halves = new Uint16Array(new Uint8Array(await readFile(join(CACHE, "looks", `${name}.parts`))).buffer);
  const data = new Float32Array(Uint32Array.from(halves).map((bits) => bits << 16).buffer);
  const map = toPartMap({ data, dims: [SEGMENTS.length, height / CELL, width / CELL] }, region);
  const background = chanceOf(map, ["background"]);
  const picture = { data: await readFile(join(CACHE, "looks", `${name}.pixels`)), width, height };
  return { map, picture, cells: [...background.keys()].filter((cell) => background[cell]! < 0.7) };
}

const lines: string[] = [];
for (const unseen of JSON.parse(await readFile(join(CACHE, "unseen.json"), "utf8")) as Unseen[]) {
  const judgement = readJudgement(unseen.marks, unseen.chances);
  if (!showsOutfit(judgement)) continue;
  const figure = await cachedFigure(unseen);
  const places = locate(
    figure,
    splitFigure(figure, (garment) => chanceWorn(judgement, garment)),
  );
  const observation = recordObservation(judgement, { places, headBox: null, otherHeads: [] });
  lines.push(JSON.stringify({ file: unseen.file, observation }));
}
await writeFile(join(CACHE, "unseen.jsonl"), lines.join("\n"));
