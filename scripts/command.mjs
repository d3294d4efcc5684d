// The `outfit-rating` command. The rest loads after the check, since it would crash on a system that fails it.
import { requireSupportedSystem } from "./lib/system.mjs";

requireSupportedSystem();
await import("../server/src/cli/main");
