import { expect, test } from "vitest";
import { newEmail, uniquePhoto } from "../server/src/testing";
import { browserSuite } from "./harness/suite";
import type { Visit } from "./harness/visit";

async function redeem(visit: Visit, code: string): Promise<void> {
  await visit.role("textbox", "Invite code").fill(code);
  await visit.tap("Redeem");
}

/** How many entries and photos the browser holds. */
const storedOnDevice = (visit: Visit) =>
  visit.page.evaluate(async () => {
    const done = (request) => new Promise<any>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open("outfit-rating"));
    const photos = await done(database.transaction("photos").objectStore("photos").count());
    return { entries: localStorage.length, photos };
  });

browserSuite("Invites, Premium and the account", {}, (app) => {
  test("acceptance check 8: a redeemed code gives both sides 5 bonus checks, and a second redeem is rejected", async () => {
    const inviter = await app.visit({ permissions: ["clipboard-read", "clipboard-write"] });
    await inviter.tap(/^Invite friends/);
    await inviter.tap("Share code");
    await inviter.text("Invite copied").waitFor();
    const code = (await inviter.user.me()).referralCode;
    expect(await inviter.page.evaluate(() => navigator.clipboard.readText())).toContain(code);

    const invitee = await app.visit();
    await invitee.tap(/^Invite friends/);
    await redeem(invitee, ` ${code.toLowerCase()} `);
    await invitee.text(`You redeemed ${code}`).waitFor();
    expect((await invitee.user.me()).bonusChecks).toBe(0);
    await invitee.tap("Back");
    await invitee.runCheck();
    await invitee.tap("Back");
    await invitee.text("+5 bonus checks").waitFor();

    await inviter.page.reload();
    await inviter.text("+5 bonus checks").waitFor();
    await inviter.tap(/^Invite friends/);
    await inviter.text("Invites counted: 1").waitFor();

    await invitee.tap(/^Invite friends/);
    await invitee.text("It gave you 5 bonus checks").waitFor();
    expect(await invitee.role("textbox", "Invite code").count()).toBe(0);
    const second = { code: (await app.server.signIn()).session.user.referralCode };
    expect((await invitee.user.send("POST /referrals/redeem", second)).body.code).toBe("already_redeemed");
    expect((await invitee.user.me()).bonusChecks).toBe(5);
  });

  test("acceptance check 9: a premium user completes 5 checks with insights, no ads and no quota message", async () => {
    const visit = await app.visit();
    const adsOrQuota = visit.text(/Advertisement|free checks?|checks? left/);
    await visit.openTab("History");
    await visit.text("Advertisement").waitFor();
    await visit.openTab("Home");
    await visit.tap("Settings");
    await visit.tap(/Get Premium/);
    await visit.tap("Subscribe");
    await visit.tap("Done");
    await visit.tap("Back");
    await visit.text("Unlimited").waitFor();

    await visit.openTab("History");
    for (let made = 1; made <= 5; made++) {
      await visit.tap("Check an outfit");
      await visit.choosePhoto(await uniquePhoto());
      await visit.role("radio", "Work").click();
      expect(await adsOrQuota.count()).toBe(0);
      await visit.resultOf(() => visit.tap("Submit"));
      await visit.role("heading", "Pieces to try").waitFor();
      await visit.tap("Back");
      await expect.poll(() => visit.role("button", /^Score/).count()).toBe(made);
      expect(await adsOrQuota.count()).toBe(0);
    }
    await visit.openTab("Stats");
    await visit.role("group", "Checks: 5").waitFor();
    expect(await adsOrQuota.count()).toBe(0);
  });

  test("a free user meets the interstitial on leaving the third result", async () => {
    const visit = await app.visit();
    for (let made = 0; made < 3; made++) await visit.runCheck();
    expect(await visit.role("dialog").count()).toBe(0);
    await visit.tap("Back");
    await visit.role("dialog", "Advertisement").waitFor();
    await visit.tap("Continue");
    await visit.openTab("History");
    expect(await visit.role("dialog").count()).toBe(0);
  });

  test("acceptance check 11: deleting the data signs the user out, and History is empty on the next sign-in", async () => {
    const email = newEmail();
    const visit = await app.visit({ user: await app.server.signIn(email) });
    await visit.runCheck();
    await visit.tap("Back");
    await expect.poll(async () => (await storedOnDevice(visit)).photos).toBeGreaterThan(0);
    await visit.tap("Settings");
    await visit.tap("Delete all data and account");
    await visit.tap("Delete everything");

    await visit.role("textbox", "E-mail").waitFor();
    await expect.poll(() => storedOnDevice(visit)).toEqual({ entries: 0, photos: 0 });
    expect((await visit.user.send("GET /me")).status).toBe(401);
    await visit.signIn(email);
    await visit.tap("Get started");
    await visit.openTab("History");
    await visit.text("No fit checks yet").waitFor();
  });

  test("settings are saved, and after a sign-out the next account sees nothing of the last", async () => {
    const visit = await app.visit();
    await visit.runCheck();
    await visit.tap("Back");
    await visit.tap("Settings");
    await visit.role("radio", "Supportive").click();
    await visit.tap(/Daily reminder/);
    await visit.page.getByLabel("Time").fill("19:05");
    await visit.tap("Save");
    await visit.text(/Every day at 7:05\sPM/).waitFor();
    expect(await visit.user.me()).toMatchObject({ defaultVoice: "supportive", reminderTime: "19:05" });

    await visit.tap(/Sign out/);
    await expect.poll(() => storedOnDevice(visit)).toEqual({ entries: 0, photos: 0 });
    await visit.signIn(newEmail());
    await visit.tap("Get started");
    await visit.page.context().setOffline(true);
    await visit.openTab("History");
    await visit.role("heading", "You're offline").waitFor();
  });
});
