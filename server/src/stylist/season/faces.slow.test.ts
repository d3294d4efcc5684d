import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import type { Season } from "@outfit-rating/contract";
import sharp from "sharp";
import { beforeAll, describe, expect, test } from "vitest";
import { normalizePhoto } from "../../photos/normalize";
import { loadStylist } from "../load";
import type { Stylist } from "../stylist";
import { stepsApart } from "./stepsApart";

const { TEST_PHOTOS_DIR } = process.env;
if (!TEST_PHOTOS_DIR) process.stderr.write("Skipped color season on real faces: TEST_PHOTOS_DIR is not set.\n");

/** `person` comes from a file name such as "london-016-smiling.jpg". */
type Face = { person: string; jpeg: Buffer; season: Season; lightness: number };

/** The mean gray level of the middle of a portrait: enough to rank skin from dark to light. */
async function lightnessOf(jpeg: Buffer): Promise<number> {
  const cells = await sharp(jpeg).greyscale().resize(7, 7, { fit: "fill" }).raw().toBuffer();
  return cells[3 * 7 + 3];
}

/** `gains` multiply red, green and blue light. */
const relit = (jpeg: Buffer, gains: number[]): Promise<Buffer> =>
  sharp(jpeg)
    .linear(
      gains.map((gain) => gain ** (1 / 2.2)),
      [0, 0, 0],
    )
    .jpeg({ quality: 90 })
    .toBuffer();

describe.skipIf(!TEST_PHOTOS_DIR)("color season on real faces", () => {
  let stylist: Stylist;
  const faces: Face[] = [];

  beforeAll(async () => {
    stylist = await loadStylist();
    const folder = join(TEST_PHOTOS_DIR, "faces");
    for (const name of await readdir(folder)) {
      const { jpeg } = await normalizePhoto(await readFile(join(folder, name)));
      const { season } = await stylist.estimateSeason(jpeg);
      faces.push({ person: name.replace(/-[^-]+$/, ""), jpeg, season, lightness: await lightnessOf(jpeg) });
    }
    faces.sort((a, b) => a.lightness - b.lightness);
  }, 900_000);

  const onePerPerson = () => [...new Map(faces.map((face) => [face.person, face])).values()];

  test("the same person gets the same or a neighboring season twice", () => {
    const steps = onePerPerson().flatMap((face) =>
      faces
        .filter((other) => other !== face && other.person === face.person)
        .map((other) => stepsApart(face.season, other.season)),
    );
    expect(steps.length).toBeGreaterThan(0);
    expect(Math.max(...steps)).toBeLessThanOrEqual(1);
  });

  test("the darkest third of people do not all get one season", () => {
    const people = onePerPerson();
    const seasons = people.slice(0, people.length / 3).map(({ season }) => season);
    expect(new Set(seasons).size).toBeGreaterThan(1);
  });

  test("dim light is refused, on the darkest face and on the lightest", async () => {
    for (const { jpeg } of [faces[0], faces.at(-1)]) {
      const dimmed = await relit(jpeg, [0.12, 0.12, 0.12]);
      await expect(stylist.estimateSeason(dimmed)).rejects.toMatchObject({ code: "poor_light" });
    }
  });

  test("tungsten light on the lightest face is refused", async () => {
    const tinted = await relit(faces.at(-1).jpeg, [1.15, 0.9, 0.5]);
    await expect(stylist.estimateSeason(tinted)).rejects.toMatchObject({ code: "poor_light" });
  });
});
