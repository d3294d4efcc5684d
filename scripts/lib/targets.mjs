import { cpSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { readJson, ROOT, runSetupStep } from "./run.mjs";
import { buildIfStale } from "./stale.mjs";

const APP_SOURCES = ["App.tsx", "index.ts", "app.json", "babel.config.js", "metro.config.js", "assets", "src"];
const CLI_SOURCES = ["server/src", "server/models", "scripts/command.mjs"];
const COMMON_SOURCES = ["contract/src", "scripts/lib"];

/** These are hundreds of small files, which Node is slow to load. The type provider has to share the bundle's zod. */
const BUNDLED_LIBRARIES = ["culori", "simple-statistics", "zod", "fastify-type-provider-zod"];
const RUNTIME = ["onnxruntime-node", "onnxruntime-common"];

/** CommonJS code in the bundle needs a `require` for Node's own modules. */
const BANNER = `#!/usr/bin/env node
import { createRequire as requireFrom } from "node:module";
const require = requireFrom(import.meta.url);`;

/**
 * Exports the app for browsers to dist/web.
 * @returns {Promise<void>}
 */
export async function buildWeb() {
  const envFiles = readdirSync(ROOT).filter((name) => /^\.env(\.|$)/.test(name));
  const sources = [...COMMON_SOURCES, ...APP_SOURCES, ...envFiles];
  const settings = Object.entries(process.env)
    .filter(([name]) => name.startsWith("EXPO_PUBLIC_"))
    .map((setting) => setting.join("="));
  await buildIfStale({ output: "dist/web", sources, settings }, (folder) =>
    runSetupStep("Building the web app", [
      "node_modules/expo/bin/cli",
      "export",
      "--platform=web",
      `--output-dir=${folder}`,
    ]),
  );
}

/**
 * @param {string} main
 * @param {string} output Two folders down, as server/src/paths.ts needs.
 * @returns {Promise<void>}
 */
async function bundleServer(main, output) {
  await buildIfStale({ output, sources: [...COMMON_SOURCES, ...CLI_SOURCES] }, async (folder) => {
    const { build, stop } = await import("esbuild");
    const libraries = [...Object.keys(readJson("package.json").dependencies), ...RUNTIME];
    await build({
      absWorkingDir: ROOT,
      entryPoints: {
        main,
        "inference.worker": "server/src/stylist/perception/inference.worker.mjs",
        "shrink.process": "server/src/photos/shrink.process.mjs",
      },
      outdir: folder,
      outExtension: { ".js": ".mjs" },
      bundle: true,
      // Keeps each command's imports lazy, so that `rate` does not load the server.
      splitting: true,
      format: "esm",
      platform: "node",
      target: "node20",
      external: libraries.filter((name) => !BUNDLED_LIBRARIES.includes(name)),
      banner: { js: BANNER },
    });
    // Its helper process would otherwise live as long as the server.
    await stop();
  });
}

/** @type {() => Promise<void>} */
export const buildCli = () => bundleServer("scripts/command.mjs", "dist/cli");

/** @type {() => Promise<void>} */
export const buildScriptedServer = () => bundleServer("server/src/testing/scriptedServer.ts", "dist/scripted");

/**
 * Builds all that a tarball holds. That includes ONNX Runtime: as a dependency it would download CUDA libraries on
 * Linux x64, and fail the install if it could not. Only the user can turn that off, and the stylist runs on the CPU.
 * @returns {Promise<void>}
 */
export async function buildPackage() {
  await buildWeb();
  await buildCli();
  for (const name of RUNTIME)
    cpSync(join(ROOT, "node_modules", name), join(ROOT, "dist/cli/node_modules", name), { recursive: true });
}
