import { getTableName, is } from "drizzle-orm";
import { PgTable } from "drizzle-orm/pg-core";
import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { sweep } from "../app/sweep";
import * as schema from "../db/schema";
import { heldStep, newEmail } from "../testing";
import { outcome, serverForSuite, storedFiles } from "../testing/suite";

const server = serverForSuite();

async function tablesHolding(text) {
  const found = [];
  for (const table of Object.values(schema).filter((value) => is(value, PgTable))) {
    if (JSON.stringify(await server.services.db.select().from(table)).includes(text)) found.push(getTableName(table));
  }
  return found;
}

test("settings change one at a time, and nothing else can be set", async () => {
  const user = await server.signIn();
  await user.ok("PATCH /me", { displayName: "  Sam ", reminderTime: "08:30", onboarded: true });
  const changed = await user.ok("PATCH /me", { defaultVoice: "Brutal", isPremium: true, bonusChecks: 9 });
  expect(changed).toMatchObject({ displayName: "Sam", reminderTime: "08:30", defaultVoice: "brutal", onboarded: true });
  expect(changed).toMatchObject({ isPremium: false, bonusChecks: 0 });
  expect(await user.ok("PATCH /me", {})).toEqual(changed);
  const cleared = await user.ok("PATCH /me", { displayName: " ", reminderTime: null });
  expect(cleared).toMatchObject({ displayName: null, reminderTime: null });
});

test("a name comes back as typed, or is refused with a reason", async () => {
  const user = await server.signIn();
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: "grapheme", minLength: 1 }), async (name) => {
      const { status, body } = await user.send("PATCH /me", { displayName: name });
      if (name.trim().length > 40 || name.includes("\0"))
        expect([status, body.message]).toEqual([400, expect.stringMatching("^Keep the name")]);
      else expect(body.displayName).toBe(name.trim() || null);
    }),
    { seed: 1, numRuns: 30, examples: [["'); drop table users; --"], ["<b>Sam</b>"], ["a\0b"], ["x".repeat(41)]] },
  );
});

test("deletion revokes every token and removes every row and photo", async () => {
  const email = newEmail();
  const [user, otherDevice] = [await server.signIn(email), await server.signIn(email)];
  const { id } = user.session.user;
  const [check, compared, unused] = [await user.check(), await user.upload(), await user.upload()];
  await user.ok("POST /compare", { a: { checkId: check.id }, b: { imageUrl: compared }, occasion: "date" });
  await user.ok("POST /color-season", { imageUrl: await user.upload() });
  expect(await tablesHolding(id)).toContain("comparisons");

  expect(outcome(await user.send("DELETE /me"))).toBe("204");
  expect(outcome(await otherDevice.send("GET /me"))).toBe("401 unauthorized");
  await expect(otherDevice.refresh()).rejects.toThrow("401");
  for (const trace of [id, email, check.imageUrl.slice(-36)]) expect(await tablesHolding(trace)).toEqual([]);
  for (const imageUrl of [check.imageUrl, compared, unused]) expect(await storedFiles(server, imageUrl)).toBe(0);
  expect((await (await server.signIn(email)).ok("GET /checks")).items).toEqual([]);
});

test("a deletion that is cut short is finished by the sweep", async () => {
  const user = await server.signIn();
  const { imageUrl } = await user.check();
  const remove = vi.spyOn(server.services.photoStore, "remove").mockRejectedValue(new Error("a scripted outage"));
  await user.ok("DELETE /me");
  remove.mockRestore();
  expect(await storedFiles(server, imageUrl)).toBe(2);
  await sweep(server.services);
  expect(await storedFiles(server, imageUrl)).toBe(0);
});

test("a check under way when the account goes leaves nothing behind", async () => {
  const [user, slow] = [await server.signIn(), heldStep()];
  server.script.nextOutfits(slow.step);
  const attempt = user.tryCheck();
  await slow.started;
  await user.ok("DELETE /me");
  slow.finish();
  expect(outcome(await attempt)).toBe("401 unauthorized");
  expect(await tablesHolding(user.session.user.id)).toEqual([]);
});

test("signing up again wins no checks or bonus, and the trace of it is gone within 30 days", async () => {
  const [inviter, email] = [await server.signIn(), newEmail()];
  const invite = { code: inviter.session.user.referralCode };
  const first = await server.signIn(email);
  await first.ok("POST /referrals/redeem", invite);
  await first.check();
  await first.ok("DELETE /me");

  const second = await server.signIn(email);
  expect(await second.me()).toMatchObject({ checksLeft: 2, bonusChecks: 0, referredBy: null });
  expect(outcome(await second.send("POST /referrals/redeem", invite))).toBe("409 already_redeemed");
  expect((await inviter.me()).bonusChecks).toBe(5);

  await second.ok("DELETE /me");
  const fingerprint = server.services.keys.fingerprint("email", email);
  expect(await tablesHolding(fingerprint)).toEqual(["former_accounts"]);
  server.clock.advance({ days: 30 });
  await sweep(server.services);
  expect(await tablesHolding(fingerprint)).toEqual([]);
});
