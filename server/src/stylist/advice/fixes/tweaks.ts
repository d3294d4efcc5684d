import { isDark } from "../../colors/harmony";
import type { ExtraKind } from "../../labels";
import { isKind, type Garment } from "../look/garment";
import { LONG_HEMS } from "../look/kinds";
import { extra, mayUncover, shownTop, sizableClothes, upperPiece, type Look } from "../look/look";
import { lowerHem, topLength } from "../look/shape";
import type { PhraseId } from "../words/phrasebook";
import { seedOf } from "../words/speaker";
import { rightNow, type Fix } from "./fix";

/** A change that needs no other clothes, or nothing where it does not suit what is worn. */
type Tweak = (look: Look) => Fix | undefined;

const isDressedUp = ({ occasion, level }: Look): boolean => occasion === "formal" || level >= 4.2;

export const tuck: Tweak = (look) => {
  const { bottom, seen, traditional } = look;
  const top = shownTop(look);
  if (!top || !bottom || seen.onePiece || traditional || isKind(bottom, "leggings", "joggers")) return;
  // A top that ends near the waistline, or is worn with a belt or tie on show, is tucked already.
  if ((seen.outline?.topHem ?? 1) < 0.37 || extra(look, "belt", "tie") || isKind(look.outer, "suit")) return;
  if (isKind(top, "tee", "shirt", "blouse", "polo", "tank")) return rightNow("now.tuck", { a: top, b: bottom });
  // A top of no known kind may be cropped, unless it was measured.
  const hangsLoose = isKind(top, "sweater") || (!top.kind && topLength(look) !== undefined);
  return hangsLoose && bottom.kind && !isDressedUp(look) ? rightNow("now.frontTuck", { a: top, b: bottom }) : undefined;
};

const loosenTuck: Tweak = (look) => {
  const { top, bottom, outer, traditional } = look;
  const isSoft = isKind(top, "shirt", "blouse", "tee") && topLength(look) === "high";
  return isSoft && bottom && !outer && !traditional && !isDressedUp(look)
    ? rightNow("now.loosenTuck", { a: top, b: bottom })
    : undefined;
};

export const pushSleeves: Tweak = (look) => {
  const layer = look.outer ?? look.top;
  if (isDressedUp(look) || !mayUncover(look)) return;
  if (isKind(layer, "shirt", "denim")) return rightNow("now.rollSleeves", { a: layer });
  if (isKind(layer, "tee")) return rightNow("now.foldSleeves", { a: layer });
  const isUnnamedLayer = layer?.slot === "outer" && !layer.likelyKind && layer.share > 0.3;
  const pushes = isKind(layer, "blazer", "jacket", "leather", "cardigan", "sweater", "hoodie", "trench", "blouse");
  return layer && (pushes || isUnnamedLayer) ? rightNow("now.pushSleeves", { a: layer }) : undefined;
};

export const openLayer: Tweak = (look) => {
  const { outer, top } = look;
  const opens = isKind(outer, "coat", "trench", "jacket", "leather", "denim", "cardigan", "puffer");
  // Much of the top in view means that the layer is open already.
  if (!opens || !top || top.share > outer.share * 0.2 || !mayUncover(look)) return;
  return rightNow("now.open", { a: outer, b: top });
};

export const fasten: Tweak = ({ outer }) =>
  isKind(outer, "suit", "blazer", "coat", "trench") ? rightNow("now.fasten", { a: outer }) : undefined;

export const cuff: Tweak = (look) => {
  const { bottom, shoes } = look;
  if (!isKind(bottom, "jeans", "pants") || !shoes || isKind(shoes, "boots", "heels") || isDressedUp(look)) return;
  const isCropped = (lowerHem(look) ?? 1) < 0.88;
  return mayUncover(look) && !isCropped ? rightNow("now.cuff", { a: bottom, b: shoes }) : undefined;
};

export function takeOff(look: Look, garment: Garment | undefined): Fix | undefined {
  if (isKind(garment, "bag", "backpack", "tie", "sunglasses", "necklace")) {
    return rightNow("now.leave", { a: garment }, [garment]);
  }
  if (!garment || garment !== look.outer || !look.top || isKind(garment, "suit") || !mayUncover(look)) return;
  return rightNow("now.dropLayer", { a: garment, b: look.top }, [garment]);
}

const checkHem: Tweak = ({ clothes, seen }) => {
  const long = clothes.find((garment) => isKind(garment, ...LONG_HEMS));
  return long && seen.framing === "full" ? rightNow("now.hem", { a: long }) : undefined;
};

const setCollar: Tweak = (look) => {
  const top = shownTop(look);
  if (!isKind(top, "shirt", "polo") || extra(look, "tie", "scarf")) return;
  const isOffDuty = look.occasion !== "work" && look.occasion !== "formal";
  return rightNow(isOffDuty && mayUncover(look) ? "now.openCollar" : "now.neatCollar", { a: top });
};

const checkCoat: Tweak = (look) => {
  const { outer, occasion } = look;
  const isIndoors = occasion === "formal" || occasion === "party";
  const isOutdoorLayer = isKind(outer, "coat", "trench", "puffer");
  return isIndoors && isOutdoorLayer && mayUncover(look) ? rightNow("now.checkCoat", { a: outer }) : undefined;
};

const pocketShades: Tweak = (look) => {
  const a = extra(look, "sunglasses");
  return a && (look.occasion === "work" || look.occasion === "formal") ? rightNow("now.shades", { a }) : undefined;
};

const adjust =
  (id: PhraseId, kind: ExtraKind): Tweak =>
  (look) => {
    const a = extra(look, kind);
    return a && rightNow(id, { a });
  };

const cleanShoes: Tweak = ({ shoes }) =>
  shoes && !isKind(shoes, "sandals") ? rightNow("now.cleanShoes", { a: shoes }) : undefined;

const carryBag: Tweak = (look) => {
  const [a, b] = [extra(look, "bag"), upperPiece(look)];
  if (!a) return;
  if (look.occasion === "travel") return rightNow("now.packBag", { a });
  if (look.occasion !== "everyday") return rightNow("now.bagInHand", { a, b });
  return b.pattern ? undefined : rightNow("now.bagAcross", { a, b });
};

const capeLayer: Tweak = (look) => {
  const [{ outer, occasion }, b] = [look, shownTop(look)];
  const drapes = isKind(outer, "blazer", "jacket", "leather", "denim", "cardigan", "coat", "trench");
  const isEvening = occasion === "date" || occasion === "party";
  return drapes && isEvening && b && mayUncover(look) ? rightNow("now.capeLayer", { a: outer, b }) : undefined;
};

const sitDown: Tweak = ({ clothes, occasion, traditional }) => {
  const a = clothes.find((garment) =>
    isKind(garment, "minidress", "miniskirt", "mididress", "midiskirt", "dress", "skirt"),
  );
  const isSeated = occasion !== "everyday" && occasion !== "party";
  return a && isSeated && !traditional ? rightNow("now.sitDown", { a }) : undefined;
};

const emptyPockets: Tweak = ({ clothes, occasion }) => {
  const a = clothes.find((garment) => isKind(garment, "suit", "jeans", "pants", "shorts", "joggers"));
  return a && occasion !== "travel" ? rightNow("now.pockets", { a }) : undefined;
};

const brush: Tweak = ({ clothes }) => {
  const isCloth = (garment: Garment): boolean => !isKind(garment, "leather", "puffer", "fur", "jeans", "denim");
  const dark = clothes.find((garment) => garment.color?.neutral && isDark(garment.color) && isCloth(garment));
  return dark && rightNow("now.lint", { a: dark });
};

export const press: Tweak = (look) => {
  const holdsNoCrease = (garment: Garment): boolean =>
    garment.pattern === "shine" ||
    isKind(
      garment,
      "leather",
      "puffer",
      "fur",
      "denim",
      "jeans",
      "leggings",
      "joggers",
      "sweater",
      "cardigan",
      "hoodie",
    );
  const a = sizableClothes(look).find((garment) => !holdsNoCrease(garment) && (garment.kind || garment.slot === "top"));
  return a && rightNow("now.steam", { a });
};

/** Suits any outfit, so it is offered only when nothing else does. */
export const moveTest = ({ lead }: Look): Fix => rightNow("now.moveTest", { a: lead });

/** Every tweak that suits the outfit: those that restyle it, then upkeep. */
export function tweaksFor(look: Look): Fix[] {
  const varied = (tweaks: Tweak[]): Fix[] =>
    tweaks.flatMap((tweak) => tweak(look) ?? []).sort((a, b) => seedOf(look, a.id) - seedOf(look, b.id));
  const a = look.lead;
  return [
    ...(look.traditional ? [rightNow("now.drape", { a })] : []),
    ...varied([
      tuck,
      loosenTuck,
      pushSleeves,
      openLayer,
      cuff,
      checkHem,
      setCollar,
      checkCoat,
      capeLayer,
      pocketShades,
      adjust("now.tie", "tie"),
      adjust("now.belt", "belt"),
    ]),
    ...varied([fasten, carryBag, sitDown, adjust("now.clasp", "necklace")]),
    ...varied([brush, emptyPockets]),
    ...varied([press, cleanShoes]),
  ];
}

/** The tweaks that bear on how the clothes hang. There is always one. */
export const fitTweaks = (look: Look): Fix[] => [
  ...[tuck, fasten, pushSleeves, cuff, emptyPockets, press].flatMap((tweak) => tweak(look) ?? []),
  look.traditional ? rightNow("now.drape", { a: look.lead }) : moveTest(look),
];
