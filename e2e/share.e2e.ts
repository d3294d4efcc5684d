import sharp from "sharp";
import { expect, test } from "vitest";
import { spilledTexts } from "./harness/layout";
import { lengthenNextCheck } from "./harness/longest";
import { choosePicture, downloadCard } from "./harness/sharing";
import { browserSuite } from "./harness/suite";
import { findPatch, testPattern } from "./harness/testPattern";

const FORMATS = { "Story 9:16": [1080, 1920], "Post 4:5": [1080, 1350] };

function chunkTypes(png) {
  const types = new Set();
  for (let at = 8; at < png.length; at += png.readUInt32BE(at) + 12) types.add(png.toString("latin1", at + 4, at + 8));
  return [...types];
}

/** The mean difference between two pictures' pixels, from 0 to 255, at a small size. */
async function difference(...pictures) {
  const [a, b] = await Promise.all(
    pictures.map((picture) => sharp(picture).resize(54, 96, { fit: "fill" }).removeAlpha().raw().toBuffer()),
  );
  return a.reduce((sum, level, index) => sum + Math.abs(level - b[index]), 0) / a.length;
}

/** Gives the page a share sheet that records what it is handed, and then fails with each of `errors` in turn. */
const installShareSheet = async ({ page }, errors) => {
  await page.addInitScript((errors) => {
    window.shared = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files: [{ name, type }] }) => {
      window.shared.push(`${name} ${type}`);
      throw new DOMException("", errors.shift());
    };
  }, errors);
  await page.reload();
};

browserSuite("Sharing", {}, (app) => {
  async function openShare({ size = [960, 1280], seen: changes, ...options } = {}) {
    const { photo, seen } = await testPattern(...size);
    app.server.script.nextOutfits({ ...seen, ...changes });
    const visit = await app.visit(options);
    const located = sharp(photo).withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } });
    await visit.runCheck({ photo: await located.toBuffer() });
    await visit.tap("Share");
    return visit;
  }

  test.each([
    ["portrait", [960, 1280], 1],
    ["landscape", [1280, 720], 2.625],
  ])("both cards show all of a %s photo's outfit, undistorted, with no metadata", async (_, size, density) => {
    const visit = await openShare({ size, deviceScaleFactor: density });
    for (const [format, [width, height]] of Object.entries(FORMATS)) {
      await visit.role("radio", format).click();
      const card = await downloadCard(visit);
      expect(await sharp(card).metadata()).toMatchObject({ format: "png", width, height });
      expect(chunkTypes(card).filter((type) => type !== "sRGB")).toEqual(["IHDR", "IDAT", "IEND"]);

      for (const part of ["head", "top", "shoes"]) {
        const square = await findPatch(card, part);
        expect(square.width).toBeGreaterThan(80);
        expect(Math.abs(square.width - square.height)).toBeLessThan(4);
        expect(square.pixels / (square.width * square.height)).toBeGreaterThan(0.97);
      }
    }
  });

  test("the file is what the preview shows, and is made offline with no call to the backend", async () => {
    const visit = await openShare({ deviceScaleFactor: 2 });
    await visit.role("button", "Download").click({ trial: true });
    const preview = await visit.role("img", /^Preview of the card/).screenshot();
    await visit.page.context().setOffline(true);
    visit.calls.length = 0;
    const offline = await downloadCard(visit);
    expect(visit.calls).toEqual([]);
    expect(await difference(offline, preview)).toBeLessThan(5);

    await visit.page.context().setOffline(false);
    expect((await downloadCard(visit)).equals(offline)).toBe(true);
  });

  test("a hidden face leaves not one pixel on either card, and no photo leaves none of the photo", async () => {
    const visit = await openShare();
    await choosePicture(visit, "Hide my face");
    for (const format of Object.keys(FORMATS)) {
      await visit.role("radio", format).click();
      const card = await downloadCard(visit);
      expect(await findPatch(card, "head")).toBeUndefined();
      expect(await findPatch(card, "top")).toBeDefined();
    }

    await choosePicture(visit, "No photo");
    const card = await downloadCard(visit);
    expect([await findPatch(card, "head"), await findPatch(card, "top")]).toEqual([undefined, undefined]);
    expect((await sharp(card).stats()).channels[0].stdev).toBeGreaterThan(40);
  });

  test("a face that was not located is not pretended to be hidden", async () => {
    const visit = await openShare({ seen: { headBox: null } });
    await choosePicture(visit, "Hide my face");
    await visit.text(/couldn't find a face to hide/).waitFor();
    expect(await findPatch(await downloadCard(visit), "head")).toBeUndefined();
  });

  test("the longest text fits every card", async () => {
    const visit = await app.visit();
    await lengthenNextCheck(visit);
    await visit.runCheck({ occasion: "everyday" });
    await visit.tap("Share");
    await visit.role("checkbox", /^Add my invite code/).click();
    for (const picture of ["No photo", "Show the photo"]) {
      await choosePicture(visit, picture);
      for (const format of Object.keys(FORMATS)) {
        await visit.role("radio", format).click();
        expect(await spilledTexts(visit.page)).toEqual([]);
      }
    }
  });

  test("Copy as text fills the clipboard", async () => {
    const visit = await openShare({ permissions: ["camera", "clipboard-read", "clipboard-write"] });
    await visit.role("checkbox", /^Add my invite code/).click();
    await visit.tap("Copy as text");
    await visit.text(/^Copied/).waitFor();
    const text = await visit.page.evaluate(() => navigator.clipboard.readText());
    expect(text).toMatch(/^My outfit scored \d+\/100 for Work/);
    expect(text).toContain((await visit.user.me()).referralCode);
  });

  test("a browser's share sheet gets the file once for a double tap; cancel is silent and a failure is not", async () => {
    const visit = await app.visit();
    await installShareSheet(visit, ["AbortError", "DataError"]);
    const { totalScore } = await visit.runCheck();
    await visit.tap("Share");

    const button = visit.role("button", "Share card");
    await button.click({ trial: true });
    await button.evaluate((element) => [element.click(), element.click()]);
    await visit.page.waitForFunction(() => window.shared.length > 0);
    await button.click({ trial: true });
    expect(await visit.page.evaluate(() => window.shared)).toEqual([`outfit-work-${totalScore}-story.png image/png`]);
    expect(await visit.role("alert").count()).toBe(0);

    await button.click();
    await visit.text(/Try again, or use Copy as text/).waitFor();
  });
});
