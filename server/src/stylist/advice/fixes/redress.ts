import { wantsFinery, welcomePieces } from "../look/dressCodes";
import type { Garment } from "../look/garment";
import { mainPieces, type Look } from "../look/look";
import { fromCloset, type Fix } from "./fix";
import { replace } from "./swaps";
import { takeOff } from "./tweaks";

/** Under this mark, one swap will not do. */
export const FAR_OFF = 25;

const isFarFromFormal = ({ occasion, scores }: Look): boolean => occasion === "formal" && scores.occasion < FAR_OFF;

function rethink(look: Look, a: Garment[]): Fix {
  if (!look.traditional) return fromCloset(`swap.rethink.${look.occasion}`, { a }, a);
  return fromCloset(wantsFinery(look) ? "swap.traditional.finer" : "swap.traditional.simpler", { a });
}

/** A named swap for the first of the pieces, unless it is the right kind already or the whole outfit has to go. */
export function upgrade(look: Look, a: Garment[]): (Fix | false | undefined)[] {
  const isRightKind = welcomePieces(look).includes(a[0]!);
  const isWithinReach = !look.traditional && look.scores.occasion >= FAR_OFF;
  return [
    isWithinReach && isRightKind && look.occasion === "work" && fromCloset("swap.classic", { a }, a),
    isWithinReach &&
      !(isRightKind && a.length > 1) &&
      replace(look, look.occasion === "travel" ? a.slice(-1) : a.slice(0, 1)),
    rethink(look, a),
  ];
}

/** The ways to be rid of pieces that break the dress code, best first. */
export function answers(look: Look, culprits: Garment[]): (Fix | false | undefined)[] {
  const [worst, second] = culprits;
  return [
    isFarFromFormal(look) && {
      ...rethink(look, [...new Set([...culprits, ...mainPieces(look)])].slice(0, 2)),
      removes: [...look.clothes, ...culprits],
    },
    !second && worst?.slot === "extra" && takeOff(look, worst),
    replace(look, culprits),
    rethink(look, culprits),
  ];
}
