// Prints the wardrobe model's terms for each described training photo, so that training and the server share them.
// Usage: node --import tsx training/wardrobe_terms.mts TRAINING_DIR
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { OCCASIONS, STYLES, type Details, type Extra } from "@outfit-rating/contract";
import { CHANGE_TARGETS, type Flaw } from "../server/src/stylist/observation";
import { SIGNS, termsOf } from "../server/src/stylist/wardrobe/terms";

type Described = { pieces: Record<string, Omit<Details, "part">>; extras: Extra[] };
type Labelled = { file: string; stylist: { flaw: Flaw | "ok" } };

const read = <Content,>(name: string): Content => JSON.parse(readFileSync(join(process.argv[2]!, name), "utf8"));
const described = read<Record<string, Described>>("details.json");

const outfits = read<{ items: Labelled[] }>("labels.json").items.flatMap(({ file, stylist }) => {
  const outfit = described[file];
  if (!outfit) return [];
  const pieces = [
    ...Object.entries(outfit.pieces).map(([part, fields]) => ({ ...fields, part })),
    ...outfit.extras.map((type) => ({ part: "extra", type })),
  ] as Details[];
  const terms = termsOf({ pieces, flaw: stylist.flaw === "ok" ? null : stylist.flaw });
  return { ...outfit, file, stylist, terms };
});

console.log(JSON.stringify({ occasions: OCCASIONS, styles: STYLES, targets: CHANGE_TARGETS, signs: SIGNS, outfits }));
