import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { newEmail, startTestServer } from "../testing";
import { storageForTest, times } from "../testing/suite";
import { openEmbedded } from "./embedded";

async function readableIn(folder, texts) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  const found = new Set();
  for (const { parentPath, name } of entries.filter((entry) => entry.isFile())) {
    const content = await readFile(join(parentPath, name));
    for (const text of texts) if (content.includes(text)) found.add(text);
  }
  return [...found];
}

test("upkeep leaves no deleted address in any file, and cuts the log short", async () => {
  const storage = await storageForTest({ embedded: true, warm: true });
  const { DATA_DIR } = storage.env;
  const server = await startTestServer({ storage });
  const emails = Array.from({ length: 22 }, newEmail);
  const users = await times(22, (index) => server.signIn(emails[index]));
  // The planner keeps samples of what it has seen.
  await server.services.db.execute("analyze");
  for (const user of users) await user.ok("DELETE /me");
  await server.close();
  expect(await readableIn(DATA_DIR, emails)).toHaveLength(22);

  const { db, upkeep, close } = await openEmbedded(DATA_DIR);
  onTestFinished(close);
  for (const { run } of upkeep) await run();
  expect(await readableIn(DATA_DIR, emails)).toEqual([]);

  const segments = async () => (await db.execute("select * from pg_ls_waldir()")).rows.length;
  await db.execute("select pg_logical_emit_message(true, '', repeat('x', 40000000))");
  expect(await segments()).toBeGreaterThan(2);
  await upkeep.find(({ pauseMs }) => pauseMs <= 60_000).run();
  expect(await segments()).toBe(1);
});
