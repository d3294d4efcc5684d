import { OCCASIONS, VOICES } from "@outfit-rating/contract";
import { describe, expect, test } from "vitest";
import { SWATCHES } from "../../colors/swatches";
import type { PieceKind } from "../../labels";
import type { Observation } from "../../observation";
import { buildObservation, seenPiece } from "../../testing/build";
import { reviewOutfit } from "../review";
import { nameOf } from "./garment";
import { trustedGarments } from "./trust";

const { navy, white, tan } = SWATCHES;
const unsure = (kind: PieceKind, hex: string = navy) => seenPiece(kind, hex, { confidence: 0.75 });
const namesIn = (...pieces: Observation["pieces"]) => trustedGarments(buildObservation({ pieces })).map(nameOf);
const everythingSaid = (seen: Observation) =>
  OCCASIONS.flatMap((occasion) => VOICES.map((voice) => reviewOutfit(seen, occasion, voice)))
    .flatMap(({ verdict, categories, feedback }) => [
      verdict,
      ...categories.map((c) => c.comment),
      ...feedback.map((f) => f.text),
    ])
    .join(" ");

describe("an unsure kind", () => {
  test.each([
    ["blazer", "navy jacket"],
    ["vest", "navy outer layer"],
    ["hoodie", "navy top"],
    ["gown", "navy dress"],
    ["leggings", "navy pants"],
    ["maxiskirt", "navy bottoms"],
    ["heels", "shoes"],
  ] as const)("%s is spoken of as %s", (kind, name) => {
    expect(namesIn(unsure(kind))).toEqual([name]);
  });

  test("a midi skirt is a skirt only where its hem rules out pants", () => {
    const named = (lowerHem: number) => {
      const outline = { lowerToUpperWidth: 0.7, topHem: null, outerHem: null, lowerHem };
      return trustedGarments(buildObservation({ pieces: [unsure("midiskirt")], outline }))[0].noun;
    };
    expect([named(0.62), named(0.85)]).toEqual(["skirt", "bottoms"]);
  });

  test("keeps its label, and is in no sentence", () => {
    const seen = buildObservation({
      pieces: [unsure("blouse"), unsure("joggers"), unsure("heels"), unsure("necklace")],
    });
    expect(reviewOutfit(seen, "work", "balanced").pieces.map(({ kind, name }) => [kind, name])).toEqual(
      seen.pieces.map(({ kind }) => [kind, `navy ${kind}`]),
    );
    expect(everythingSaid(seen)).not.toMatch(/blouse|joggers|heels|necklace|chain/);
  });

  test("still takes the blame for a low occasion mark", () => {
    const pieces = [seenPiece("tee", white), seenPiece("jeans", navy), unsure("heels")];
    const { verdict } = reviewOutfit(
      buildObservation({ pieces, marks: { suits: { travel: 30 } } }),
      "travel",
      "balanced",
    );
    expect(verdict).toMatch(/your shoes/i);
  });

  test("an unsure scarf still keeps its wearer covered", () => {
    const seen = buildObservation({ pieces: [seenPiece("shirt", white), seenPiece("pants", navy), unsure("scarf")] });
    expect(everythingSaid(seen)).not.toMatch(/sleeves/);
  });
});

test("leggings under a dress are not spoken of, since they may be tights", () => {
  expect(namesIn(seenPiece("mididress", navy), seenPiece("leggings", navy))).toEqual(["navy midi dress"]);
});

test("a piece stored without a confidence keeps its kind", () => {
  expect(namesIn(seenPiece("blazer", navy), seenPiece("bag", null))).toEqual(["navy blazer", "bag"]);
});

test("tan is named on boots, but on open shoes it may be the foot", () => {
  expect([...namesIn(seenPiece("boots", tan)), ...namesIn(seenPiece("sandals", tan))]).toEqual([
    "tan boots",
    "sandals",
  ]);
});

test("a blend of colors is not named, on a label or in a sentence", () => {
  const sweater = (hex: string) => seenPiece("sweater", null, { colors: [{ hex, daylightHex: hex, share: 0.3 }] });
  expect([namesIn(sweater("#808080")), namesIn(sweater("#c81923"))]).toEqual([["sweater"], ["red sweater"]]);
  expect(reviewOutfit(buildObservation({ pieces: [sweater("#808080")] }), "work", "balanced").pieces[0].name).toBe(
    "sweater",
  );
});

test("a layer that may not be there is left to the top under it", () => {
  const layer = (confidence: number) => ({ ...seenPiece("coat", tan), kind: null, confidence });
  expect(namesIn(layer(0.7), seenPiece("shirt", navy))).toEqual(["navy shirt"]);
  expect(namesIn(layer(0.95), seenPiece("shirt", navy))).toHaveLength(2);
});
