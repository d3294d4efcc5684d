import { readFile } from "node:fs/promises";
import type { Visit } from "./visit";

/** On Share, in a browser with no share sheet. */
export async function downloadCard(visit: Visit): Promise<Buffer> {
  const [download] = await Promise.all([visit.page.waitForEvent("download"), visit.tap("Download")]);
  return readFile(await download.path());
}

export async function choosePicture(
  visit: Visit,
  title: "Show the photo" | "Hide my face" | "No photo",
): Promise<void> {
  await visit.tap(/Choose what the card shows/);
  await visit.role("radio", new RegExp(`^${title}`)).click();
}
