// Clothes and accessories that come from one way of dressing.
import type { PieceType, Style } from "@outfit-rating/contract";
import { isGarment } from "../../wardrobe/traits";
import type { Worn } from "../clothes";
import { FAIR, type Look } from "../look";
import type { PraiseRule } from "./rule";

const MOST_GARMENTS = 2;

/** The photo must show the style, and both an accessory and a garment must be typical of it. */
const inOneVein = (styles: Style[], name: string, typical: PieceType[]): PraiseRule<Look> => ({
  category: "accessories",
  find(a, { outfit, garments, scores }) {
    const belongs = ({ type }: Worn): boolean => typical.includes(type!);
    if (isGarment(a) || !belongs(a) || !styles.includes(outfit.style) || scores.accessories < FAIR) return false;
    const b = garments.filter(belongs).slice(0, MOST_GARMENTS);
    return b.length > 0 && { b };
  },
  gist: `{a} [matches] the ${name} of {b}`,
  words: [`{a.colored} [shares] the ${name} of {b}, so the look is consistent.`],
});

export const STYLE_PRAISE = {
  workwear: inOneVein(["rugged"], "rugged, workwear feel", [
    "trucker",
    "utility",
    "overshirt",
    "parka",
    "jeans",
    "cargo",
    "workboots",
    "beanie",
    "backpack",
  ]),
  preppy: inOneVein(["preppy"], "neat, preppy feel", [
    "blazer",
    "cardigan",
    "shirt",
    "polo",
    "sweater",
    "chinos",
    "loafers",
    "laceups",
    "flats",
  ]),
  tailored: inOneVein(["classic"], "classic polish", [
    "blazer",
    "overcoat",
    "trench",
    "shirt",
    "trousers",
    "loafers",
    "laceups",
    "pumps",
    "briefcase",
  ]),
  tough: inOneVein(["edgy"], "tough edge", ["biker", "workboots", "ankleboots", "heelboots", "tallboots"]),
  street: inOneVein(["street"], "streetwear ease", [
    "bomber",
    "hoodie",
    "sweatshirt",
    "cargo",
    "joggers",
    "sneakers",
    "runners",
    "backpack",
  ]),
  athletic: inOneVein(["sporty"], "athletic feel", [
    "track",
    "hoodie",
    "sportstop",
    "leggings",
    "joggers",
    "sneakers",
    "runners",
  ]),
  weekend: inOneVein(["basic", "minimal"], "weekend ease", [
    "trucker",
    "tee",
    "sweatshirt",
    "hoodie",
    "jeans",
    "chinos",
    "shorts",
    "sneakers",
  ]),
} satisfies Record<string, PraiseRule<Look>>;
