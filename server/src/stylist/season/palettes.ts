import type { Season } from "@outfit-rating/contract";
import type colors from "./colors.json";

type ColorName = keyof typeof colors;

type Palette = { character: string; best: ColorName[]; avoid: ColorName[] };

// prettier-ignore
export const PALETTES: Record<Season, Palette> = {
  "Bright Spring": {
    character: "clear, vivid colors with some warmth",
    best: [
      "Ivory", "Bright navy", "Poppy red", "Coral", "Hot pink", "Tangerine",
      "Sunflower", "Lime", "Kelly green", "Turquoise", "Electric blue", "Violet",
    ],
    avoid: ["Dusty rose", "Mauve", "Taupe", "Sage", "Blue gray", "Khaki"],
  },
  "True Spring": {
    character: "warm, fresh, sunny colors",
    best: [
      "Cream", "Camel", "Chestnut", "Poppy red", "Coral", "Warm pink",
      "Apricot", "Tangerine", "Sunflower", "Apple green", "Kelly green", "Turquoise",
    ],
    avoid: ["Black", "Charcoal", "Burgundy", "Mauve", "Icy blue", "Blue gray"],
  },
  "Light Spring": {
    character: "light, warm pastels",
    best: [
      "Ivory", "Light camel", "Peach", "Apricot", "Light coral", "Warm pink",
      "Watermelon", "Butter yellow", "Pistachio", "Mint", "Aqua", "Sky blue",
    ],
    avoid: ["Black", "Charcoal", "Burgundy", "Eggplant", "Dark olive", "Espresso"],
  },
  "Light Summer": {
    character: "light, cool pastels",
    best: [
      "Soft white", "Dove gray", "Powder pink", "Rose pink", "Watermelon", "Pale lemon",
      "Seafoam", "Light aqua", "Powder blue", "Sky blue", "Periwinkle", "Lavender",
    ],
    avoid: ["Black", "Espresso", "Rust", "Mustard", "Orange", "Dark olive"],
  },
  "True Summer": {
    character: "cool, calm blues, roses and grays",
    best: [
      "Soft white", "Blue gray", "Soft navy", "Powder pink", "Rose pink", "Raspberry",
      "Sea green", "Powder blue", "Cornflower", "Periwinkle", "Lavender", "Soft plum",
    ],
    avoid: ["Orange", "Mustard", "Rust", "Camel", "Olive", "Tomato red"],
  },
  "Soft Summer": {
    character: "muted, smoky colors on the cool side",
    best: [
      "Soft white", "Pewter", "Cocoa", "Soft navy", "Dusty rose", "Mauve",
      "Soft plum", "Eucalyptus", "Dusty teal", "Slate blue", "Powder blue", "Dove gray",
    ],
    avoid: ["Black", "Orange", "Hot pink", "Lime", "Electric blue", "Sunflower"],
  },
  "Soft Autumn": {
    character: "muted, earthy colors on the warm side",
    best: [
      "Oatmeal", "Mushroom", "Camel", "Cocoa", "Salmon", "Terracotta",
      "Rosewood", "Honey", "Khaki", "Sage", "Moss", "Dusty teal",
    ],
    avoid: ["Black", "Pure white", "Fuchsia", "Electric blue", "Lemon", "Royal purple"],
  },
  "True Autumn": {
    character: "warm, rich spice and leaf colors",
    best: [
      "Cream", "Camel", "Chestnut", "Chocolate", "Tomato red", "Rust",
      "Pumpkin", "Mustard", "Moss", "Olive", "Forest green", "Teal",
    ],
    avoid: ["Pure white", "Icy pink", "Fuchsia", "Lavender", "Blue gray", "Royal blue"],
  },
  "Deep Autumn": {
    character: "deep, warm colors",
    best: [
      "Cream", "Bronze", "Espresso", "Oxblood", "Brick red", "Tomato red",
      "Rust", "Mustard", "Dark olive", "Forest green", "Deep teal", "Eggplant",
    ],
    avoid: ["Powder pink", "Powder blue", "Lavender", "Mint", "Dove gray", "Dusty rose"],
  },
  "Deep Winter": {
    character: "deep, cool jewel colors",
    best: [
      "Black", "Pure white", "Charcoal", "Midnight blue", "True red", "Burgundy",
      "Magenta", "Plum", "Pine", "Emerald", "Deep teal", "Sapphire",
    ],
    avoid: ["Peach", "Beige", "Light camel", "Khaki", "Salmon", "Sage"],
  },
  "True Winter": {
    character: "cool, crisp colors in strong contrast",
    best: [
      "Black", "Pure white", "Silver", "Navy", "Cherry", "Fuchsia",
      "Icy pink", "Emerald", "Pine", "Icy blue", "Cobalt", "Royal purple",
    ],
    avoid: ["Orange", "Camel", "Mustard", "Rust", "Olive", "Peach"],
  },
  "Bright Winter": {
    character: "clear, vivid colors on the cool side",
    best: [
      "Black", "Pure white", "Bright navy", "True red", "Hot pink", "Fuchsia",
      "Lemon", "Emerald", "Turquoise", "Icy blue", "Electric blue", "Violet",
    ],
    avoid: ["Beige", "Taupe", "Dusty rose", "Sage", "Terracotta", "Khaki"],
  },
};
