import type { MainPart, Occasion } from "@outfit-rating/contract";
import { isAccent } from "../wardrobe/colors";
import { CASUAL, dressiness, EVENING, has, isA, isGarment, NEAT, SMART, SPORTY } from "../wardrobe/traits";
import { isOffLimits, isTraditional, keepsCovered, type Worn } from "./clothes";
import { faultsOf, WANTED } from "./faults";
import { isFor, withChanges, type Look } from "./look";
import { standIn } from "./remedies";
import type { Suggestion } from "./suggestions";
import { listOf } from "./words/grammar";
import type { Line } from "./words/line";
import { phrase, say } from "./words/say";

const AT_HOME_BETWEEN: Record<Occasion, [number, number]> = {
  everyday: [SPORTY, NEAT],
  travel: [SPORTY, NEAT],
  date: [CASUAL, SMART],
  party: [NEAT, EVENING],
  work: [NEAT, SMART],
  formal: [SMART, EVENING],
};

function canStay(piece: Worn, look: Look): boolean {
  const [least, most] = AT_HOME_BETWEEN[look.occasion];
  const level = dressiness(piece);
  const looksInformal =
    isFor(look, "formal") &&
    (!piece.plain || piece.shape === "slouchy" || (piece.part !== "onePiece" && isAccent(piece)));
  const isKnown = !!piece.type && !has(piece, "type", "pants", "jacket");
  return (
    isKnown &&
    level >= least &&
    level <= most &&
    !looksInformal &&
    faultsOf(piece, look).every(({ rule }) => rule.category === "fit")
  );
}

/** The garments and shoes that have to go. When one change would put those right, it is the garments as a set. */
function leavingOf(look: Look): Worn[] {
  const clothes = look.pieces.filter(
    (piece) => (isGarment(piece) || piece.part === "shoes") && !isOffLimits(piece, look),
  );
  const wrong = clothes.filter((piece) => !canStay(piece, look));
  return wrong.some(isGarment) && wrong.length > 1
    ? wrong
    : clothes.filter((piece) => isGarment(piece) || wrong.includes(piece));
}

/** Dresses the wearer again, a part at a time, so that each color goes with the last. */
function redress(look: Look, leaving: Worn[]): Worn[] {
  const goes = (part: MainPart): boolean => !look[part] || leaving.includes(look[part]);
  const keepsItsForm = look.onePiece && (isA(look.onePiece, "dress") || !goes("onePiece"));
  // The jacket goes on first, since a shirt with none would be faulted.
  const jacket: MainPart[] = isFor(look, "work", "formal") ? ["outer"] : [];
  const parts: MainPart[] = keepsItsForm ? ["onePiece", "shoes"] : ["bottom", ...jacket, "top", "shoes"];
  const dropped = leaving.filter(({ part }) => !parts.includes(part as MainPart));
  let dressed = withChanges(
    look,
    dropped.map(({ id }) => ({ pieceId: id, details: null })),
  );
  return parts.filter(goes).flatMap((part) => {
    const fix = standIn(dressed, part, dressed[part]);
    dressed = fix?.after ?? dressed;
    return fix?.item ?? [];
  });
}

const ORDER: MainPart[] = ["onePiece", "outer", "top", "bottom", "shoes"];

function describe(look: Look, items: Worn[]): string {
  const trousers = items.find(({ type }) => type === "trousers");
  const isSuit = isFor(look, "formal") && trousers && items.some(({ type }) => type === "blazer");
  const suit = look.plan === "black-tie" ? "a black tuxedo" : "a dark suit";
  const named = ORDER.flatMap((part) => items.filter((item) => item.part === part)).flatMap((a) => {
    if (isSuit && a === trousers) return [];
    return isSuit && a.type === "blazer" ? suit : phrase(look, { words: ["{a.any}"], cast: { a } }).text;
  });
  return listOf(named);
}

export type FreshStart = { gist: Line; weakness: Line; suggestion: Suggestion; leaving?: Worn[] };

/** Traditional dress is not at fault, and nothing from another wardrobe is offered in its place. */
function inTheSameTradition(look: Look): FreshStart {
  const isGrandDay = isFor(look, "formal", "party");
  const a = look.garments.length > 0 ? look.garments : "this outfit";
  const cast = {
    a,
    how: isGrandDay ? "simpler" : "dressier",
    later: isGrandDay ? "a quieter day" : "a celebration",
    other: isGrandDay ? "a more ceremonial" : "a lighter, simpler",
  };
  const suggestion = say(look, {
    words: ["Start again with {other} outfit in the same tradition, and keep this one for {later}."],
    cast,
  });
  return {
    gist: { words: ["{a} [is] {how} than most people will wear"], cast },
    weakness: {
      words: ["No single change will do: nothing is wrong with {a}, but [it] [is] {how} than is usual for {event}."],
      cast,
    },
    suggestion: { ...suggestion, pieceIds: look.garments.map(({ id }) => id), effort: "swap" },
  };
}

/** For an outfit that no one change would save. */
export function startOver(look: Look): FreshStart {
  if (isTraditional(look)) return inTheSameTradition(look);
  const wrong = leavingOf(look);
  // The rail has nothing that is sure to cover as much as a robe or a long dress worn with a head wrap.
  const staysCovered = keepsCovered(look) && !!look.onePiece;
  const items = staysCovered ? [] : redress(look, wrong);
  // A top or trousers with no stand-in has to stay, or the new outfit would be half of one.
  const isNeeded = ({ part }: Worn): boolean =>
    (part === "top" || part === "bottom") &&
    !look.onePiece &&
    items.length > 0 &&
    !items.some((item) => item.part === part);
  const a = wrong.filter((piece) => !isNeeded(piece));
  const b = look.pieces.filter((piece) => piece.part !== "extra" && piece.part !== "bag" && !a.includes(piece));
  const isUnderdressed = a.every((piece) => dressiness(piece) < AT_HOME_BETWEEN[look.occasion][0]);
  const why = isUnderdressed ? "[is] too casual" : "[suits] a different occasion";
  const outfit =
    describe(look, items) || `something ${WANTED[look.occasion]}${staysCovered ? ", with the same coverage" : ""}`;
  const cast = { a: a.length > 0 ? a : "this outfit", b, outfit, wanted: WANTED[look.occasion] };
  const keep = b.length > 0 ? [{ words: ["{b} can stay."], cast }] : [];
  const suggestion = say(look, { words: ["Start again with {outfit}."], cast }, ...keep);
  return {
    gist: { words: [`{a} ${why}`], cast: { a: a.length > 0 ? a.slice(0, 3) : "this" } },
    weakness: { words: [`No single change will do: {a} ${why}, and {event} calls for something {wanted}.`], cast },
    suggestion: { ...suggestion, pieceIds: [...a, ...b].map(({ id }) => id), effort: "swap" },
    leaving: a,
  };
}
