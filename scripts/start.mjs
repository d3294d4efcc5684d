import { becomeCli } from "./lib/cli.mjs";
import { buildWeb } from "./lib/targets.mjs";

// npm forwards a signal to the shell that runs this script. Debian's shell dies of it without passing it on.
const shell = process.ppid;
setInterval(() => {
  if (process.ppid !== shell) process.kill(process.pid, "SIGTERM");
}, 100).unref();

await buildWeb();
await becomeCli("serve", "--demo");
