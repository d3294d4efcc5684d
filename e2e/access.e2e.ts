import { expect, test } from "vitest";
import { heldStep, newEmail, noOutfit } from "../server/src/testing";
import { expectAccessible } from "./harness/axe";
import { browserSuite } from "./harness/suite";

browserSuite("Access", {}, (app) => {
  test("from Welcome to Analyzing at 320 wide, axe finds nothing and nothing runs off the side", async () => {
    const visit = await app.visit({ user: null, viewport: { width: 320, height: 568 }, reducedMotion: "reduce" });
    async function inspect(text: string): Promise<void> {
      await visit.text(text).first().waitFor();
      await expectAccessible(visit.page, text);
      const edges = await visit.page
        .locator("[role]:visible")
        .evaluateAll((all) => all.map((one) => one.getBoundingClientRect().right));
      expect.soft(Math.max(...edges), text).toBeLessThanOrEqual(320);
    }

    await inspect("Send code");
    await visit.signIn(newEmail());
    await inspect("Meet your stylist");
    await visit.tap("Get started");
    await inspect("Your first fit check");
    await visit.tap("Check outfit");
    await inspect("Head to shoes");
    await visit.choosePhoto();
    await inspect("Where to?");

    const held = heldStep();
    app.server.script.nextOutfits(() => held.step().then(() => Promise.reject(noOutfit())));
    await visit.submit();
    await inspect("Rating it for Work");
    held.finish();
    await inspect("Retake");
  });
});
