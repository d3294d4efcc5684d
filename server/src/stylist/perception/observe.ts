import { NO_OUTFIT_MESSAGE } from "@outfit-rating/contract";
import { PhotoRefusal } from "../../photos/refusal";
import { CUTS, FLAWS } from "../labels";
import type { Observation } from "../observation";
import { gatherEvidence } from "./evidence";
import { showsPerson, sightWearer, type Sighting } from "./figure";
import { findFace, headAround, isPortrait } from "./head";
import { judge, likeliest, sureOf, type Judgement } from "./judgement";
import { measureLight } from "./light";
import { isOnePiece } from "./naming";
import type { RunNetwork } from "./networks";
import { measureOutline } from "./outline";
import { decodePicture, type Picture } from "./picture";
import { describePieces } from "./pieces";
import { reconcile } from "./reconcile";
import { splitFigure } from "./regions";

/** Low, because a real outfit almost never raises any doubt. */
const DOUBT_OF_OUTFIT = 0.2;
const SURE_OF_CUT = 0.65;
const SURE_OF_FLAW = 0.7;
const SURE_OF_BARE_FEET = 0.7;

const noOutfit = (): PhotoRefusal => new PhotoRefusal("no_outfit", NO_OUTFIT_MESSAGE);

/** Everything that follows the models. */
function interpret(photo: Picture, { wide, close }: Sighting, judgement: Judgement, face?: number[]): Observation {
  const regions = splitFigure(close, judgement);
  const framing = likeliest(["full", "knee", "upper"] as const, (view) => judgement.view[view]);
  return {
    version: 1,
    framing,
    marks: judgement.marks,
    dressCode: judgement.dressCode,
    cut: sureOf(judgement.cut, CUTS, SURE_OF_CUT),
    flaw: sureOf(judgement.flaw, FLAWS, SURE_OF_FLAW),
    pieces: describePieces(close, regions, judgement, measureLight(wide.picture)),
    onePiece: isOnePiece(judgement, regions),
    barefoot: judgement.shoes.barefoot >= SURE_OF_BARE_FEET,
    mayWear: { ...judgement.extras, outer: 1 - judgement.outer.none },
    outline: framing === "full" ? measureOutline(close, regions, photo) : null,
    headBox: face ? headAround(close, face) : null,
  };
}

export async function observe(run: RunNetwork, jpeg: Buffer): Promise<Observation> {
  const photo = await decodePicture(jpeg);
  const sighting = await sightWearer(run, photo);
  const face = findFace(sighting.close);
  if (!showsPerson(sighting) || (face && isPortrait(sighting.close, face))) throw noOutfit();
  const judgement = await judge(run, await gatherEvidence(run, photo, sighting.close));
  if (judgement.view.none > DOUBT_OF_OUTFIT) throw noOutfit();
  return interpret(photo, sighting, reconcile(judgement), face);
}
