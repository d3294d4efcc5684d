import { expect, test } from "vitest";
import { scoring } from "../server/src/testing";
import { expectAccessible } from "./harness/axe";
import { smallTargets } from "./harness/layout";
import { browserSuite } from "./harness/suite";
import type { Visit } from "./harness/visit";

async function inspect(visit: Visit, landmark: string | RegExp): Promise<void> {
  const { page } = visit;
  await visit.text(landmark).first().waitFor();
  await expectAccessible(page, `${landmark}`);
  expect.soft(await smallTargets(page), `${landmark}`).toEqual([]);
  expect.soft(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth), `${landmark}`).toBe(0);
}

browserSuite("Access and small screens", {}, (app) => {
  test.each([
    [390, 844],
    [320, 568],
  ])("every plain screen passes axe and fits at %i by %i", async (width, height) => {
    const visit = await app.visit({ viewport: { width, height } });
    const open = async (button: string | RegExp, landmark: string | RegExp) => {
      await visit.tap(button);
      await inspect(visit, landmark);
    };

    await visit.openTab("History");
    await inspect(visit, "No fit checks yet");
    await visit.openTab("Stats");
    await inspect(visit, "Your stats start");
    await visit.openTab("Home");
    await open(/^Today's challenge/, "Ends at midnight");
    await visit.tap("Back");
    await open(/^Invite friends/, "Your code");
    await visit.tap("Back");
    await open(/^Color season/, "Find your colors");
    await visit.tap("Take a selfie");
    await visit.choosePhoto();
    await inspect(visit, "Once a week");
    await visit.tap("Back");

    await open("Settings", "Default voice");
    await open(/Daily reminder/, "Reminders show");
    await visit.tap("Close");
    await open("Delete all data and account", "Delete everything?");
    await visit.tap("Cancel");
    await open(/Get Premium/, "Restore purchases");
    await open("Subscribe", "You have Premium");

    app.server.script.nextOutfits(...[64, 91, 58, 77, 83].map(scoring));
    for (const occasion of ["work", "party", "date", "everyday"] as const) await visit.user.check({ occasion });
    await visit.page.reload();
    await visit.openTab("History");
    await inspect(visit, "91");
    await visit.openTab("Stats");
    await inspect(visit, "Scores over time");
    await visit.openTab("Home");

    await open(/^Compare/, "Outfit A");
    await open("Add outfit A", "Take a new photo");
    await open(/Past check/, "91");
    await visit.tap(/^Score 64/);
    await visit.tap("Add outfit B");
    await visit.choosePhoto(undefined, /Gallery/);
    await visit.role("radio", "Formal").click();
    await open("Compare outfits", "Outfit B wins");
    await visit.tap("Compare others");
    await open(/Past comparisons/, "Outfit B wins");
    await visit.tap("Back");
    await visit.tap("Back");

    await visit.page.context().setOffline(true);
    await visit.openTab("History");
    await visit.role("radio", "Party").click();
    await inspect(visit, "You're offline");
  });
});
