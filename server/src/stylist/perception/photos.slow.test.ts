import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { normalizePhoto } from "../../photos/normalize";
import { loadStylist } from "../load";
import { settle } from "../outfit/settle";

const { TEST_PHOTOS_DIR } = process.env;
if (!TEST_PHOTOS_DIR) process.stderr.write("Skipped garments in real photos: TEST_PHOTOS_DIR is not set.\n");

// Only street style has garment masks, so a parser can be good there and blind to everything else.
test.skipIf(!TEST_PHOTOS_DIR)(
  "clothes are found in photos that are not street style",
  { timeout: 900_000 },
  async () => {
    const stylist = await loadStylist();
    const folder = join(TEST_PHOTOS_DIR, "occasion");
    const names = (await readdir(folder)).filter((name, index) => name.startsWith("fashionpedia") && index % 3 === 0);
    expect(names.length).toBeGreaterThan(5);
    for (const name of names) {
      const { pieces } = settle(await stylist.observe((await normalizePhoto(await readFile(join(folder, name)))).jpeg));
      expect(
        pieces.some(({ id, place }) => ["outer", "top", "onePiece"].includes(id) && place?.hex),
        name,
      ).toBe(true);
    }
  },
);
