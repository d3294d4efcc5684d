import { afterAll, beforeAll, beforeEach, onTestFinished } from "vitest";
import { fileNameOf, PHOTO_SIZES, photoIdOf } from "../media/photos";
import type { Reply } from "./client";
import { startTestServer, type TestServer, type TestServerOptions } from "./server";
import { spawnServer, type ServerProcess } from "./serverProcess";
import { createTestStorage, type TestStorage } from "./storage";

/** One server for a file's tests, filled in before they run. Each test starts at the same noon with an empty script. */
export function serverForSuite(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  beforeEach(() => {
    server.clock.set("2027-03-01T12:00:00Z");
    server.script.nextOutfits();
    server.script.nextSeasons();
  });
  afterAll(() => server.close());
  return server;
}

/** Such as "200" or "402 quota_exhausted". */
export const outcome = ({ status, body }: Reply): string => (status < 400 ? `${status}` : `${status} ${body.code}`);

export const times = <Result>(count: number, make: (index: number) => Promise<Result>): Promise<Result[]> =>
  Promise.all(Array.from({ length: count }, (_, index) => make(index)));

export function countOutcomes(replies: Reply[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const key of replies.map(outcome)) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

/** How many files the store holds for a photo. */
export async function storedFiles({ services }: TestServer, imageUrl: string): Promise<number> {
  const names = PHOTO_SIZES.map((size) => fileNameOf(photoIdOf(imageUrl), size));
  return (await Promise.all(names.map((name) => services.photoStore.read(name)))).filter(Boolean).length;
}

/** Empty storage that is removed when the test ends. */
export async function storageForTest(options?: Parameters<typeof createTestStorage>[0]): Promise<TestStorage> {
  const storage = await createTestStorage(options);
  onTestFinished(storage.remove);
  return storage;
}

/** A server process that is killed when the test ends. */
export async function processForTest(...args: Parameters<typeof spawnServer>): Promise<ServerProcess> {
  const server = await spawnServer(...args);
  onTestFinished(async () => void (await server.stop()));
  return server;
}
