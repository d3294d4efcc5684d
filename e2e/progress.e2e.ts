import { expect, test } from "vitest";
import { scoring, uniquePhoto } from "../server/src/testing";
import { browserSuite } from "./harness/suite";

browserSuite("Stats and the challenge", {}, (app) => {
  test("acceptance check 7: checks on 3 days in a row show a streak of 3 and the mean of their totals", async () => {
    const { clock, script } = app.server;
    script.nextOutfits(scoring(64), scoring(83), scoring(70));
    clock.advance({ days: -2 });
    const user = await app.server.signIn();
    for (let day = 0; day < 2; day++) {
      await user.check();
      clock.advance({ days: 1 });
    }
    const visit = await app.visit({ user });
    await visit.runCheck();
    await visit.tap("Back");
    await visit.openTab("Stats");

    await visit.role("group", "Current streak: 3 days").waitFor();
    await visit.role("group", `Average score: ${((64 + 83 + 70) / 3).toFixed(1)}`).waitFor();
    await visit.role("group", "Checks: 3").waitFor();
  });

  test("the challenge is completed by a tagged check of 60, and not of 59", async () => {
    app.server.script.nextOutfits(scoring(59), scoring(60));
    const visit = await app.visit();
    for (const standing of ["Goal", "Completed"]) {
      await visit.tap(/^Today's challenge/);
      await visit.tap("Start the challenge");
      await visit.choosePhoto(await uniquePhoto());
      await visit.resultOf(() => visit.submit());
      await visit.page.reload();
      await visit.tap(/^Today's challenge/);
      await visit.text(new RegExp(`^${standing}$`)).waitFor();
      await visit.tap("Back");
    }
    expect(await visit.user.ok("GET /challenge/today")).toMatchObject({ completed: true });
  });
});
