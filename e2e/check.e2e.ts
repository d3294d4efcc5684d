import { NO_OUTFIT_MESSAGE } from "@outfit-rating/contract";
import { expect, test } from "vitest";
import { heldStep, noOutfit } from "../server/src/testing";
import { drawnPhoto } from "./harness/environment";
import { browserSuite } from "./harness/suite";
import type { Visit } from "./harness/visit";

async function reachOccasion(visit: Visit): Promise<void> {
  await visit.tap("Check outfit");
  await visit.choosePhoto();
  await visit.role("button", "Submit").waitFor();
}

const uploads = (visit: Visit) => visit.calls.filter((call) => call === "POST /media").length;
const checksLeft = async (visit: Visit) => (await visit.user.me()).checksLeft;

browserSuite("Checking an outfit", {}, (app) => {
  test("acceptance check 2: with no checks left, Submit opens the Paywall and uploads nothing", async () => {
    const user = await app.server.signIn();
    for (let spent = 0; spent < 3; spent++) await user.check();
    const visit = await app.visit({ user });
    await visit.text("0 checks left today").waitFor();
    await reachOccasion(visit);
    await visit.submit();

    await visit.role("button", /Restore/).waitFor();
    expect(uploads(visit)).toBe(0);
  });

  test("acceptance check 5: with the network off, an error and Retry appear after 45 s and the quota is unchanged", async () => {
    const visit = await app.visit({ fakeClock: true });
    const { page } = visit;
    await reachOccasion(visit);
    // A dead network rarely says so: the request just never comes back.
    await page.route("**/checks", () => undefined);
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
    const [lost] = await Promise.all([
      page.waitForRequest("**/checks"),
      (async () => {
        await visit.submit();
        await expect.poll(() => page.clock.runFor(1).then(() => visit.calls)).toContain("POST /checks");
      })(),
    ]);

    await page.clock.fastForward(44_000);
    await page.clock.runFor(100);
    await visit.text("Rating it for Work").waitFor();
    expect(await visit.role("button", "Retry").count()).toBe(0);
    await page.clock.runFor(1_500);
    await visit.text("The server took too long").waitFor();
    expect(await checksLeft(visit)).toBe(3);

    await page.clock.resume();
    await page.unroute("**/checks");
    const check = await visit.resultOf(() => visit.tap("Retry"));
    expect(check.id).toBe(lost.postDataJSON().id);
    expect(uploads(visit)).toBe(1);
    expect(await checksLeft(visit)).toBe(2);
  });

  test("a check whose reply was lost appears on Retry, and is charged once", async () => {
    const visit = await app.visit();
    await reachOccasion(visit);
    await visit.page.route("**/checks", (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await visit.page.route("**/checks/*", (route) => route.abort());
    await visit.submit();
    await visit.text("We couldn't reach the server").waitFor();

    await visit.page.unroute("**/checks/*");
    await visit.tap("Retry");
    await visit.role("img", /^Score \d+ out of 100/).waitFor();
    expect([await checksLeft(visit), uploads(visit)]).toEqual([2, 1]);
  });

  test("Cancel goes back with the choices kept, and costs nothing", async () => {
    const held = heldStep();
    app.server.script.nextOutfits(held.step);
    const visit = await app.visit();
    await reachOccasion(visit);
    await visit.submit({ occasion: "party" });
    await held.started;
    await visit.tap("Cancel");

    expect(await visit.role("radio", "Party").isChecked()).toBe(true);
    await expect.poll(() => checksLeft(visit)).toBe(3);
    held.finish();
    expect((await visit.resultOf(() => visit.tap("Submit"))).occasion).toBe("party");
    expect(await checksLeft(visit)).toBe(2);
  });

  test("a photo with no outfit gets tips and Retake, and costs nothing", async () => {
    app.server.script.nextOutfits(noOutfit());
    const visit = await app.visit();
    await reachOccasion(visit);
    await visit.submit({ occasion: "date" });
    await visit.text(NO_OUTFIT_MESSAGE).waitFor();
    await visit.text("Get everything in").waitFor();
    expect(await checksLeft(visit)).toBe(3);

    await visit.tap("Retake");
    await visit.tap("Take photo");
    expect(await visit.role("radio", "Date").isChecked()).toBe(true);
  });

  test("a quota that ran out on another device opens the Paywall", async () => {
    const visit = await app.visit();
    await reachOccasion(visit);
    await visit.text("Pick an occasion").waitFor();
    for (let spent = 0; spent < 3; spent++) await visit.user.check();
    await visit.submit();
    await visit.role("button", /Restore/).waitFor();
    expect(await checksLeft(visit)).toBe(0);
  });

  test("files that cannot be used are named, and never uploaded", async () => {
    const jpeg = await drawnPhoto();
    const visit = await app.visit();
    await visit.tap("Check outfit");
    for (const [file, message] of [
      [Buffer.alloc(0), "That file is empty"],
      [jpeg.subarray(0, jpeg.length / 2), "That file is damaged"],
      [Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic"), "HEIC photo couldn't be opened"],
      [{ name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("notes") }, "Choose a JPEG, HEIC, PNG or WebP"],
    ] as const) {
      await visit.choosePhoto(file);
      await visit.text(message).waitFor();
    }
    expect(uploads(visit)).toBe(0);
  });

  test("the timer counts down, then takes the photo", async () => {
    const visit = await app.visit();
    await visit.tap("Check outfit");
    await visit.tap("Timer: off");
    await visit.tap("Take photo");
    await visit.role("timer").waitFor();
    await visit.role("button", "Submit").waitFor();
    expect(await visit.page.locator("video").count()).toBe(0);
  });
});
