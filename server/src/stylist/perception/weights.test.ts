import { createHash } from "node:crypto";
import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, afterEach, beforeEach, expect, test } from "vitest";
import { ensureWeights } from "./weights";

const PUBLISHED = Buffer.from("header|the vision tower|the text tower");
const WANTED = "the vision tower";
const sha256 = createHash("sha256").update(WANTED).digest("hex");
const weights = { file: "tower.weights", repository: "maker/model", revision: "abc", offset: 7, size: 16, sha256 };

let answer, folder, requests;
const server = createServer((request, response) => {
  requests.push(request.url);
  const [first, last] = request.headers.range.match(/\d+/g).map(Number);
  answer(response, PUBLISHED.subarray(first, last + 1));
});
await new Promise((listening) => server.listen(0, "127.0.0.1", listening));
const ensure = () => ensureWeights(weights, folder, `http://127.0.0.1:${server.address().port}`);

beforeEach(async () => {
  answer = (response, bytes) => response.writeHead(206).end(bytes);
  folder = await mkdtemp(join(tmpdir(), "weights-"));
  requests = [];
});
afterEach(() => rm(folder, { recursive: true }));
afterAll(() => server.close());

test("downloads the pinned range, once", async () => {
  await ensure();
  await ensure();
  expect(await readFile(join(folder, weights.file), "utf8")).toBe(WANTED);
  expect(requests).toEqual(["/maker/model/resolve/abc/model.safetensors"]);
});

test("replaces a damaged copy", async () => {
  await writeFile(join(folder, weights.file), "the vision towel");
  await ensure();
  expect(await readFile(join(folder, weights.file), "utf8")).toBe(WANTED);
});

test.each([
  ["refused", (response) => response.writeHead(403).end(), /answered 403/],
  ["altered", (response) => response.writeHead(206).end("the vision towel"), /checksum/],
  [
    "cut short",
    (response) => response.writeHead(206, { "content-length": 16 }).write("the", () => response.destroy()),
    /MODELS_DIR/,
  ],
])("a download that is %s says so and leaves nothing", async (_, failure, message) => {
  answer = failure;
  await expect(ensure()).rejects.toThrow(message);
  expect(await readdir(folder)).toEqual([]);
});
