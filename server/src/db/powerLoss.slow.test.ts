import { execFileSync, spawnSync } from "node:child_process";
import { mkdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { startTestServer } from "../testing";
import { outcome, processForTest, storageForTest, storedFiles, times } from "../testing/suite";

// A copy of a mounted image holds only what was flushed to it, as a disk does when the power goes.

const run = (program, ...args) => execFileSync(program, args, { stdio: "pipe" });

function mount(image) {
  const folder = `${image}.mounted`;
  mkdirSync(folder);
  // The journal would otherwise commit by itself every 5 seconds, and hide a missing flush.
  if (spawnSync("mount", ["-o", "loop,commit=600", image, folder]).status !== 0) return null;
  onTestFinished(() => void run("umount", "--lazy", folder));
  return join(folder, "var/data");
}

test("a power loss keeps the first start, every acknowledged check and every deletion", async ({ skip }) => {
  const { DATA_DIR: shelf } = (await storageForTest({ embedded: true })).env;
  const disk = join(shelf, "disk");
  const isFormatted = spawnSync("mkfs.ext4", ["-q", "-E", "lazy_itable_init=0,lazy_journal_init=0", disk, "300M"]);
  const dataDir = isFormatted.status === 0 && mount(disk);
  skip(!dataDir, "this system cannot mount an ext4 image");
  async function cutPower(name) {
    // Copying takes a while, and a disk that changed meanwhile would be no state that it was ever in.
    process.kill(server.pid, "SIGSTOP");
    await expect.poll(() => readFileSync(`/proc/${server.pid}/status`, "utf8")).toContain("(stopped)");
    run("cp", "--sparse=always", disk, join(shelf, name));
    process.kill(server.pid, "SIGCONT");
  }
  async function restart(name) {
    const restarted = await startTestServer({ storage: { env: { DATA_DIR: mount(join(shelf, name)) } } });
    onTestFinished(restarted.close);
    // Fails on a table that the loss has damaged.
    await restarted.services.db.execute("vacuum (disable_page_skipping, analyze)");
    return restarted;
  }

  const server = await processForTest({ DATA_DIR: dataDir });
  const [user, leaver] = await times(2, () => server.signIn());
  // The first scrub is under way.
  await cutPower("early");
  await user.goPremium();
  const erased = await leaver.check();
  const checks = await times(19, () => user.check());
  await leaver.ok("DELETE /me");
  await cutPower("late");
  await server.stop();

  user.url = (await restart("early")).url;
  expect((await user.me()).checksLeft).toBe(3);

  const late = await restart("late");
  user.url = leaver.url = late.url;
  expect((await user.ok("GET /checks")).items).toEqual(expect.arrayContaining(checks));
  for (const { imageUrl, thumbnailUrl } of checks) {
    for (const url of [imageUrl, thumbnailUrl]) expect((await user.ok(`GET ${url}`)).at(-1)).toBe(0xd9);
  }
  expect(outcome(await leaver.send("GET /me"))).toBe("401 unauthorized");
  expect(await storedFiles(late, erased.imageUrl)).toBe(0);
});
