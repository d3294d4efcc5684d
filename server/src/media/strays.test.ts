import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { sweep } from "../app/sweep";
import { uniquePhoto } from "../testing";
import { serverForSuite, storedFiles } from "../testing/suite";
import { fileNameOf, urlOf } from "./photos";
import { markStrays } from "./strays";

const server = serverForSuite();

async function sweepAfter(duration) {
  await markStrays(server.services);
  server.clock.advance(duration);
  await sweep(server.services);
}

test("a file that no row names goes after a week, unless it is older than every account", async () => {
  const { photoStore } = server.services;
  const id = randomUUID();
  for (const name of [fileNameOf(id, "full"), "notes.txt"]) await photoStore.write(name, await uniquePhoto());

  // As when photos are restored and the database is not: it is empty at first, and then has newer accounts.
  await sweepAfter({ days: 30 });
  server.clock.set(new Date(Date.now() + 3_600_000));
  await server.signIn();
  await sweepAfter({ days: 30 });
  expect(await storedFiles(server, urlOf(id))).toBe(1);

  server.clock.set(new Date(Date.now() - 3_600_000));
  const { imageUrl } = await (await server.signIn()).check();
  await sweepAfter({ days: 6 });
  expect(await storedFiles(server, urlOf(id))).toBe(1);
  await sweepAfter({ days: 2 });
  expect([await storedFiles(server, urlOf(id)), await storedFiles(server, imageUrl)]).toEqual([0, 2]);
  expect(await photoStore.read("notes.txt")).not.toBeNull();
});
