import { NO_OUTFIT_MESSAGE } from "@outfit-rating/contract";
import { PhotoRefusal } from "../../photos/refusal";
import type { Observation } from "../observation";
import { gatherEvidence } from "./evidence";
import { showsPerson, sightInGoodLight } from "./figure";
import { findFace, headAround, isPortrait, otherHeads } from "./head";
import { chanceWorn, judge, showsOutfit } from "./judgement";
import { TOO_DARK } from "./light";
import type { RunNetwork } from "./networks";
import { decodePicture } from "./picture";
import { locate } from "./places";
import { recordObservation } from "./record";
import { splitFigure } from "./regions";

const noOutfit = (message = NO_OUTFIT_MESSAGE): PhotoRefusal => new PhotoRefusal("no_outfit", message);

export async function observe(run: RunNetwork, jpeg: Buffer): Promise<Observation> {
  const views = await sightInGoodLight(run, await decodePicture(jpeg));
  const { close, photo, brightness } = views;
  if (brightness < TOO_DARK) throw noOutfit("This photo is too dark to judge. Turn on a light, or face a window.");
  const face = findFace(close);
  if (!showsPerson(views) || (face && isPortrait(close, face))) throw noOutfit();

  const judgement = await judge(run, await gatherEvidence(run, photo, close));
  if (!showsOutfit(judgement)) throw noOutfit();

  const headBox = face ? headAround(close, face) : null;
  const places = locate(
    close,
    splitFigure(close, (garment) => chanceWorn(judgement, garment)),
  );
  const observation = recordObservation(judgement, { places, headBox, otherHeads: otherHeads(views, headBox) });
  // With neither legs nor a head, it is a sleeve at the edge of some other picture.
  if (observation.framing === "upper" && !face) throw noOutfit();
  return observation;
}
