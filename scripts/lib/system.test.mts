import { readdirSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { ROOT } from "./run.mjs";
import { unmetNeed } from "./system.mjs";

const DEBIAN = { version: "v22.12.0", requiresModules: true, platform: "linux x64", musl: false };

test.each([
  [{ version: "v22.11.0", requiresModules: false }, /22.12 or later. This is Node v22.11.0/],
  [{ platform: "darwin x64" }, /Apple silicon, and the arm64 build of Node/],
  [{ platform: "linux arm" }, /This is linux arm/],
  [{ platform: "freebsd x64" }, /This is freebsd x64/],
  [{ musl: true }, /glibc/],
])("%j is told what it lacks", (difference, need) => {
  expect(unmetNeed({ ...DEBIAN, ...difference })).toMatch(need);
});

test("every system that ONNX Runtime has binaries for is accepted", () => {
  const binaries = join(ROOT, "node_modules/onnxruntime-node/bin/napi-v6");
  const platforms = readdirSync(binaries).flatMap((os) => readdirSync(join(binaries, os)).map((cpu) => `${os} ${cpu}`));
  expect(platforms).toContain("darwin arm64");
  expect(platforms.filter((platform) => unmetNeed({ ...DEBIAN, platform }))).toEqual([]);
});
