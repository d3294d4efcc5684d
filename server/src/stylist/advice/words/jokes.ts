// The brutal voice's jokes set where a piece belongs against where it is going.
import type { Occasion, PieceType, Value } from "@outfit-rating/contract";
import type { Worn } from "../clothes";

const HOME_OF_SURFACE: Partial<Record<Value<"fabric"> | Value<"pattern">, string[]>> = {
  sequin: ["a disco", "a New Year's Eve party"],
  satin: ["a cocktail bar", "a prom"],
  velvet: ["the opera"],
  sheer: ["a nightclub"],
  lace: ["a garden party"],
  fur: ["a movie premiere", "an Arctic expedition"],
  leather: ["a rock concert", "a biker bar"],
  animal: ["a safari"],
  camo: ["boot camp"],
  floral: ["a garden center", "a luau"],
  graphic: ["a comic convention", "a skate park"],
};

const HOMES: [string[], PieceType[]][] = [
  [
    ["the gym", "a spin class"],
    ["track", "sportstop", "leggings"],
  ],
  [["a 10K", "the gym"], ["runners"]],
  [
    ["the couch", "a study hall"],
    ["hoodie", "joggers", "sweatshirt"],
  ],
  [
    ["the pool", "the beach"],
    ["slides", "sandals", "barefoot", "sunglasses"],
  ],
  [
    ["a barbecue", "the boardwalk"],
    ["shorts", "tank", "cami", "wedges"],
  ],
  [["a car wash", "the laundromat"], ["tee"]],
  [
    ["a rodeo", "the hardware store"],
    ["jeans", "trucker", "overalls"],
  ],
  [
    ["a campsite", "a fishing trip"],
    ["parka", "utility", "cargo", "overshirt", "workboots"],
  ],
  [
    ["a ski lift", "a bus stop in January"],
    ["puffer", "beanie", "gloves"],
  ],
  [
    ["a skate park", "the mall"],
    ["sneakers", "bomber"],
  ],
  [["a biker bar", "a rock concert"], ["biker"]],
  [["a ball game", "a truck stop"], ["cap"]],
  [["a vineyard", "a ranch"], ["brimhat"]],
  [["homeroom", "a hostel"], ["backpack"]],
  [
    ["the farmers' market", "the library"],
    ["tote", "cardigan", "sweater"],
  ],
  [
    ["a tax audit", "a shareholders' meeting"],
    ["briefcase", "tie"],
  ],
  [
    ["the Oscars", "a coronation"],
    ["gown", "bowtie", "furcoat"],
  ],
];
const HEELS: PieceType[] = ["pumps", "heelsandals", "heelboots"];

function homesOf({ type, fabric, pattern, length }: Worn, occasion: Occasion): string[] {
  const isDaytime = ["everyday", "work", "travel"].includes(occasion);
  const surface = HOME_OF_SURFACE[pattern!] ?? (isDaytime ? HOME_OF_SURFACE[fabric!] : undefined);
  const byType = HOMES.find(([, types]) => types.includes(type!))?.[0];
  const isNightOut = isDaytime && (HEELS.includes(type!) || length === "mini");
  return surface ?? byType ?? (isNightOut ? ["a nightclub", "a catwalk"] : []);
}

const SETUPS: Record<Occasion, string[]> = {
  everyday: ["You are buying milk, and {a} [thinks] [it's] going to HOME.", "It's a Tuesday, not HOME."],
  date: [
    "Your date will assume that you stopped by on the way to HOME.",
    "Unless the date is at HOME, {a} got the wrong address.",
  ],
  work: [
    "Your boss will assume that you came straight from HOME.",
    "{a} would get promoted at HOME, and nowhere else.",
  ],
  travel: ["Your ticket is for a middle seat, and {a} booked HOME.", "Gate 42 is a long way from HOME."],
  party: ["The host will think that you were on your way to HOME.", "{a} would rather be at HOME, and it shows."],
  formal: ["The doorman will give you directions to HOME.", "The invitation did not mention HOME."],
};

/** None when the piece has no natural home to laugh about. */
export const jokesAbout = (piece: Worn, occasion: Occasion): string[] =>
  homesOf(piece, occasion).flatMap((home) => SETUPS[occasion].map((setup) => setup.replace("HOME", home)));
