import { expect, test } from "vitest";
import { newEmail } from "../server/src/testing";
import { browserSuite } from "./harness/suite";

browserSuite("Signing in", {}, (app) => {
  test("a new user goes through Onboarding once, and stays signed in", async () => {
    const email = newEmail();
    const visit = await app.visit({ user: null });
    await visit.signIn(`  ${email.toUpperCase()} `);
    await visit.role("radio", /Brutally honest/).click();
    await visit.role("textbox", "Your name (optional)").fill(" <b>Sam</b> ");
    await visit.tap("Get started");
    await visit.text("Your first fit check is one photo away").waitFor();

    await visit.page.reload();
    await visit.role("heading", "Hi, <b>Sam</b>").waitFor();
    await visit.tap("Check outfit");
    await visit.choosePhoto();
    expect(await visit.role("radio", "Brutally honest").isChecked()).toBe(true);
  });

  test("a wrong code can be corrected", async () => {
    const email = newEmail();
    const visit = await app.visit({ user: null });
    await visit.role("textbox", "E-mail").fill(email);
    await visit.tap("Send code");
    const field = visit.role("textbox", "Code");
    await field.waitFor();
    const code = app.server.codeFor(email);

    await field.fill(code === "000000" ? "111111" : "000000");
    expect(await visit.role("alert").textContent()).toMatch(/code/i);
    await field.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await visit.role("heading", "Meet your stylist").waitFor();
  });

  test("an address with any letters signs in, after a lost reply and a restart", async () => {
    const visit = await app.visit({ user: null });
    await visit.role("textbox", "E-mail").fill("anna&co@müller.de");
    await visit.tap("Send code");
    await visit.role("textbox", "Code").waitFor();
    const code = app.server.codeFor("anna&co@xn--mller-kva.de");
    await visit.page.route("**/auth/email/verify", (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await visit.role("textbox", "Code").fill(code);
    await visit.text("We couldn't reach the server").waitFor();

    await visit.page.reload();
    await visit.tap("I have a code");
    await visit.role("textbox", "Code").fill(code);
    await visit.text("Signed in as anna&co@müller.de").waitFor();
  });

  test("with the network down, the error can be retried and nothing is stored", async () => {
    const visit = await app.visit({ user: null });
    await visit.role("textbox", "E-mail").fill(newEmail());
    await visit.page.context().setOffline(true);
    await visit.tap("Send code");
    await visit.text("We couldn't reach the server").waitFor();
    expect(await visit.page.evaluate(() => localStorage.length)).toBe(0);

    await visit.page.context().setOffline(false);
    await visit.tap("Send code");
    await visit.role("textbox", "Code").waitFor();
  });

  test("a provider that the server has not set up says so", async () => {
    const visit = await app.visit({ user: null });
    await visit.tap("Continue with Google");
    expect(await visit.role("alert").textContent()).toContain("Google sign-in isn't set up on this server");
  });

  test("an expired access token is refreshed once, unseen", async () => {
    const visit = await app.visit();
    await visit.text("Your first fit check").waitFor();
    app.server.clock.advance({ hours: 3 });
    await visit.page.reload();
    await expect.poll(() => visit.calls.filter((call) => call === "GET /me/stats").length).toBe(3);
    await visit.text("3 checks left today").waitFor();
    expect(visit.calls.filter((call) => call === "POST /auth/refresh")).toHaveLength(1);
  });
});
