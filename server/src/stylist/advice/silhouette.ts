import { lightnessGap } from "../colors/harmony";
import { isKind, isPatterned, isPlain, type Garment } from "./look/garment";
import { LONG_HEMS, SHORT_HEMS } from "./look/kinds";
import { lowerPiece, mainPieces, type Look } from "./look/look";
import { isRoomy, lowerHem, outerLength, taper, topLength } from "./look/shape";
import type { Line } from "./words/line";

function measuredNotes(look: Look): Line[] {
  const { outer, top, bottom } = look;
  const [upper, lower] = [outer ?? top, lowerPiece(look)];
  const [shape, hem, layer] = [taper(look), topLength(look), outerLength(look)];
  const notes: (Line | undefined)[] = [
    shape && upper && lower && layer !== "long"
      ? { id: `silhouette.${shape}`, cast: { a: [...new Set([upper, lower])] } }
      : undefined,
    layer && !(layer === "middle" && shape) ? { id: `silhouette.${layer}Layer`, cast: { a: outer! } } : undefined,
    hem && !outer ? { id: `silhouette.${hem}Break`, cast: { a: top!, b: bottom! } } : undefined,
  ];
  return notes.filter((note) => note !== undefined);
}

const CLEAR_CONTRAST = 25;

/** Which of two garments draws the eye. */
function weightNote(pair: Garment[]): Line | undefined {
  const [lighter, darker] = pair.filter(isPlain).sort((a, b) => b.color.lightness - a.color.lightness);
  if (lighter && darker && lightnessGap(lighter.color, darker.color) >= CLEAR_CONTRAST)
    return { id: "silhouette.lightAndDark", cast: { a: lighter, b: darker } };
  const busy = pair.find(isPatterned);
  return busy && lighter && { id: "silhouette.busyHalf", cast: { a: busy, b: lighter } };
}

/** What the kinds and the cut say of the outline, where it could not be measured. */
function inferredNote(look: Look): Line {
  const { outer, seen } = look;
  const [lower, a] = [lowerPiece(look), mainPieces(look)];
  if (lower && seen.framing !== "upper") {
    const cast = { a: lower };
    if (isKind(lower, ...SHORT_HEMS) || (lowerHem(look) ?? 1) < 0.58) return { id: "silhouette.shortHem", cast };
    if (isKind(lower, "mididress", "midiskirt")) return { id: "silhouette.midiHem", cast };
    if (isKind(lower, ...LONG_HEMS)) return { id: "silhouette.longHem", cast };
  }
  if (isKind(outer, "puffer", "fur", "cape")) return { id: "silhouette.padded", cast: { a: outer } };
  if (isKind(outer, "suit", "blazer")) return { id: "silhouette.tailored", cast: { a: outer } };
  if (isRoomy(look)) return { id: "silhouette.roomy", cast: { a } };
  if (outer) return { id: "silhouette.framed", cast: { a: outer } };
  const weight = weightNote(a);
  if (weight) return weight;
  if (seen.cut === "slim") return { id: "silhouette.close", cast: { a } };
  if (seen.cut === "regular") return { id: "silhouette.even", cast: { a } };
  return { id: a.length > 1 ? "silhouette.twoBlocks" : "silhouette.oneBlock", cast: { a } };
}

/** One or two notes on the outline. They describe it and leave the judging to the fit mark. */
export function silhouetteNotes(look: Look): Line[] {
  if (look.traditional) return [{ id: "silhouette.traditional", cast: { a: look.lead } }];
  const measured = measuredNotes(look);
  return measured.length > 0 ? measured : [inferredNote(look)];
}
