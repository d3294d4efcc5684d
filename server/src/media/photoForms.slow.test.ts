import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { loadStylist } from "../stylist/load";
import { startTestServer } from "../testing";

const NOT_COMPARABLE = ["greyscale.jpg", "truncated.jpg", "zero-bytes.jpg"];

test("every form of one photo, uploaded, scores within 3 of the clean one with the real models", async ({ skip }) => {
  skip(!process.env.TEST_PHOTOS_DIR, "TEST_PHOTOS_DIR is not set");
  const folder = join(process.env.TEST_PHOTOS_DIR, "files");
  const server = await startTestServer({ stylist: await loadStylist() });
  onTestFinished(server.close);
  const user = await server.signIn();
  await user.goPremium();
  async function totalOf(name) {
    return (await user.check({ imageUrl: await user.upload(await readFile(join(folder, name))) })).totalScore;
  }

  const clean = await totalOf("orientation-1.jpg");
  for (const name of (await readdir(folder)).filter((name) => !NOT_COMPARABLE.includes(name))) {
    expect.soft(Math.abs((await totalOf(name)) - clean), name).toBeLessThanOrEqual(3);
  }
});
