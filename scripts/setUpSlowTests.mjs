// The slow tests start a server dozens of times, and a bundle loads in a third of the time of the sources.
export { buildScriptedServer as setup } from "./lib/targets.mjs";
