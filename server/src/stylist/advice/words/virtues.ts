import type { PieceType, Value } from "@outfit-rating/contract";
import type { Worn } from "../clothes";

// What a garment does for any outfit, as words that follow its name.

const OF_FABRIC: Partial<Record<Value<"fabric">, string>> = {
  sequin: "[catches] the light with every move",
  satin: "[has] a sheen that reads as dressed up",
  velvet: "[has] a depth that flat cloth can't match",
  lace: "[adds] fine detail that rewards a closer look",
  sheer: "[adds] lightness and movement",
  fur: "[adds] plush texture and volume",
  tweed: "[has] a rich, tailored texture",
  suede: "[adds] a soft, matte texture",
  leather: "[adds] shine and some edge",
  quilted: "[adds] texture without a print",
};

const OF_PATTERN: Record<Value<"pattern">, string> = {
  stripe: "[adds] a crisp, graphic rhythm",
  check: "[adds] depth with a classic pattern",
  floral: "[brings] softness and a mix of color",
  animal: "[adds] a bold streak that still works as a neutral",
  dots: "[is] playful without being loud",
  graphic: "[gives] the outfit its personality",
  camo: "[adds] a rugged, streetwise note",
  print: "[brings] all the pattern that the outfit needs",
  colorblock: "[sets] bold blocks of color against each other",
};

const OF_TRIM: Record<Value<"trim">, string> = {
  ripped: "[adds] a worn-in edge",
  ruffle: "[adds] softness and movement",
  embellished: "[has] decorative work that rewards a closer look",
};

const OF_TYPE: Partial<Record<PieceType, string>> = {
  blazer: "[adds] a sharp shoulder and some structure",
  overcoat: "[makes] whatever is under it look more polished",
  trench: "[adds] polish without weight",
  parka: "[adds] an easy, practical bulk",
  puffer: "[adds] warmth and a bold, rounded shape",
  furcoat: OF_FABRIC.fur,
  biker: "[adds] edge and a crisp, short outline",
  bomber: "[gives] a neat, sporty outline",
  trucker: "[adds] texture and some easy structure",
  utility: "[adds] a relaxed, practical structure",
  track: "[keeps] things light and sporty",
  cardigan: "[adds] a soft layer that is easy to take off",
  vest: "[adds] a layer without bulk in the sleeves",
  cape: "[adds] sweep and drama",
  overshirt: "[adds] a light layer with a collar",
  robe: "[adds] length and movement",
  shirt: "[brings] a collar and a crisp front",
  blouse: "[drapes] softly and still [looks] dressed",
  sweater: "[adds] soft texture and still [looks] neat",
  turtleneck: "[gives] a clean, unbroken neckline",
  polo: "[has] the ease of a tee with a collar",
  hoodie: "[keeps] things soft and relaxed",
  corset: "[gives] the outfit a sculpted center",
  overalls: "[gives] the outfit a playful workwear shape",
  trousers: "[holds] a clean line and [looks] dressed",
  chinos: "[is] as easy as jeans and a step neater",
  cargo: "[adds] a utility edge",
  joggers: "[stays] comfortable through hours of sitting",
};

export function virtueOf({ type, fabric, pattern, trim }: Worn): string | undefined {
  if (trim) return OF_TRIM[trim];
  if (pattern && type !== "traditional") return OF_PATTERN[pattern];
  return (fabric && OF_FABRIC[fabric]) ?? OF_TYPE[type!];
}
