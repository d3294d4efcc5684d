import sharp from "sharp";
import { expect, test } from "vitest";
import { scoring } from "../server/src/testing";
import { expectAccessible } from "./harness/axe";
import { doubleText, spilledTexts } from "./harness/layout";
import { lengthenNextCheck } from "./harness/longest";
import { downloadCard, halved, scan } from "./harness/sharing";
import { browserSuite } from "./harness/suite";
import { findPatch, testPattern } from "./harness/testPattern";

const DESIGNS = ["Cover", "Scores"];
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

/** Runs `look` with each of these designs in both sizes. */
async function inEveryShape(visit, designs, look) {
  for (const design of designs) {
    if (design) await visit.role("radio", design).click();
    for (const [format, size] of Object.entries(FORMATS)) {
      await visit.role("radio", format).click();
      await look(size);
    }
  }
}

/** The words and the QR code of the story in the preview that lie where story apps draw their own. */
const underStoryControls = (visit) =>
  visit.role("img", /^Preview of the card/).evaluate((card) => {
    const { top, height } = card.getBoundingClientRect();
    return [...card.querySelectorAll("[dir=auto], svg:has(rect + path)")]
      .map((part) => [part.textContent, part.getBoundingClientRect()])
      .filter(([, box]) => box.top < top + 0.14 * height - 0.5 || box.bottom > top + 0.8 * height + 0.5)
      .map(([words]) => words);
  });

browserSuite("Sharing", {}, (app) => {
  async function openShare({ size = [960, 1280], seen: change = () => {}, ...options } = {}) {
    const { photo, seen } = await testPattern(...size);
    app.server.script.nextOutfits({ ...seen, ...change(seen) });
    const visit = await app.visit(options);
    const located = sharp(photo).withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } });
    await visit.runCheck({ photo: await located.toBuffer() });
    await visit.tap("Share");
    return visit;
  }

  test.each([
    ["portrait", [960, 1280], 1],
    ["landscape", [1280, 720], 2.625],
  ])("every card shows a %s photo undistorted, has no metadata, and scans when halved", async (_, size, density) => {
    const visit = await openShare({ size, deviceScaleFactor: density });
    await inEveryShape(visit, DESIGNS, async ([width, height]) => {
      const card = await downloadCard(visit);
      expect(await sharp(card).metadata()).toMatchObject({ format: "png", width, height });
      expect(chunkTypes(card).filter((type) => type !== "sRGB")).toEqual(["IHDR", "IDAT", "IEND"]);
      expect(await scan(await halved(card))).toMatch(new RegExp(`^${app.server.url}/i\\?score=\\d+&occasion=work$`));
      for (const part of ["head", "top"]) {
        const square = await findPatch(card, part);
        expect(square.width).toBeGreaterThan(80);
        expect(Math.abs(square.width - square.height)).toBeLessThan(4);
        expect(square.pixels / (square.width * square.height)).toBeGreaterThan(0.97);
      }
    });
  });

  test("the file is what the preview shows, and is made offline with no call to the backend", async () => {
    const visit = await openShare({ deviceScaleFactor: 2 });
    for (const design of DESIGNS) {
      await visit.role("radio", design).click();
      await visit.role("button", "Download").click({ trial: true });
      const preview = await visit.role("img", /^Preview of the card/).screenshot();
      await visit.page.context().setOffline(true);
      visit.calls.length = 0;
      const offline = await downloadCard(visit);
      expect(visit.calls).toEqual([]);
      expect(await difference(offline, preview)).toBeLessThan(5);

      await visit.page.context().setOffline(false);
      expect((await downloadCard(visit)).equals(offline)).toBe(true);
    }
  });

  test("a face leaves not one pixel even when taken for a bystander's, and no photo leaves none of the photo", async () => {
    const visit = await openShare({
      seen: ({ headBox }) => ({ headBox: [0.2, 0.05, 0.1, 0.1], otherHeads: [headBox] }),
    });
    await visit.role("radio", "Hide my face").click();
    await inEveryShape(visit, DESIGNS, async () => {
      const card = await downloadCard(visit);
      expect(await findPatch(card, "head")).toBeUndefined();
      expect(await findPatch(card, "top")).toBeDefined();
    });

    await visit.role("radio", "No photo").click();
    const card = await downloadCard(visit);
    expect([await findPatch(card, "head"), await findPatch(card, "top")]).toEqual([undefined, undefined]);
    expect((await sharp(card).stats()).channels[0].stdev).toBeGreaterThan(40);
  });

  test("a face that was not found keeps the photo out until a sticker is added, moved and sized over it", async () => {
    const visit = await openShare({ seen: () => ({ headBox: null }) });
    await visit.role("radio", "Hide my face").click();
    await visit.text(/couldn't find a face to hide/).waitFor();
    expect(await findPatch(await downloadCard(visit), "top")).toBeUndefined();

    await visit.tap("Move or add stickers");
    const canvas = visit.role("img", /^Your photo/);
    const { width, height } = await canvas.boundingBox();
    const at = (x, y) => ({ x: x * width, y: y * height });
    await canvas.click({ position: at(0.2, 0.5) });
    await canvas.dragTo(canvas, { sourcePosition: at(0.2, 0.5), targetPosition: at(0.66, 0.11) });
    for (let taps = 0; taps < 3; taps++) await visit.tap("Smaller");
    await visit.tap("Done");
    expect(await findPatch(await downloadCard(visit), "head")).toBeDefined();

    await visit.tap("Move or add stickers");
    for (let taps = 0; taps < 3; taps++) await visit.tap("Larger");
    await visit.tap("Done");
    const card = await downloadCard(visit);
    expect([await findPatch(card, "head"), await findPatch(card, "top")]).toEqual([undefined, expect.anything()]);
  });

  test("before and after, and A or B, hide both faces and carry the link", async () => {
    const { photo, seen } = await testPattern(960, 1280);
    app.server.script.nextOutfits(seen, seen, seen, seen);
    const visit = await app.visit();
    await visit.runCheck({ photo });
    await visit.tap("I changed it");
    await visit.choosePhoto(photo);
    await visit.resultOf(() => visit.tap("Submit"));

    async function checkPair(title) {
      await visit.tap("Share");
      await visit.role("img", new RegExp(`^Preview of the card. ${title}`)).waitFor();
      await visit.role("radio", "Hide my face").click();
      await inEveryShape(visit, [undefined], async ([, height]) => {
        const card = await downloadCard(visit);
        expect(await findPatch(card, "head")).toBeUndefined();
        expect((await findPatch(card, "top")).width).toBeGreaterThan(540);
        expect(await scan(await halved(card))).toContain(`${app.server.url}/i?`);
        if (height === 1920) expect(await underStoryControls(visit)).toEqual([]);
      });
    }
    await checkPair("Before and after");

    const [a, b] = (await visit.user.ok("GET /checks")).items.map(({ id }) => ({ checkId: id }));
    await visit.user.ok("POST /compare", { a, b, occasion: "date" });
    await visit.page.goto(app.server.url);
    await visit.tap(/^Compare/);
    await visit.tap(/^Past comparisons/);
    await visit.tap(/Date/);
    await checkPair("A or B");
  });

  test("the longest text fits every card, clear of a story's controls", async () => {
    const visit = await app.visit();
    await lengthenNextCheck(visit);
    await visit.runCheck({ occasion: "everyday" });
    await visit.tap("Share");
    await visit.role("checkbox", /^Add my invite code/).click();
    await visit.tap(/Pick the quote/);
    await visit.page.getByRole("dialog").getByRole("radio").last().click();
    for (const picture of ["No photo", "Show all"]) {
      await visit.role("radio", picture).click();
      await inEveryShape(visit, DESIGNS, async ([, height]) => {
        expect(await spilledTexts(visit.page)).toEqual([]);
        if (height === 1920) expect(await underStoryControls(visit)).toEqual([]);
      });
    }
  });

  test("axe finds nothing on Share or its sheets, and a small phone with large text holds them", async () => {
    const visit = await openShare({ viewport: { width: 320, height: 568 }, reducedMotion: "reduce" });
    const steps = [
      () => visit.role("radio", "Hide my face").click(),
      () => visit.tap("Move or add stickers"),
      () => visit.tap("Done").then(() => visit.tap(/Pick the quote/)),
    ];
    for (const step of steps) {
      await step();
      await expectAccessible(visit.page);
    }
    await doubleText(visit.page);
    expect(await spilledTexts(visit.page)).toEqual([]);
  });

  test("a friend scans a card and signs up; the occasion is chosen for them, and both get their bonus", async () => {
    app.server.script.nextOutfits(scoring(84));
    const sender = await app.visit({ permissions: ["camera", "clipboard-read", "clipboard-write"] });
    await sender.runCheck({ occasion: "date" });
    await sender.tap("Share");
    await sender.role("checkbox", /^Add my invite code/).click();
    await sender.tap("Copy link");
    await sender.text(/^Copied/).waitFor();
    const card = await downloadCard(sender);
    const link = `${app.server.url}/i/${(await sender.user.me()).referralCode}?score=84&occasion=date`;
    const copied = await sender.page.evaluate(() => navigator.clipboard.readText());
    expect([await scan(card), await scan(await halved(card)), copied]).toEqual([link, link, link]);

    const friend = await app.visit({ user: null });
    await friend.page.goto(link);
    await friend.role("heading", "Beat my 84").waitFor();
    await expectAccessible(friend.page);
    await friend.role("link", "Rate my outfit").click();
    await friend.text(/Your friend scored 84 for Date/).waitFor();
    await friend.page.reload();
    await friend.signIn("friend@example.com");
    await friend.tap("Get started");
    await friend.tap("Redeem the code");
    await friend.text(/^Code redeemed/).waitFor();
    await friend.tap("Check outfit");
    await friend.choosePhoto();
    expect((await friend.resultOf(() => friend.tap("Submit"))).occasion).toBe("date");

    await friend.page.reload();
    await sender.page.reload();
    for (const visit of [friend, sender]) {
      await visit.tap(/^Invite friends/);
      await visit.text("Bonus checks left: 5").waitFor();
    }
    expect(await friend.page.getByText(/Beat your friend/).count()).toBe(0);
  });

  test("an unknown code, or one that comes too late, opens the app and says why it cannot be used", async () => {
    const { referralCode } = await (await app.server.signIn()).me();
    async function follow(code, reason, user) {
      const visit = await app.visit({ user });
      await visit.page.goto(`${app.server.url}/i/${code}`);
      await visit.role("link", "Rate my outfit").click();
      await visit.tap("Redeem the code");
      await visit.text(reason).waitFor();
      expect(await visit.role("button", "Check outfit").isEnabled()).toBe(true);
    }
    await follow("AAAAAAAA", /We don't know that code/);
    await app.server.signIn("late@example.com");
    app.server.clock.advance({ days: 8 });
    await follow(referralCode, /only in your first 7 days/, await app.server.signIn("late@example.com"));
  });

  test("a browser's share sheet gets the file once for a double tap; cancel is silent, a failure is not, a refusal saves it", async () => {
    const visit = await app.visit();
    await installShareSheet(visit, ["AbortError", "DataError", "NotAllowedError"]);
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
    await visit.text(/Try again, or use Copy link/).waitFor();
    await Promise.all([visit.page.waitForEvent("download"), button.click()]);
  });
});
