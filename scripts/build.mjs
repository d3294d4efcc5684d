import { buildCli, buildWeb } from "./lib/targets.mjs";

await buildWeb();
await buildCli();
