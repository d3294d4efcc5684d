import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdir, mkdtemp, readdir, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { afterAll, beforeAll, describe, expect, test, vi } from "vitest";
import { drawnPhoto } from "../e2e/harness/environment";
import { PACKAGE_ROOT } from "../server/src/paths";
import { spawnServer } from "../server/src/testing/serverProcess";
import { VERSION } from "../server/src/version";

vi.setConfig({ testTimeout: 900_000, hookTimeout: 1_800_000 });

const GIT_URL = `git+${pathToFileURL(PACKAGE_ROOT)}`;

const scratch = await mkdtemp(join(tmpdir(), "outfit-rating-install-"));
const photo = await drawnPhoto();

// onnxruntime-node's installer downloads through this proxy, which lets nothing past.
let downloads = 0;
const proxy = createServer((socket) => {
  downloads++;
  socket.destroy();
}).listen(0, "127.0.0.1");
await once(proxy, "listening");

// A user has neither this repository's .npmrc nor the test runner's settings.
const env = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !/onnxruntime|^NODE_(ENV|PATH)$/i.test(name))),
  GLOBAL_AGENT_HTTPS_PROXY: `http://127.0.0.1:${proxy.address().port}`,
  GLOBAL_AGENT_NO_PROXY: "",
};

const run = (cwd, program, ...args) =>
  new Promise((resolve) => {
    execFile(program, args, { cwd, env }, (error, stdout, stderr) =>
      resolve({ exitCode: error ? error.code : 0, stdout, stderr }),
    );
  });

async function npm(cwd, ...args) {
  const { exitCode, stdout, stderr } = await run(
    cwd,
    "npm",
    ...args,
    "--loglevel=error",
    "--prefer-offline",
    "--no-audit",
  );
  expect(exitCode, stderr).toBe(0);
  return stdout;
}

let tarball;
beforeAll(async () => {
  const [{ filename }] = JSON.parse(await npm(PACKAGE_ROOT, "pack", "--json", `--pack-destination=${scratch}`));
  tarball = join(scratch, filename);
});

afterAll(async () => {
  proxy.close();
  await rm(scratch, { recursive: true, force: true });
});

describe.each([
  { from: "a tarball, globally", source: () => tarball, flags: ["-g"], bin: "bin" },
  { from: "a git URL, into a project", source: () => GIT_URL, flags: [], bin: "node_modules/.bin" },
])("installed from $from", ({ source, flags, bin }) => {
  let prefix, home, command;
  const cli = (...args) => run(home, command, ...args);

  beforeAll(async () => {
    prefix = await mkdtemp(join(scratch, "prefix-"));
    command = join(prefix, bin, "outfit-rating");
    home = `${prefix}-home`;
    await mkdir(home);
    await writeFile(join(home, "my outfit.jpg"), photo);
    await npm(home, "install", ...flags, `--prefix=${prefix}`, source());
  });

  test("it downloaded no CUDA libraries", () => {
    expect(downloads).toBe(0);
  });

  test.each([
    [["--version"], 0, "stdout", VERSION],
    [["--help"], 0, "stdout", "Usage: outfit-rating"],
    [["rate"], 2, "stderr", "missing required argument"],
    [["rate", "absent.jpg"], 1, "stderr", "absent.jpg: There is no such file."],
  ])("%j exits with %i", async (args, exitCode, stream, words) => {
    expect(await cli(...args)).toMatchObject({ exitCode, [stream]: expect.stringContaining(words) });
  });

  test("on a Node that is too old, it says what is needed", async () => {
    // This takes away what those versions lack.
    const args = ["--no-experimental-require-module", command, "serve", "--demo"];
    expect(await run(home, process.execPath, ...args)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringMatching(/^Outfit Rating needs Node 20.19/),
    });
  });

  test("rate reviews a photo", async () => {
    const { exitCode, stdout, stderr } = await cli("rate", "my outfit.jpg", "--occasion", "work", "--json");
    expect(exitCode, stderr).toBe(0);
    expect(JSON.parse(stdout)).toMatchObject({
      file: "my outfit.jpg",
      occasion: "work",
      totalScore: expect.any(Number),
    });
  });

  test("serve --demo serves the whole web app, reviews a photo and stops cleanly", async ({ onTestFinished }) => {
    const { HOME, XDG_CACHE_HOME, MODELS_DIR } = process.env;
    const inHome = ["sh", "-c", 'cd "$0" && exec "$@"', home];
    const server = await spawnServer({ HOME, XDG_CACHE_HOME, MODELS_DIR }, [...inHome, command, "serve", "--demo"]);
    onTestFinished(() => server.stop());

    const page = await (await fetch(server.url)).text();
    const script = await (await fetch(new URL(/<script src="(.+?)"/.exec(page)[1], server.url))).text();
    const assets = script.match(/(?<=")\/assets\/[^"]+/g);
    expect(assets).toContainEqual(expect.stringContaining("PlusJakartaSans"));
    for (const path of assets)
      expect([path, (await fetch(server.url + path, { method: "HEAD" })).status]).toEqual([path, 200]);

    const user = await server.signIn();
    expect((await user.check({ imageUrl: await user.upload(photo) })).categories).toHaveLength(4);
    expect(await server.stop("SIGTERM")).toBe(0);
    expect(await readdir(home)).toContain(".data");
  });
});
