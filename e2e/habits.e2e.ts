import sharp from "sharp";
import { expect, test } from "vitest";
import { drawnPhoto } from "./harness/environment";
import { browserSuite } from "./harness/suite";

browserSuite("Phones and browsers as people use them", {}, (app) => {
  test("Back goes to the screen before, and Forward never buys a check again", async () => {
    const visit = await app.visit();
    await visit.openTab("History");
    await visit.tap("Check an outfit");
    await visit.choosePhoto();
    await visit.text("Where to?").waitFor();
    await visit.page.goBack();
    await visit.choosePhoto();
    await visit.resultOf(() => visit.submit());

    await visit.page.goForward();
    await visit.role("button", /^Score \d+, Work/).waitFor();
    await visit.page.goBack();
    await visit.text("2 checks left today").waitFor();
  });

  test("a reply that is lost on the way still ends on its Result, for one check", async () => {
    const visit = await app.visit();
    await visit.page.route("**/checks", async (route) => {
      await route.fetch();
      await route.abort();
    });
    await visit.tap("Check outfit");
    await visit.choosePhoto();
    await visit.submit();
    await visit.role("img", /^Score \d+ out of 100/).waitFor();
    expect((await visit.user.me()).checksLeft).toBe(2);
  });

  test("at 320x568 the shutter stays on screen with the tips open", async () => {
    const visit = await app.visit({ viewport: { width: 320, height: 568 } });
    await visit.tap("Check outfit");
    await visit.role("button", "Take photo").waitFor();
    await visit.tap(/Tips for a good photo/);
    await visit.text("Use a mirror").waitFor();
    const { y, height } = await visit.role("button", "Take photo").boundingBox();
    expect(y + height).toBeLessThanOrEqual(568);
  });

  test("a tap while the camera still shows its first, black frame waits for the picture", async () => {
    const visit = await app.visit();
    await visit.page.evaluate(() => {
      const canvas = Object.assign(document.createElement("canvas"), { width: 480, height: 640 });
      window.paint = (fillStyle) => Object.assign(canvas.getContext("2d"), { fillStyle }).fillRect(0, 0, 480, 640);
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    });
    await visit.tap("Check outfit");
    await visit.page.waitForFunction(() => document.querySelector("video")?.srcObject);
    await visit.page.evaluate(() => window.paint("black"));
    await visit.page.waitForFunction(() => document.querySelector("video").readyState === 4);
    await visit.tap("Take photo");
    await visit.page.evaluate(() => setInterval(() => window.paint("white"), 100));
    const { imageUrl } = await visit.resultOf(() => visit.submit());
    const { channels } = await sharp(await visit.user.ok(`GET ${imageUrl}`)).stats();
    expect(channels[0].mean).toBeGreaterThan(200);
  });

  test("over plain HTTP the camera's absence is explained, and the gallery completes a check", async () => {
    const visit = await app.visit({ camera: false });
    await visit.page.addInitScript(() => Object.defineProperty(window, "isSecureContext", { value: false }));
    await visit.page.reload();
    await visit.tap("Check outfit");
    await visit.text("The camera needs HTTPS").waitFor();
    await visit.choosePhoto();
    await visit.resultOf(() => visit.submit());
  });

  test("a 64 megapixel JPEG is checked, with no HEIC decoder loaded", async () => {
    const visit = await app.visit({ camera: false });
    const scripts = [];
    visit.page.on("request", (request) => request.resourceType() === "script" && scripts.push(request.url()));
    const photo = await sharp(await drawnPhoto())
      .resize(6936, 9248, { kernel: "nearest" })
      .jpeg({ optimizeCoding: false })
      .toBuffer();
    expect(await visit.runCheck({ photo })).toMatchObject({ imageWidth: 960, imageHeight: 1280 });
    expect(scripts.join()).not.toMatch(/heic/i);
  });
});
