import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { expect, test } from "vitest";
import { processForTest, storageForTest } from "../testing/suite";

// These are the commands in docs/deployment.md.

async function expectRestored(user, check, env) {
  user.url = (await processForTest(env)).url;
  expect((await user.ok("GET /checks")).items).toEqual([check]);
  expect((await user.send(`GET ${check.imageUrl}`)).status).toBe(200);
  await user.check();
  expect((await user.me()).checksLeft).toBe(1);
}

test("an archive of a stopped server's folder restores it", async () => {
  const [old, fresh, shelf] = await Promise.all([1, 2, 3].map(() => storageForTest({ embedded: true })));
  const server = await processForTest(old.env);
  const user = await server.signIn();
  const check = await user.check();
  await server.stop("SIGTERM");

  const archive = join(shelf.env.DATA_DIR, "backup.tar.gz");
  execFileSync("tar", ["-czf", archive, "-C", old.env.DATA_DIR, "."]);
  await old.remove();
  execFileSync("tar", ["-xzf", archive, "-C", fresh.env.DATA_DIR]);
  await expectRestored(user, check, fresh.env);
});

test("a dump of a running server's PostgreSQL restores it beside its photos", async ({ skip }) => {
  skip(!process.env.TEST_DATABASE_URL, "TEST_DATABASE_URL is not set");
  const [old, fresh] = [await storageForTest(), await storageForTest()];
  const user = await (await processForTest(old.env)).signIn();
  const check = await user.check();

  const dump = join(fresh.env.DATA_DIR, "backup.dump");
  execFileSync("pg_dump", ["--format=custom", `--file=${dump}`, old.env.DATABASE_URL]);
  execFileSync("pg_restore", ["--no-owner", `--dbname=${fresh.env.DATABASE_URL}`, dump]);
  await expectRestored(user, check, { ...old.env, DATABASE_URL: fresh.env.DATABASE_URL });
});
