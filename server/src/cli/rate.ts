import { OCCASIONS, PLAN_OCCASIONS, PLANS, VOICES } from "@outfit-rating/contract";
import { Command, InvalidArgumentError } from "commander";
import type { RateOptions } from "./ratePhotos";

const OCCASION_CHOICES = [...OCCASIONS, "all"] as const;

const oneOf =
  (choices: readonly string[]) =>
  (typed: string): string => {
    const choice = typed.trim().toLowerCase();
    if (!choices.includes(choice)) throw new InvalidArgumentError(`Choose from ${choices.join(", ")}.`);
    return choice;
  };

export const rateCommand = new Command("rate")
  .description("Review outfit photos, with no server, account or quota.")
  .argument("<photos...>", "JPEG, HEIC, PNG, WebP or AVIF files")
  .option("--occasion <name>", OCCASION_CHOICES.join(", "), oneOf(OCCASION_CHOICES), "everyday")
  .option("--plan <name>", `narrows its occasion: ${PLANS.join(", ")}`, oneOf(PLANS))
  .option("--voice <name>", VOICES.join(", "), oneOf(VOICES), "balanced")
  .option("--json", "print one line of JSON for each photo and occasion")
  .addHelpText("after", "\nExits with 1 if a file could not be read as a photo, or if no photo showed an outfit.")
  .action(async (files: string[], options: RateOptions, command: Command) => {
    const { plan } = options;
    if (plan && command.getOptionValueSource("occasion") === "default") options.occasion = PLAN_OCCASIONS[plan];
    if (plan && options.occasion !== "all" && options.occasion !== PLAN_OCCASIONS[plan]) {
      command.error(`error: --plan ${plan} goes with --occasion ${PLAN_OCCASIONS[plan]}.`);
    }
    const { ratePhotos } = await import("./ratePhotos");
    if (!(await ratePhotos(files, options))) process.exitCode = 1;
  });
