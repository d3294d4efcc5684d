import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["e2e/**/*.e2e.ts"],
    // Each file runs a database, a browser and perhaps the models.
    maxWorkers: Math.min(4, availableParallelism()),
    isolate: false,
    // Optimizing the embedded database's WebAssembly costs more than it saves in a test.
    execArgv: ["--liftoff-only"],
    testTimeout: 240_000,
    hookTimeout: 600_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
