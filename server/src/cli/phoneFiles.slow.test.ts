import { spawn } from "node:child_process";
import { once } from "node:events";
import { appendFile } from "node:fs/promises";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { PHOTO_MAX_BYTES } from "@outfit-rating/contract";
import sharp from "sharp";
import { expect, test } from "vitest";
import { PACKAGE_ROOT } from "../paths";
import { CLI } from "../testing/serverProcess";
import { storageForTest } from "../testing/suite";

test("rate scores phones' files within 3 of the clean one, and ends quietly when its reader leaves", async ({
  skip,
}) => {
  skip(!process.env.TEST_PHOTOS_DIR, "TEST_PHOTOS_DIR is not set");
  const [clean, heic] = ["orientation-1.jpg", "photo.heic"].map((name) =>
    join(process.env.TEST_PHOTOS_DIR, "files", name),
  );
  const { DATA_DIR: shelf } = (await storageForTest({ embedded: true })).env;
  const [manyPixels, manyBytes] = [join(shelf, "64.jpg"), join(shelf, "24.jpg")];
  await sharp(clean).resize(6936, 9248, { fit: "fill" }).jpeg({ optimiseCoding: false }).toFile(manyPixels);
  const finest = { quality: 100, chromaSubsampling: "4:4:4", optimiseCoding: false };
  await sharp(clean).resize(3932).jpeg(finest).toFile(manyBytes);
  // Phones append a motion clip to the picture.
  await appendFile(manyBytes, Buffer.alloc(PHOTO_MAX_BYTES));

  const files = [clean, heic, manyPixels, manyBytes];
  const [node, ...start] = CLI;
  const rate = spawn(node, [...start, "rate", "--json", ...files, clean, clean, clean], { cwd: PACKAGE_ROOT });
  const ending = Promise.all([once(rate, "exit"), text(rate.stderr)]);
  const totals = [];
  for await (const line of createInterface(rate.stdout)) {
    if (totals.push(JSON.parse(line).totalScore) === files.length) break;
  }
  rate.stdout.destroy();

  expect(await ending).toEqual([[0, null], ""]);
  expect(
    totals.map((total) => Math.abs(total - totals[0]) <= 3),
    `${totals}`,
  ).toEqual([true, true, true, true]);
});
