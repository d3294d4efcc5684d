import { cp, readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import { expect, onTestFinished, test } from "vitest";
import { PACKAGE_ROOT } from "../paths";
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

  // The stored Observation still gives advice, with no second look at the photo.
  expect((await user.ok(`PATCH /checks/${checkId}`, { voice: "supportive" })).voice).toBe("supportive");
  await user.check({ imageUrl: photoUrls[0], occasion: "party" });
  expect([server.script.looks, (await user.ok("GET /me/stats")).checkCount]).toEqual([0, 2]);
});
