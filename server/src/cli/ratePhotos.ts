import { readFile, stat } from "node:fs/promises";
import { OCCASIONS, PHOTO_FILE_MAX_BYTES, type Occasion, type Plan, type Voice } from "@outfit-rating/contract";
import { normalizePhoto } from "../photos/normalize";
import { fileTooLarge, PhotoRefusal } from "../photos/refusal";
import { reviewOutfit } from "../stylist/advice/review";
import { loadStylist } from "../stylist/load";
import { formatReview } from "./formatReview";

export type RateOptions = { occasion: Occasion | "all"; plan?: Plan; voice: Voice; json?: true };

async function readPhoto(file: string): Promise<Buffer> {
  const unreadable = ({ code }: NodeJS.ErrnoException): never => {
    const cause = { ENOENT: "There is no such file.", EISDIR: "That is a folder. Name the photos in it." }[code ?? ""];
    throw new PhotoRefusal("unreadable_file", cause ?? `That file could not be opened (${code}).`);
  };
  if ((await stat(file).catch(unreadable)).size > PHOTO_FILE_MAX_BYTES) throw fileTooLarge(PHOTO_FILE_MAX_BYTES);
  return readFile(file).catch(unreadable);
}

/** A reader such as `head` leaves once it has enough, which is no failure. */
function stopIfUnread(error: NodeJS.ErrnoException): void {
  if (error.code !== "EPIPE") throw error;
  process.exit();
}

/** Prints each photo's reviews or its refusal, and says whether the run succeeded. */
export async function ratePhotos(files: string[], { occasion, plan, voice, json }: RateOptions): Promise<boolean> {
  for (const output of [process.stdout, process.stderr]) output.on("error", stopIfUnread);
  const stylist = await loadStylist();
  const refusals: PhotoRefusal[] = [];
  for (const file of files) {
    const start = performance.now();
    try {
      const observation = await stylist.observe((await normalizePhoto(await readPhoto(file))).jpeg);
      const reviews = (occasion === "all" ? OCCASIONS : [occasion]).map((each) =>
        reviewOutfit(observation, { occasion: each, plan, voice }),
      );
      const ms = Math.round(performance.now() - start);
      for (const review of reviews)
        console.log(json ? JSON.stringify({ file, ms, ...review }) : formatReview(file, review));
    } catch (error) {
      if (!(error instanceof PhotoRefusal)) throw error;
      refusals.push(error);
      if (json) console.log(JSON.stringify({ file, error: error.code, message: error.message }));
      else console.error(`${file}: ${error.message}`);
    }
  }
  return refusals.length < files.length && refusals.every(({ code }) => code === "no_outfit");
}
