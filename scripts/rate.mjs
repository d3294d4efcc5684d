import { becomeCli } from "./lib/cli.mjs";

// npm runs scripts in the root folder, but the paths were typed where the user stood.
process.chdir(process.env.INIT_CWD ?? ".");
await becomeCli("rate");
