import { readdir } from "node:fs/promises";
import { extname, join } from "node:path";
import { CATEGORY_LABELS, type Check } from "@outfit-rating/contract";
import sharp from "sharp";
import { expect, test } from "vitest";
import { photosDir, realPhoto } from "./harness/environment";
import { browserSuite } from "./harness/suite";
import type { Visit } from "./harness/visit";

const CLEAN = "orientation-1.jpg";
const REFUSED = { "truncated.jpg": "damaged", "zero-bytes.jpg": "empty" };
const TYPES = { ".jpg": "image/jpeg", ".png": "image/png", ".webp": "image/webp", ".heic": "image/heic" };

const outfit = () => realPhoto(`files/${CLEAN}`);
const fileNamed = async (name: string) => ({
  name,
  mimeType: TYPES[extname(name)],
  buffer: await realPhoto(`files/${name}`),
});

/** The clean photo as a 64 megapixel phone would save it, and as a 24 megapixel camera would, in over 10 MB. */
async function largeFiles() {
  const enlarged = async (height: number) => sharp(await outfit()).resize({ height });
  const huge = await (await enlarged(10_000)).jpeg().toBuffer();
  const grain = {
    width: 200,
    height: 200,
    channels: 3,
    background: "gray",
    noise: { type: "gaussian", mean: 128, sigma: 4 },
  } as const;
  const heavy = await (
    await enlarged(6_100)
  )
    .composite([{ input: await sharp({ create: grain }).png().toBuffer(), tile: true, blend: "overlay" }])
    .jpeg({ quality: 100, chromaSubsampling: "4:4:4", optimizeCoding: false })
    .toBuffer();
  expect(heavy.length).toBeGreaterThan(10_000_000);
  return Object.entries({ huge, heavy }).map(([name, buffer]) => ({ name, mimeType: "image/jpeg", buffer }));
}

async function expectScoresOnScreen(visit: Visit, check: Check): Promise<void> {
  expect(check.categories).toHaveLength(4);
  for (const { category, score } of check.categories) {
    await visit.role("group", new RegExp(`^${CATEGORY_LABELS[category]}: ${score} out of 100`)).waitFor();
  }
  for (const score of [check.totalScore, ...check.categories.map((part) => part.score)]) {
    expect(score).toSatisfy((value: number) => Number.isInteger(value) && value >= 0 && value <= 100);
  }
}

browserSuite("With the real stylist", { realStylist: true }, (app) => {
  test("acceptance check 1: a new user's photo for Work gets a total and four scores, and leaves 2 checks", async () => {
    const visit = await app.visit({ user: null, camera: await outfit() });
    await visit.signIn("new@example.com");
    await visit.tap("Get started");
    await visit.text("3 checks left today").waitFor();
    await visit.tap("Check outfit");
    await visit.tap("Take photo");
    await expectScoresOnScreen(visit, await visit.resultOf(() => visit.submit({ occasion: "work" })));

    await visit.tap("Back");
    await visit.text("2 checks left today").waitFor();
  });

  test("acceptance check 4: with the camera denied, the message appears and the gallery completes a check", async () => {
    const visit = await app.visit({ camera: false });
    await visit.tap("Check outfit");
    await visit.text("Camera access is off").waitFor();
    expect(await visit.role("button", "Take photo").count()).toBe(0);

    await visit.choosePhoto(await outfit());
    await expectScoresOnScreen(visit, await visit.resultOf(() => visit.submit()));
  });

  test("acceptance check 10: the supportive and brutal voices word one photo differently, and score it the same", async () => {
    const visit = await app.visit();
    const supportive = await visit.runCheck({ photo: await outfit(), voice: "supportive" });
    await visit.text(supportive.verdict).waitFor();
    const brutal = await visit.runCheck({ photo: await outfit(), voice: "brutal" });
    await visit.text(brutal.verdict).waitFor();

    expect(brutal.verdict).not.toBe(supportive.verdict);
    expect(brutal.feedback.map(({ text }) => text)).not.toEqual(supportive.feedback.map(({ text }) => text));
    expect(brutal.totalScore).toBe(supportive.totalScore);
  });

  test("a covered lens is refused, and costs nothing", async () => {
    const visit = await app.visit();
    await visit.tap("Check outfit");
    await visit.choosePhoto(await realPhoto("no-outfit/blank-covered-lens.jpg"));
    await visit.submit();
    await visit.text(/too dark/).waitFor();
    expect((await visit.user.me()).checksLeft).toBe(3);
  });

  test(
    "every valid form of one photo is sent upright, small and bare, and scores within 3 of the clean one",
    { timeout: 900_000 },
    async () => {
      const user = await app.server.signIn();
      await user.goPremium();
      const visit = await app.visit({ user, camera: false });
      // Playwright leaves files out of a request's body, so the page has to keep what it sends.
      await visit.page.evaluate(() => {
        const { append } = FormData.prototype;
        FormData.prototype.append = function (name, value) {
          window.lastUpload = value;
          append.call(this, name, value);
        };
      });
      const clean = await visit.runCheck({ photo: await fileNamed(CLEAN) });

      const names = (await readdir(join(photosDir!, "files"))).filter((name) => !(name in REFUSED) && name !== CLEAN);
      expect(names.length).toBeGreaterThan(10);
      for (const photo of [...(await Promise.all(names.map(fileNamed))), ...(await largeFiles())]) {
        const { name } = photo;
        const { autoOrient: upright } = await sharp(photo.buffer).metadata();
        const { totalScore } = await visit.runCheck({ photo });
        const bytes = await visit.page.evaluate(async () => [...new Uint8Array(await window.lastUpload.arrayBuffer())]);
        const { format, width, height, exif } = await sharp(Buffer.from(bytes)).metadata();
        expect.soft({ format, exif }, name).toEqual({ format: "jpeg", exif: undefined });
        expect.soft(height, name).toBeLessThanOrEqual(1280);
        expect.soft(width / height, name).toBeCloseTo(upright.width / upright.height, 2);
        if (name !== "greyscale.jpg") expect.soft(Math.abs(totalScore - clean.totalScore), name).toBeLessThanOrEqual(3);
      }
    },
  );

  test.each(Object.entries(REFUSED))("%s is refused with a message that names the cause", async (name, cause) => {
    const visit = await app.visit({ camera: false });
    await visit.tap("Check outfit");
    await visit.choosePhoto(await fileNamed(name));
    expect(await visit.role("alert").textContent()).toContain(cause);
  });
});
