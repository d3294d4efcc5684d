import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Field, MainPart, Occasion, Review } from "@outfit-rating/contract";

export type Ratings = {
  view: string;
  dress_code: string;
  pattern: string;
  flaw: string;
  suits: Record<Occasion, number>;
  fit: number;
  color: number;
  accessories: number;
};

export type Description = {
  pieces: Partial<Record<MainPart, Partial<Record<Field, string>> & { trims?: string[] }>>;
  extras: string[];
  style: string;
  change: Record<Occasion, string | null>;
};

export type Labeled = {
  file: string;
  source: string;
  showsNoOutfit: boolean;
  ratings?: Ratings;
  description?: Description;
};

/** No reviews when the photo was refused. */
export type Judged = Labeled & { reviews?: Record<Occasion, Review> };

/** Evaluation sets nest a photo's labels, and training sets do not. */
type Item = {
  file: string;
  source: string;
  recent?: true;
  stylist?: Ratings;
  labels?: { stylist?: Ratings; outfit_visible?: boolean };
};

export const showsOutfit = ({ ratings }: Labeled): boolean => ratings?.view === "full" || ratings?.view === "knee";

/** The photos that should be rated, and those that should be refused. */
export async function readLabels(folder: string): Promise<Labeled[]> {
  const read = async <Json>(name: string): Promise<Json> => JSON.parse(await readFile(join(folder, name), "utf8"));
  const { items } = await read<{ items: Item[] }>("labels.json");
  const descriptions = await read<Record<string, Description>>("details.json");
  return items
    .map(({ file, source, recent, labels, stylist = labels?.stylist }) => ({
      file,
      source: recent ? "recent" : source,
      showsNoOutfit: file.startsWith("no-outfit/") || stylist?.view === "none",
      ratings: stylist,
      description: descriptions[file],
    }))
    .filter((photo) => photo.showsNoOutfit || showsOutfit(photo));
}
