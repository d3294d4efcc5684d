import type { Occasion } from "@outfit-rating/contract";
import { expect, test } from "vitest";
import { scoring } from "../server/src/testing";
import { browserSuite, type App } from "./harness/suite";
import type { Visit } from "./harness/visit";

const tiles = (visit: Visit) => visit.role("button", /^Score \d+,/);

const expectScores = (visit: Visit, scores: number[]) =>
  expect
    .poll(() => tiles(visit).evaluateAll((found) => found.map(({ ariaLabel }) => Number(/\d+/.exec(ariaLabel)))))
    .toEqual(scores);

const drawnPhotos = (visit: Visit) =>
  tiles(visit)
    .locator("img")
    .evaluateAll((images: HTMLImageElement[]) => images.filter(({ naturalWidth }) => naturalWidth > 0).length);

/** Makes the checks through the API, oldest first, and opens History on a device that has never seen them. */
async function openHistoryOf(app: App, checks: [score: number, occasion: Occasion][]): Promise<Visit> {
  const user = await app.server.signIn();
  await user.goPremium();
  app.server.script.nextOutfits(...checks.map(([score]) => scoring(score)));
  for (const [, occasion] of checks) await user.check({ occasion });
  const visit = await app.visit({ user });
  await visit.openTab("History");
  return visit;
}

const THREE_CHECKS: [number, Occasion][] = [
  [75, "work"],
  [92, "party"],
  [61, "work"],
];

browserSuite("History", {}, (app) => {
  test("fills from the server on a new device, and filters and sorts", async () => {
    const visit = await openHistoryOf(app, THREE_CHECKS);
    await expectScores(visit, [61, 92, 75]);
    await visit.role("radio", "Top score").click();
    await expectScores(visit, [92, 75, 61]);
    await visit.role("radio", "Work").click();
    await expectScores(visit, [75, 61]);
    await visit.role("checkbox", "Favorites").click();
    await visit.text("No checks match").waitFor();
  });

  test("follows a favorite and a deletion made on Result", async () => {
    const visit = await openHistoryOf(app, THREE_CHECKS);
    await visit.tap(/^Score 75/);
    await visit.tap("Save to favorites");
    await visit.tap("Back");
    await visit.tap(/^Score 92/);
    await visit.tap("Delete");
    await visit.tap("Delete check");
    await expectScores(visit, [61, 75]);
    await visit.role("checkbox", "Favorites").click();
    await expectScores(visit, [75]);
  });

  test("loads a page at a time as it scrolls, on thumbnails alone", async () => {
    const visit = await openHistoryOf(
      app,
      Array.from({ length: 65 }, (_, index) => [30 + index, "date"]),
    );
    const pagesAsked = () => visit.calls.filter((call) => call === "GET /checks").length;
    await tiles(visit).first().hover();
    expect(pagesAsked()).toBe(1);

    const oldest = visit.role("button", /^Score 30,/);
    await expect.poll(() => visit.page.mouse.wheel(0, 700).then(() => oldest.count())).toBe(1);
    expect(pagesAsked()).toBe(3);
    expect(visit.calls.filter((call) => /^GET \/media\/[^/]+$/.test(call))).toEqual([]);
  });

  test("after a restart with no connection, History, its photos, a Result and Stats come from the device", async () => {
    const visit = await openHistoryOf(app, THREE_CHECKS);
    await expect.poll(() => drawnPhotos(visit)).toBe(3);
    // A phone has the app itself installed, so only calls to the backend fail.
    await visit.page.route("**/*", (route) =>
      route.request().resourceType() === "fetch" && route.request().url().startsWith("http")
        ? route.abort("internetdisconnected")
        : route.continue(),
    );
    await visit.page.reload();

    await visit.openTab("History");
    await expectScores(visit, [61, 92, 75]);
    await expect.poll(() => drawnPhotos(visit)).toBe(3);
    await visit.role("radio", "Work").click();
    await visit.role("radio", "Top score").click();
    await expectScores(visit, [75, 61]);
    await visit.tap(/^Score 75/);
    await visit.role("img", "Score 75 out of 100").waitFor();
    await visit.tap("Back");
    await visit.openTab("Stats");
    await visit.role("group", "Average score: 76").waitFor();
  });
});
