import { spawnSync } from "node:child_process";
import { once } from "node:events";
import { open, rm } from "node:fs/promises";
import { connect, createServer } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { photoForm, uniquePhoto } from "../testing";
import { SCRIPTED_SERVER } from "../testing/serverProcess";
import { outcome, processForTest, storageForTest, times } from "../testing/suite";

/** Runs a command with a small disk at DATA_DIR that no other process has. */
const ON_SMALL_DISK = [
  "unshare",
  "-rm",
  "sh",
  "-c",
  'mount -t tmpfs -o size=160m tmpfs "$DATA_DIR" && exec "$@"',
  "sh",
];

async function fill(path) {
  const file = await open(path, "a");
  const writeForever = async () => {
    for (;;) await file.write(Buffer.alloc(2 ** 20));
  };
  await expect(writeForever()).rejects.toMatchObject({ code: "ENOSPC" });
  await file.close();
}

test("a full disk gives an error and no charge, and the server recovers once there is room", async ({ skip }) => {
  skip(spawnSync("unshare", ["-rm", "true"]).status !== 0, "this system allows no private mount");
  const { env } = await storageForTest({ embedded: true });
  const server = await processForTest({ ...env, LOOK_MS: "3000" }, [...ON_SMALL_DISK, ...SCRIPTED_SERVER, "--demo"]);
  const user = await server.signIn();
  const [kept, imageUrl] = [await user.check(), await user.upload()];
  const interrupted = user.tryCheck();
  await server.printed(/(Looking at a photo\n){2}/);
  const filler = `/proc/${server.pid}/root${env.DATA_DIR}/filler`;
  await fill(filler);

  expect(outcome(await interrupted)).toBe("500 server_error");
  expect(outcome(await user.send("POST /media", photoForm(await uniquePhoto())))).toBe("500 server_error");
  expect(outcome(await user.tryCheck({ imageUrl }))).toBe("500 server_error");
  expect(outcome(await user.send("GET /health"))).toBe("503 database_unavailable");
  await server.printed(/The disk that holds \S+ is full/);

  await rm(filler);
  expect((await user.me()).checksLeft).toBe(2);
  const made = await user.check({ imageUrl });
  expect((await user.ok("GET /checks")).items).toEqual([made, kept]);
});

/** Stands between a server and its database, and can cut the line. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  let isCut = false;
  const relay = createServer((near) => {
    if (isCut) return void near.destroy();
    const far = connect(target);
    for (const socket of [near, far]) sockets.push(socket.on("error", () => {}));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void relay.close());
  url.host = `127.0.0.1:${relay.address().port}`;
  return {
    url: url.href,
    cut() {
      isCut = true;
      for (const socket of sockets.splice(0)) socket.destroy();
    },
    mend: () => (isCut = false),
  };
}

test("a lost database gives an error and no charge, and the server recovers with it", async ({ skip }) => {
  const { env } = await storageForTest();
  skip(!env.DATABASE_URL, "TEST_DATABASE_URL is not set");
  const relay = await relayTo(env.DATABASE_URL);
  const server = await processForTest({ ...env, DATABASE_URL: relay.url, LOOK_MS: "1000" });
  const user = await server.signIn();

  const interrupted = user.tryCheck();
  await server.printed(/Looking at a photo/);
  relay.cut();
  expect(outcome(await interrupted)).toBe("500 server_error");
  expect(outcome(await user.send("GET /health"))).toBe("503 database_unavailable");
  expect(outcome(await user.send("GET /me"))).toBe("500 server_error");
  relay.mend();
  expect((await user.me()).checksLeft).toBe(3);

  // Cuts in the middle of transactions must not use up the connection pool.
  const { id } = await user.check();
  for (let outage = 0; outage < 30; outage++) {
    const replies = Array.from({ length: 12 }, () => user.send(`PATCH /checks/${id}`, { favorite: true }));
    await Promise.race(replies);
    relay.cut();
    relay.mend();
    await Promise.all(replies);
  }
  await times(2, () => user.check());
  expect((await user.me()).checksLeft).toBe(0);
});
