// package.json starts this with `exec`, since a shell left in between would swallow the signals that npm forwards.
// Windows has no `exec`, and takes the command after `||`.
import { becomeCli } from "./lib/cli.mjs";
import { buildWeb } from "./lib/targets.mjs";

await buildWeb();
await becomeCli("serve", "--demo");
