import { expect, test } from "vitest";
import { PhotoRefusal } from "../server/src/photos/refusal";
import { noOutfit, scoring, uniquePhoto } from "../server/src/testing";
import { browserSuite } from "./harness/suite";
import type { Visit } from "./harness/visit";

async function fillFromGallery(visit: Visit, slot: "A" | "B"): Promise<void> {
  await visit.tap(new RegExp(`^(Add|Change) outfit ${slot}`));
  await visit.choosePhoto(await uniquePhoto(), /Gallery/);
  await visit.role("dialog").waitFor({ state: "hidden" });
}

async function compareForWork(visit: Visit): Promise<void> {
  await visit.role("radio", "Work").click();
  await visit.tap("Compare outfits");
}

browserSuite("Compare and Color season", {}, (app) => {
  test("acceptance check 6: photos that score 72 and 73 tie, and one check is used", async () => {
    app.server.script.nextOutfits(scoring(72), scoring(73));
    const visit = await app.visit();
    await visit.tap(/^Compare/);
    await fillFromGallery(visit, "A");
    await fillFromGallery(visit, "B");
    await compareForWork(visit);

    await visit.role("heading", "It's a tie for Work").waitFor();
    await visit.role("group", "Outfit A scores 72").waitFor();
    await visit.role("group", "Outfit B scores 73").waitFor();
    await visit.tap("Back");
    await visit.text("2 checks left today").waitFor();
    expect((await visit.user.me()).checksLeft).toBe(2);
  });

  test("a past check loses to a photo from the camera", async () => {
    app.server.script.nextOutfits(scoring(60), scoring(85));
    const user = await app.server.signIn();
    await user.check({ occasion: "party" });
    const visit = await app.visit({ user });
    await visit.tap(/^Compare/);
    await visit.tap("Add outfit A");
    await visit.tap(/Past check/);
    await visit.tap(/^Score 60/);
    await visit.tap("Add outfit B");
    await visit.tap(/Camera/);
    await visit.tap("Take photo");
    await visit.role("button", "Change outfit B").waitFor();
    await compareForWork(visit);

    await visit.role("heading", "Outfit B wins for Work").waitFor();
    await visit.role("group", "Fit: A 60, B 85, B leads by 25").waitFor();
  });

  test("a slot with no outfit is named, costs nothing, and can be filled again", async () => {
    app.server.script.nextOutfits(scoring(80), noOutfit(), scoring(50));
    const visit = await app.visit();
    await visit.tap(/^Compare/);
    await fillFromGallery(visit, "A");
    await fillFromGallery(visit, "B");
    await compareForWork(visit);
    await visit.text(/Outfit B: We couldn't see an outfit/).waitFor();
    expect((await visit.user.me()).checksLeft).toBe(3);

    await fillFromGallery(visit, "B");
    await visit.tap("Compare outfits");
    await visit.role("heading", "Outfit A wins for Work").waitFor();
  });

  test("a selfie in poor light is free; a good one costs a check, is kept, and starts the week's wait", async () => {
    app.server.script.nextSeasons(new PhotoRefusal("poor_light", "Face a window."));
    const visit = await app.visit();
    await visit.tap(/^Color season/);
    await visit.tap("Take a selfie");
    await visit.choosePhoto();
    await visit.text(/Face a window\.\sNo check was used/).waitFor();
    expect((await visit.user.me()).checksLeft).toBe(3);

    await visit.tap("Take a selfie");
    await visit.tap("Take photo");
    await visit.role("heading", "True Autumn").waitFor();
    expect((await visit.user.me()).checksLeft).toBe(2);

    const otherDevice = await app.visit({ user: visit.user });
    await otherDevice.tap(/^Color season/);
    await otherDevice.role("heading", "True Autumn").waitFor();
    await otherDevice.text("Once a week").waitFor();
  });
});
