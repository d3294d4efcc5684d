import { OCCASIONS, VOICES } from "@outfit-rating/contract";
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
  .argument("<photos...>", "JPEG, PNG, WebP or AVIF files")
  .option("--occasion <name>", OCCASION_CHOICES.join(", "), oneOf(OCCASION_CHOICES), "everyday")
  .option("--voice <name>", VOICES.join(", "), oneOf(VOICES), "balanced")
  .option("--json", "print one line of JSON for each photo and occasion")
  .addHelpText("after", "\nExits with 1 if a file could not be read as a photo, or if no photo showed an outfit.")
  .action(async (files: string[], options: RateOptions) => {
    const { ratePhotos } = await import("./ratePhotos");
    if (!(await ratePhotos(files, options))) process.exitCode = 1;
  });
