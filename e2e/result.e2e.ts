import sharp from "sharp";
import { expect, test } from "vitest";
import { buildObservation } from "../server/src/stylist/testing/build";
import { scoring } from "../server/src/testing";
import { expectAccessible } from "./harness/axe";
import { doubleText, smallTargets, spilledTexts } from "./harness/layout";
import { lengthenNextCheck } from "./harness/longest";
import { browserSuite } from "./harness/suite";
import { findPatch, testPattern } from "./harness/testPattern";

const ring = (visit) => visit.role("img", /^Score \d+ out of 100$/);
const lastLine = (visit) => visit.page.locator("[aria-expanded]").last();

async function isInView({ page }, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const viewport = page.viewportSize();
  return x >= 0 && y >= 0 && x + width <= viewport.width && y + height <= viewport.height;
}

/** Records each number that the ring ever shows. */
const watchRing = ({ page }) =>
  page.evaluate(() => {
    window.counted = new Set();
    new MutationObserver(() => {
      const shown = document.querySelector("[role=img][aria-label^=Score] [dir=auto]");
      if (shown) window.counted.add(Number(shown.textContent));
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });

const cachedPhotos = ({ page }) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    if ((await indexedDB.databases()).length === 0) return 0;
    const database = await done(indexedDB.open("outfit-rating"));
    return done(database.transaction("photos").objectStore("photos").count());
  });

browserSuite("Result", {}, (app) => {
  test("acceptance check 3: category scores of 80/70/90/60 show a total of 78", async () => {
    app.server.script.nextOutfits(scoring({ fit: 80, color: 70, occasion: 90, accessories: 60 }));
    const visit = await app.visit();
    await visit.runCheck();

    await expect.poll(() => ring(visit).innerText()).toBe("78\nGood");
    for (const card of [/^Fit: 80 /, /^Color: 70 /, /^Occasion: 90 /, /^Accessories: 60 /]) {
      expect(await visit.role("group", card).count()).toBe(1);
    }
    expect(await visit.text("77.5, rounded to 78").count()).toBe(1);
  });

  test("the photo, ring, occasion, verdict and Share need no scrolling, even with the longest text", async () => {
    const visit = await app.visit();
    await lengthenNextCheck(visit);
    const { verdict } = await visit.runCheck();

    const share = await visit.role("button", "Share").boundingBox();
    expect(await isInView(visit, visit.role("button", "Share"))).toBe(true);
    const [top, shoes] = [visit.page.getByTestId("marker-top"), visit.page.getByTestId("marker-shoes")];
    for (const part of [top, shoes, ring(visit), visit.text(/^Work$/).first(), visit.role("heading", verdict)]) {
      const { y, height } = await part.boundingBox();
      expect([y > 0, y + height < share.y]).toEqual([true, true]);
    }
  });

  test.each([
    ["counts up", "no-preference", (numbers) => expect(numbers[0]).toBeLessThan(78)],
    ["stands still under reduced motion", "reduce", (numbers) => expect(numbers).toEqual([78])],
  ])("the ring %s", async (_, reducedMotion, expectShown) => {
    app.server.script.nextOutfits(scoring(78));
    const visit = await app.visit({ reducedMotion });
    await watchRing(visit);
    await visit.runCheck();
    await expect.poll(() => visit.page.evaluate(() => window.counted.has(78))).toBe(true);
    expectShown(await visit.page.evaluate(() => [...window.counted]));
  });

  test.each([
    ["a tall photo", 600, 1280, false],
    ["a landscape photo", 1280, 720, false],
    ["a photo that was saved on its side", 960, 1280, true],
  ])("markers land on their pieces in %s", async (_, width, height, sideways) => {
    const { photo, seen } = await testPattern(width, height);
    app.server.script.nextOutfits(seen);
    const visit = await app.visit({ reducedMotion: "reduce" });
    const { verdict } = await visit.runCheck({
      photo: sideways ? await sharp(photo).rotate(270).withMetadata({ orientation: 6 }).toBuffer() : photo,
    });
    await visit.role("img", "Your outfit").evaluate((image) => image.decode());

    // The blur beside the photo and the pieces' pictures under it have the same colors.
    const { y: verdictTop } = await visit.role("heading", verdict).boundingBox();
    const drawn = await visit.role("img", "Your outfit").boundingBox();
    const left = Math.max(0, Math.ceil(drawn.x));
    const clip = { x: left, y: 0, width: Math.min(390, Math.floor(drawn.x + drawn.width)) - left, height: verdictTop };
    const screenshot = await visit.page.screenshot({ clip });
    for (const part of ["top", "shoes"]) {
      const patch = await findPatch(screenshot, part);
      const marker = await visit.page.getByTestId(`marker-${part}`).boundingBox();
      expect(Math.abs(marker.x + marker.width / 2 - (left + patch.x + patch.width / 2))).toBeLessThan(2);
      expect(Math.abs(marker.y + marker.height / 2 - (patch.y + patch.height / 2))).toBeLessThan(2);
    }
  });

  test.each([390, 1280])("a line far down highlights its piece in view, at %i wide", async (width) => {
    const visit = await app.visit({ viewport: { width, height: 844 } });
    await visit.runCheck();
    await lastLine(visit).click();

    const spotlight = visit.page.getByTestId(/^spotlight-/).last();
    await expect.poll(() => isInView(visit, spotlight)).toBe(true);
    await lastLine(visit).click({ position: { x: 300, y: 10 } });
    await expect.poll(() => spotlight.count()).toBe(0);
  });

  test("the middle of each dot selects its own piece, even where they all point at one spot under the ring", async () => {
    const place = { box: [0, 0, 1, 1], anchor: [0.95, 0.95] };
    const worn = { outer: "blazer", top: "tee", bottom: "jeans", shoes: "loafers", bag: "tote" };
    const pieces = Object.entries(worn).map(([part, type]) => ({ part, type, place }));
    app.server.script.nextOutfits(buildObservation({ pieces }));
    const visit = await app.visit({ reducedMotion: "reduce" });
    await visit.runCheck();

    for (const part of Object.keys(worn)) {
      const { x, y, width, height } = await visit.page.getByTestId(`marker-${part}`).boundingBox();
      await visit.page.mouse.click(x + width / 2, y + height / 2);
      await visit.page.getByTestId(`spotlight-${part}`).waitFor({ state: "attached" });
    }
  });

  test("the first change is on the first screen, and the rest start on the second", async () => {
    const visit = await app.visit();
    await visit.runCheck();
    const view = await visit.page.getByTestId("review").boundingBox();
    const screensDown = async (part) => {
      const { y, height } = await part.boundingBox();
      return (y + height - view.y) / view.height;
    };
    expect(await screensDown(visit.role("checkbox", /Try it/).first())).toBeLessThan(1);
    expect(await screensDown(visit.role("heading", "What to change"))).toBeLessThan(2);
  });

  test("a saved Result opens with its photo when the backend is out of reach, and favorite rolls back", async () => {
    const visit = await app.visit();
    const { totalScore } = await visit.runCheck();
    await expect.poll(() => cachedPhotos(visit)).toBe(1);
    await visit.page.route(/\/(checks|media|me|challenge)\b/, (route) => route.abort());
    await visit.page.reload();
    await visit.openTab("History");
    await visit.tap(new RegExp(`\\b${totalScore}\\b`));

    await expect.poll(() => visit.role("img", "Your outfit").evaluate((image) => image.naturalWidth)).toBe(960);
    await visit.tap("Save to favorites");
    await visit.text(/^Your favorites didn't change/).waitFor();
    await visit.role("button", "Save to favorites").waitFor();
  });

  test.each([
    ["320 wide", 320, 568, false],
    ["200% text", 390, 844, true],
    ["320 wide with 200% text", 320, 568, true],
    ["a tablet", 820, 1180, false],
    ["a desktop window", 1440, 800, false],
  ])("Result and Share hold the longest text at %s", async (_, width, height, largeText) => {
    const user = await app.server.signIn();
    await user.goPremium();
    const visit = await app.visit({ user, viewport: { width, height }, reducedMotion: "reduce" });
    await lengthenNextCheck(visit);
    await visit.runCheck();

    for (const leave of ["Share", "Back"]) {
      if (largeText) await doubleText(visit.page);
      expect(await spilledTexts(visit.page)).toEqual([]);
      expect(await smallTargets(visit.page)).toEqual([]);
      expect(await isInView(visit, visit.role("button", /^(Share|Download)$/))).toBe(true);
      await visit.tap(leave);
    }
  });

  test("axe finds nothing on Result, its sheets and dialog, or Share", async () => {
    const visit = await app.visit({ reducedMotion: "reduce" });
    await visit.runCheck();
    const steps = [
      () => ring(visit).waitFor(),
      () => lastLine(visit).click(),
      () =>
        visit
          .role("checkbox", /Try it/)
          .first()
          .click(),
      () => visit.tap("Stop trying changes").then(() => visit.tap(/^Correct /)),
      () => visit.tap("Type: More"),
      () => visit.tap("Close").then(() => visit.tap(/Choose another occasion$/)),
      () => visit.tap("Close").then(() => visit.tap("Delete")),
      () => visit.tap("Cancel").then(() => visit.tap("Share")),
    ];
    for (const step of steps) {
      await step();
      await expectAccessible(visit.page);
    }
  });
});
