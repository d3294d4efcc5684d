import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { chmod, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { startTestServer } from "../testing";
import { runSql } from "../testing/storage";
import { countOutcomes, storageForTest, times } from "../testing/suite";

/** PgBouncer with its defaults, lending a connection for one transaction, on a socket in `folder`. */
async function startPooler(databaseUrl, folder) {
  const { hostname, port, username, password, pathname } = new URL(databaseUrl);
  const target = `host=${hostname} port=${port || 5432} user=${username} ${password && `password=${password}`}`;
  const settings = `[databases]\n* = ${target}\n[pgbouncer]\nunix_socket_dir = ${folder}\nauth_type = any\npool_mode = transaction\n`;
  await writeFile(join(folder, "pgbouncer.ini"), settings);
  // It refuses to run as root.
  await chmod(folder, 0o777);
  const user = process.getuid() === 0 ? ["--user=nobody"] : [];
  const pooler = spawn("pgbouncer", [...user, join(folder, "pgbouncer.ini")], { stdio: "ignore" });
  const exit = once(pooler, "exit");
  onTestFinished(async () => void (pooler.kill("SIGKILL"), await exit));
  const url = `postgres://${username}@localhost:6432${pathname}?host=${folder}`;
  await expect.poll(() => runSql(url, "select 1").then(() => "up")).toBe("up");
  return url;
}

test("servers start together, and again, behind PgBouncer, and keep the quota exact", async ({ skip }) => {
  skip(!process.env.TEST_DATABASE_URL, "TEST_DATABASE_URL is not set");
  skip(spawnSync("pgbouncer", ["--version"]).status !== 0, "PgBouncer is not installed");
  const storage = await storageForTest();
  const env = { DATABASE_URL: await startPooler(storage.env.DATABASE_URL, storage.env.DATA_DIR) };
  const servers = [
    ...(await times(2, () => startTestServer({ storage, env }))),
    await startTestServer({ storage, env }),
  ];
  for (const { close } of servers) onTestFinished(close);

  const user = await servers[2].signIn();
  expect(countOutcomes(await times(6, () => user.tryCheck()))).toEqual({ 200: 3, "402 quota_exhausted": 3 });
});
