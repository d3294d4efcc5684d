import type { Field, Value } from "@outfit-rating/contract";

/** Neighboring words that careful people would each use for the same thing. Saying one for the other misleads nobody. */
const LOOK_ALIKES: { [F in Field]?: [Value<F>, Value<F>][] } = {
  type: [
    ["overcoat", "trench"],
    ["jacket", "bomber"],
    ["jacket", "utility"],
    ["jacket", "biker"],
    ["shirt", "blouse"],
    ["blouse", "tunic"],
    ["tank", "cami"],
    ["sweater", "turtleneck"],
    ["sweatshirt", "hoodie"],
    ["dress", "gown"],
    ["pants", "trousers"],
    ["pants", "chinos"],
    ["pants", "leggings"],
    ["trousers", "chinos"],
    ["sneakers", "runners"],
    ["loafers", "flats"],
    ["ankleboots", "workboots"],
    ["ankleboots", "heelboots"],
    ["sandals", "slides"],
    ["tote", "handbag"],
    ["shoulder", "crossbody"],
    ["necklace", "bignecklace"],
  ],
  color: [
    ["black", "charcoal"],
    ["charcoal", "gray"],
    ["gray", "silver"],
    ["white", "cream"],
    ["cream", "beige"],
    ["beige", "camel"],
    ["camel", "brown"],
    ["olive", "green"],
    ["green", "teal"],
    ["navy", "blue"],
    ["blue", "lightblue"],
    ["purple", "lilac"],
    ["red", "burgundy"],
    ["yellow", "gold"],
  ],
  pattern: [
    ["print", "floral"],
    ["print", "graphic"],
  ],
  length: [
    ["ankle", "cuffed"],
    ["knee", "midi"],
    ["knee", "long"],
  ],
  shape: [
    ["aline", "full"],
    ["aline", "pleated"],
    ["flared", "full"],
    ["wide", "flare"],
  ],
  neck: [["crew", "scoop"]],
};

export function passesFor(field: Field, one: string, other: string): boolean {
  const pairs: string[][] = LOOK_ALIKES[field] ?? [];
  return one === other || pairs.some((pair) => pair.includes(one) && pair.includes(other));
}
