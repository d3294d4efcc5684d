import { Command } from "commander";
import { VERSION } from "../version";
import { moveCommand } from "./move";
import { rateCommand } from "./rate";
import { serveCommand } from "./serve";

const EXIT_FAILURE = 1;
const EXIT_USAGE = 2;

const program = new Command("outfit-rating")
  .description("Score an outfit from a photo, with open models on your own machine.")
  .version(VERSION)
  .showHelpAfterError("Add --help for usage.")
  .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : EXIT_USAGE));

for (const command of [serveCommand, rateCommand, moveCommand])
  program.addCommand(command.copyInheritedSettings(program));

program.parseAsync().catch((error: Error) => {
  console.error(error.message || error);
  process.exit(EXIT_FAILURE);
});
