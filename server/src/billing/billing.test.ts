import { expect, onTestFinished, test } from "vitest";
import { newEmail, startTestServer } from "../testing";
import { countOutcomes, outcome, storageForTest, times } from "../testing/suite";

test("a demo purchase counts in the demo, and for nothing in production on the same data", async () => {
  const [storage, email] = [await storageForTest(), newEmail()];
  const env = {
    AUTH_SECRET: newEmail(),
    SMTP_URL: "smtp://127.0.0.1",
    MAIL_FROM: "stylist@example.com",
    LOG_LEVEL: "silent",
  };
  const hasInsights = ({ feedback }) => feedback.some(({ kind }) => kind === "insight");

  const demo = await startTestServer({ storage, env });
  const buyer = await demo.signIn(email);
  expect(outcome(await buyer.send("POST /billing/receipt", { receipt: "made up" }))).toBe("400 invalid_receipt");
  expect((await buyer.me()).isPremium).toBe(false);
  await buyer.goPremium();
  const check = await buyer.check();
  await buyer.ok("POST /color-season", { imageUrl: await buyer.upload() });
  expect(hasInsights(check)).toBe(true);
  await demo.close();

  const production = await startTestServer({ storage, env, demo: false });
  onTestFinished(production.close);
  const user = await production.signIn(email);
  expect(user.session.user).toMatchObject({ isPremium: false, checksLeft: 1 });
  expect(hasInsights(await user.ok(`GET /checks/${check.id}`))).toBe(false);
  expect(hasInsights(await user.ok(`PATCH /checks/${check.id}`, { favorite: true }))).toBe(false);
  expect((await user.ok("GET /checks")).items.some(hasInsights)).toBe(false);
  expect((await user.ok("GET /color-season")).availableAt).not.toBeNull();
  expect(countOutcomes(await times(2, () => user.tryCheck()))).toEqual({ 200: 1, "402 quota_exhausted": 1 });
  await expect(user.goPremium()).rejects.toThrow("501 purchases_unavailable");
});
