// A category's comment when no rule has anything to say of it.
import type { Category, Occasion } from "@outfit-rating/contract";
import type { DressCode } from "../observation";
import { isGarment } from "../wardrobe/traits";
import type { Changes } from "./changes";
import { finishesOf, isOffLimits, isTraditional, mainPieces, type Worn } from "./clothes";
import { WANTED } from "./faults";
import { FAIR, isFor, POOR, type Look } from "./look";
import { standIn } from "./remedies";
import type { Line } from "./words/line";

const READS_AS: Record<DressCode, string> = {
  "black-tie": "eveningwear",
  business: "business dress",
  "smart-casual": "smart casual",
  casual: "casual daywear",
  party: "party wear",
  athletic: "sportswear",
  lounge: "loungewear",
  "cultural-formal": "occasion wear",
};

/** Where an outfit with a middling mark would do, and where it would not. */
const LIMITS: Record<Occasion, string> = {
  everyday: "fine for lunch in town, and a bit much for errands",
  date: "fine for a low-key date, and short of a smart dinner",
  work: "fine in a relaxed office, less so in a strict one",
  travel: "wearable on a trip, without being made for one",
  party: "fine at a friend's place, and short of a dressy party",
  formal: "fine for a daytime reception, and short of black tie",
};

export function limitsOf(look: Look): string {
  const { everyday, work, date, party, formal } = look.seen.marks.suits;
  const suitsSmarterPlaces = Math.max(work, date, party, formal) > everyday;
  if (isFor(look, "everyday") && !suitsSmarterPlaces)
    return "fine for a quick errand, and not quite a full day's outfit";
  const { dressCode } = look.outfit;
  const isGrand =
    dressCode === "black-tie" ||
    dressCode === "business" ||
    look.onePiece?.type === "gown" ||
    !!look.extras.suit ||
    isTraditional(look);
  return isGrand && isFor(look, "date", "party") ? "more formal than most people will be" : LIMITS[look.occasion];
}

const mainOf = (look: Look): Worn[] | string => (look.garments.length > 0 ? mainPieces(look) : "the outfit");

function passesAs(look: Look): string {
  const [code, isOffDuty] = [look.outfit.dressCode, isFor(look, "everyday", "travel")];
  const isUnderCode = code === "casual" || (isFor(look, "formal") && (code === "party" || code === "smart-casual"));
  if (isUnderCode && !isOffDuty) return "{a.colored} [is] on the relaxed side for {event}, and [carries] it off.";
  if ((code === "business" || code === "party") && isOffDuty)
    return "{a.colored} [is] smarter than {event} needs, without being out of place.";
  if (code === "party" && isFor(look, "party")) return "{a.full} [is] dressed up for a night out, yet short of formal.";
  return "{a.colored} [reads] as {code}, which suits {event}.";
}

function occasionInGeneral(look: Look, { firstChange, faults }: Changes): Line {
  const { outfit, seen, scores } = look;
  // The dress code is the photo's, so it lapses with a correction.
  const code = outfit === seen && outfit.dressCode ? READS_AS[outfit.dressCode] : undefined;
  const cast = { a: mainOf(look), code, wanted: WANTED[look.occasion], limits: limitsOf(look) };
  const line = (coded: string, plain: string): Line => ({ words: [code ? coded : plain], cast });
  if (isTraditional(look) && scores.occasion < FAIR) {
    const how = isFor(look, "formal", "party") ? "more understated" : "dressier";
    return { words: [`{a.colored} [is] ${how} than {event} calls for.`], cast };
  }
  if (scores.occasion >= FAIR && faults.every(({ rule }) => rule.category !== "occasion"))
    return line(passesAs(look), "{a.colored} [is] neither too dressy nor too casual for {event}.");
  // An outfit that is ready at least passes.
  if (scores.occasion >= POOR || firstChange === null)
    return line("{a} [reads] as {code}: {limits}.", "{a} [is] {limits}.");
  return line(
    "{a} [reads] as {code}, where {event} calls for something {wanted}.",
    "{a} [falls] short, since {event} calls for something {wanted}.",
  );
}

function colorInGeneral({ garments, pieces, scores }: Look): Line {
  const named = [...new Set([...garments, ...pieces])].filter(({ color, pattern }) => color ?? pattern);
  const a = named[0];
  const b =
    named.find(({ color, pattern }) => color !== a?.color || pattern !== a?.pattern) ??
    garments.find((piece) => !named.includes(piece));
  const line = (words: string): Line => ({ words: [words], cast: { a, b, named: named.slice(0, 3) } });
  if (!a) return line("These colors are hard to name, so this score is for their overall effect.");
  if (scores.color >= FAIR)
    return line(
      b
        ? "{a.colored} and {b.colored} sit well together."
        : "{named.colored} [named:sets] the tone, and nothing else fights it.",
    );
  return line(
    b
      ? "{a.colored} and {b.colored} are not enough to hold the palette together."
      : "{named.colored} [named:has] no second color to lift [named:them].",
  );
}

function fitInGeneral(look: Look): Line {
  const words =
    look.scores.fit >= FAIR
      ? "{a.full} [hangs] well and [looks] the right size."
      : "{a.full} would look better with a sharper outline.";
  return { words: [words], cast: { a: mainOf(look) } };
}

function unseenAccessories(look: Look, firstChange: string | null): Line {
  const lowerStays = look.lower && firstChange !== "all" && firstChange !== look.lower.id;
  const item = lowerStays && !isTraditional(look) ? standIn(look, "shoes", look.shoes)?.item : undefined;
  const why = look.outfit.framing === "full" ? "We can't make out any shoes" : "The shoes are out of frame";
  const advice = item ? " {item.any} would suit {b.colored}." : "";
  return { words: [`${why}, so this score rests on little.${advice}`], cast: { item, b: look.lower } };
}

function accessoriesInGeneral(look: Look, { faults, leaving = [], firstChange }: Changes): Line {
  const faulted = [...faults.map(({ cast }) => cast.a), ...leaving].find(
    (piece) => !isGarment(piece) && piece.type !== "barefoot",
  );
  if (faulted)
    return {
      words: [
        look.scores.accessories >= FAIR
          ? "{a.colored} [goes] with the clothes, but not with {event}."
          : "{a.colored} [is] the weak point here.",
      ],
      cast: { a: faulted },
    };
  const a = finishesOf(look)
    .filter((piece) => !isOffLimits(piece, look))
    .slice(0, 3);
  if (a.length === 0) return unseenAccessories(look, firstChange);
  const words =
    look.scores.accessories < FAIR
      ? "{a.colored} [does] little for {b}."
      : "{a.colored} [goes] easily with {b.colored}.";
  return { words: [words], cast: { a, b: mainOf(look) } };
}

export const IN_GENERAL: Record<Category, (look: Look, changes: Changes) => Line> = {
  color: colorInGeneral,
  fit: fitInGeneral,
  accessories: accessoriesInGeneral,
  occasion: occasionInGeneral,
};
