import { readdirSync } from "node:fs";
import { installPackages } from "./install.mjs";
import { readJson, ROOT, runSetupStep } from "./run.mjs";
import { buildIfStale } from "./stale.mjs";

const COMMON_SOURCES = ["package.json", "package-lock.json", "contract/src", "scripts/lib/targets.mjs"];
const APP_SOURCES = ["App.tsx", "index.ts", "app.json", "babel.config.js", "assets", "src"];

/**
 * Exports the app for browsers to dist/web.
 * @returns {Promise<void>}
 */
export async function buildWeb() {
  await installPackages();
  const envFiles = readdirSync(ROOT).filter((name) => /^\.env(\.|$)/.test(name));
  const sources = [...COMMON_SOURCES, ...APP_SOURCES, ...envFiles];
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith("EXPO_PUBLIC_"));
  await buildIfStale({ output: "dist/web", sources, settings: settings.sort() }, (folder) =>
    runSetupStep("Building the web app", [
      "node_modules/expo/bin/cli",
      "export",
      "--platform=web",
      `--output-dir=${folder}`,
      // Metro's cache would keep an earlier build's EXPO_PUBLIC_ values.
      "--clear",
    ]),
  );
}

/**
 * Bundles the `outfit-rating` command to dist/cli, which is two folders down, as server/src/paths.ts needs.
 * @returns {Promise<void>}
 */
export async function buildCli() {
  await installPackages();
  const sources = [...COMMON_SOURCES, "server/src", "server/models/weights.json"];
  await buildIfStale({ output: "dist/cli", sources }, async (folder) => {
    const { build, stop } = await import("esbuild");
    await build({
      absWorkingDir: ROOT,
      entryPoints: ["server/src/cli/main.ts"],
      outdir: folder,
      outExtension: { ".js": ".mjs" },
      bundle: true,
      // Keeps each command's imports lazy, so that `rate` does not load the server.
      splitting: true,
      format: "esm",
      platform: "node",
      target: "node20",
      external: Object.keys(readJson("package.json").dependencies),
      banner: { js: "#!/usr/bin/env node" },
    });
    // Its helper process would otherwise live as long as the server.
    await stop();
  });
}
