// What `outfit-rating serve` does, with a scripted stylist that takes a moment over each photo.
import { setTimeout as sleep } from "node:timers/promises";
import { runServer } from "../app/run";
import { readSettings } from "../settings";
import { ScriptedStylist } from "./scriptedStylist";

const script = new ScriptedStylist();

await runServer({
  settings: readSettings(process.env, process.argv.includes("--demo")),
  stylist: {
    models: script.models,
    async observe() {
      console.log("Looking at a photo");
      await sleep(Number(process.env.LOOK_MS ?? 30));
      return script.observe();
    },
    estimateSeason: () => script.estimateSeason(),
  },
});
