import { createHash } from "node:crypto";
import { mkdir, mkdtemp, readdir, readFile, rm, utimes, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, afterEach, beforeEach, expect, test, vi } from "vitest";
import { ensureWeights } from "./weights";

// The real retries, without the waits between them.
vi.mock("p-retry", async (original) => {
  const library = await original();
  return { ...library, default: (work, options) => library.default(work, { ...options, minTimeout: 0 }) };
});

const PUBLISHED = Buffer.from("header|the vision tower|the text tower");
const WANTED = "the vision tower";
const DAMAGED = "the vision towel";
const sha256 = createHash("sha256").update(WANTED).digest("hex");
const weights = { file: "tower.weights", repository: "maker/model", revision: "abc", offset: 7, size: 16, sha256 };

const whole = (response, bytes) => response.writeHead(206).end(bytes);
const status = (code) => (response) => response.writeHead(code).end();
const cutAfter = (count) => (response, bytes) => {
  response.writeHead(206, { "content-length": bytes.length }).write(bytes.subarray(0, count));
  // Once the client has those bytes on disk.
  const sent = WANTED.length - bytes.length + Math.min(count, bytes.length);
  vi.waitUntil(async () => (await savedBytes()) >= sent, { timeout: 30_000, interval: 5 }).then(() =>
    response.destroy(),
  );
};

let answers, scratch, folder, path, ranges, tunnels;

// As on the real hub, the file is behind a redirect. The last answer repeats.
const hub = createServer((request, response) => {
  if (request.url === "/maker/model/resolve/abc/model.safetensors")
    return response.writeHead(302, { location: "/storage" }).end();
  const [first, last] = request.headers.range.match(/\d+/g).map(Number);
  ranges.push([first, last]);
  (answers.length > 1 ? answers.shift() : answers[0])(response, PUBLISHED.subarray(first, last + 1));
});
const proxy = createServer().on("connect", (request, socket) => {
  tunnels.push(request.url);
  socket.write("HTTP/1.1 200 OK\r\n\r\n");
  const onward = connect(hub.address().port, "127.0.0.1");
  for (const end of [socket, onward]) end.on("error", () => {});
  socket.pipe(onward).pipe(socket);
});
for (const server of [hub, proxy]) await new Promise((listening) => server.listen(0, "127.0.0.1", listening));

const hostOf = (server) => `127.0.0.1:${server.address().port}`;
const ensure = (scheme = "http") => ensureWeights(weights, folder, `${scheme}://${hostOf(hub)}`);
const partFiles = async () => (await readdir(folder)).filter((name) => name.endsWith(".part"));
async function savedBytes() {
  const [name = weights.file] = await partFiles();
  return (await readFile(join(folder, name)).catch(() => "")).length;
}

async function expectDownloaded() {
  expect(await readFile(path, "utf8")).toBe(WANTED);
  expect(await partFiles()).toEqual([]);
}

beforeEach(async () => {
  [answers, ranges, tunnels] = [[whole], [], []];
  scratch = await mkdtemp(join(tmpdir(), "weights-"));
  folder = join(scratch, "models");
  path = join(folder, weights.file);
  await mkdir(folder);
  vi.stubEnv("XDG_CACHE_HOME", scratch);
  for (const name of ["http_proxy", "https_proxy", "no_proxy"])
    for (const spelling of [name, name.toUpperCase()]) vi.stubEnv(spelling, undefined);
});
afterEach(() => rm(scratch, { recursive: true }));
afterAll(() => [hub, proxy].forEach((server) => server.close()));

test("downloads the pinned range once, however many ask at the same time", async () => {
  await Promise.all([ensure(), ensure()]);
  await ensure();
  await expectDownloaded();
  expect(ranges).toEqual([[7, 22]]);
});

test("hashes a file again only once it has changed, and then replaces a damaged one", async () => {
  const save = (content, time) => writeFile(path, content).then(() => utimes(path, time, time));
  await save(WANTED, 1000);
  await ensure();
  expect(await readdir(folder)).toEqual([weights.file]);

  await save(DAMAGED, 1000);
  await ensure();
  expect(ranges).toEqual([]);

  await save(DAMAGED, 1001);
  await ensure();
  await expectDownloaded();
});

test("a good copy works with no cache folder to write to", async () => {
  await writeFile(path, WANTED);
  vi.stubEnv("XDG_CACHE_HOME", path);
  await ensure();
  expect(ranges).toEqual([]);
});

test("resumes after each dropped connection, for as long as it gains bytes", async () => {
  answers = [status(503), status(429), cutAfter(2)];
  await ensure();
  await expectDownloaded();
  expect(ranges.map(([first]) => first)).toEqual([7, 7, 7, 9, 11, 13, 15, 17, 19, 21]);
});

test("the next start resumes a download that gave up, and clears away older ones", async () => {
  answers = [cutAfter(3), status(500)];
  await expect(ensure()).rejects.toThrow(/tower.weights is missing.* answered 500/);
  await writeFile(`${path}.older.part`, "the");
  [answers, ranges] = [[whole], []];
  await ensure();
  await expectDownloaded();
  expect(ranges).toEqual([[10, 22]]);
});

test.each([
  ["refused", status(403), /answered 403/],
  ["sent without its range", (response) => response.end(PUBLISHED), /answered 200/],
  ["altered", (response) => whole(response, DAMAGED), /checksum/],
])("a download that is %s says so at once and keeps nothing", async (_, failure, message) => {
  answers = [failure];
  await expect(ensure()).rejects.toThrow(message);
  expect([ranges.length, await savedBytes()]).toEqual([1, 0]);
});

test("names a damaged file in a folder that cannot be written to, and keeps it", async () => {
  await writeFile(path, DAMAGED);
  // Permissions do not stop root.
  await mkdir(join(folder, "download.lock"));
  await expect(ensure()).rejects.toThrow(/tower.weights is damaged.*MODELS_DIR/s);
  expect([ranges, await readFile(path, "utf8")]).toEqual([[], DAMAGED]);
});

test("goes through HTTP_PROXY, unless NO_PROXY names the host", async () => {
  vi.stubEnv("HTTP_PROXY", `http://${hostOf(proxy)}`);
  await ensure();
  await expectDownloaded();
  expect(tunnels.splice(0)).toContain(hostOf(hub));

  await rm(path);
  vi.stubEnv("NO_PROXY", "127.0.0.1");
  await ensure();
  expect(tunnels).toEqual([]);
});

test("goes through HTTPS_PROXY to an https address", async () => {
  vi.stubEnv("HTTPS_PROXY", `http://${hostOf(proxy)}`);
  // The stand-in hub does not speak TLS.
  await expect(ensure("https")).rejects.toThrow("is missing");
  expect(tunnels).toContain(hostOf(hub));
});
