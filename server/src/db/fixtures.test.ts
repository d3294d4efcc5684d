import { cp, readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { expect, onTestFinished, test } from "vitest";
import { PACKAGE_ROOT } from "../paths";
import { hoodieAndShorts } from "../stylist/testing/samples";
import { startTestServer } from "../testing";
import { runSql } from "../testing/storage";
import { storageForTest } from "../testing/suite";

const FIXTURES = join(PACKAGE_ROOT, "server/fixtures");

async function restore(folder, { DATABASE_URL, DATA_DIR }) {
  await cp(join(folder, "photos"), join(DATA_DIR, "photos"), { recursive: true });
  const dump = await readFile(join(folder, "database.sql"), "utf8");
  if (DATABASE_URL) return runSql(DATABASE_URL, dump);
  const embedded = await PGlite.create(join(DATA_DIR, "database"));
  await embedded.exec(dump);
  await embedded.close();
}

// A release's fixture never changes. If this fails, the fix is a migration.
test.each(await readdir(FIXTURES))("the data of release %s opens whole", async (release) => {
  const folder = join(FIXTURES, release);
  const { env, at, email, checkId, photoUrls, exchanges } = JSON.parse(await readFile(join(folder, "expected.json")));
  const storage = await storageForTest();
  await restore(folder, storage.env);
  const server = await startTestServer({ storage, env });
  onTestFinished(server.close);
  server.clock.set(at);

  const user = await server.signIn(email);
  for (const { route, body, reply } of exchanges) expect(await user.ok(route, body), route).toMatchObject(reply);
  for (const url of photoUrls) expect((await user.send(`GET ${url}`)).status).toBe(200);

  // Models that see something else entirely move no stored score.
  server.script.models = "retrained";
  server.script.nextOutfits(hoodieAndShorts);
  const scoresOf = ({ categories, occasionTotals }) => [categories.map(({ score }) => score), occasionTotals];
  const stored = await user.ok(`GET /checks/${checkId}`);
  const reworded = await user.ok(`PATCH /checks/${checkId}`, { voice: "supportive" });
  expect([reworded.voice, scoresOf(reworded)]).toEqual(["supportive", scoresOf(stored)]);
  expect([stored.challengePassed, reworded.pieces.every(({ details }) => details)]).toEqual([true, true]);

  const { checkCount } = await user.ok("GET /me/stats");
  await user.check({ imageUrl: photoUrls[0], occasion: "party" });
  expect([server.script.looks, (await user.ok("GET /me/stats")).checkCount]).toEqual([1, checkCount + 1]);
});
