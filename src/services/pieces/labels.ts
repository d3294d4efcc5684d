import type { Field, Part } from "@outfit-rating/contract";

export const PART_LABELS: Record<Part, string> = {
  outer: "Jacket or coat",
  top: "Top",
  onePiece: "Dress or one-piece",
  bottom: "Pants or skirt",
  shoes: "Shoes",
  bag: "Bag",
  extra: "Accessory",
};

export const FIELD_LABELS: Record<Field, string> = {
  type: "Type",
  color: "Color",
  pattern: "Pattern",
  fabric: "Fabric",
  trim: "Trim",
  sleeves: "Sleeves",
  neck: "Neckline",
  hem: "Hem",
  worn: "Worn",
  length: "Length",
  shape: "Shape",
  cut: "Cut",
};

/** What it means for a piece to have none. */
export const PLAIN_LABELS: Partial<Record<Field, string>> = {
  pattern: "Plain",
  fabric: "Ordinary cloth",
  trim: "No trim",
};

/** For the values that are not words as they stand. */
export const VALUE_LABELS: Partial<Record<string, string>> = {
  stripe: "Stripes",
  check: "Checks",
  animal: "Animal print",
  dots: "Polka dots",
  print: "Other print",
  colorblock: "Two-tone",
  sequin: "Sequins",
  ruffle: "Ruffles",
  embellished: "Beads or embroidery",
  nosleeve: "None",
  shortsleeve: "Short",
  pushed: "Rolled",
  fullsleeve: "Long",
  vneck: "V-neck",
  collaropen: "Open collar",
  collarclosed: "Closed collar",
  highneck: "High",
  bareshoulder: "Bare shoulders",
  flare: "Flared",
  aline: "A-line",
  toshoe: "To the shoe",
};
