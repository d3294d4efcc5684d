import { runInTurn } from "./lib/run.mjs";
import { buildWeb } from "./lib/targets.mjs";

const VITEST = ["node_modules/vitest/vitest.mjs", "run"];

await buildWeb();
await runInTurn({
  "Getting the models": ["--import=tsx", "scripts/fetchModels.mts"],
  "Contract and server (Vitest)": [...VITEST, "--config=server/vitest.config.ts", "--project=quick"],
  // Babel makes so much short-lived garbage that a larger nursery saves a tenth of the time.
  "App, under the iOS and Android presets (Jest)": ["--max-semi-space-size=128", "node_modules/jest/bin/jest.js"],
  "Web build in Chromium (Vitest)": [...VITEST, "--config=e2e/vitest.config.ts"],
});
if (!process.env.TEST_PHOTOS_DIR) console.log("Skipped the tests on real photos: TEST_PHOTOS_DIR is not set.");
