import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const SLOW_TESTS = "server/src/**/*.slow.test.ts";

export default defineConfig({
  root: fileURLToPath(new URL("..", import.meta.url)),
  test: {
    // Optimizing the embedded database's WebAssembly costs more than it saves in a test.
    execArgv: ["--liftoff-only"],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: { name: "quick", include: ["{contract,server}/src/**/*.test.ts"], exclude: [SLOW_TESTS] },
      },
      {
        extends: true,
        test: { name: "slow", include: [SLOW_TESTS], globalSetup: "scripts/setUpSlowTests.mjs", testTimeout: 900_000 },
      },
    ],
  },
});
