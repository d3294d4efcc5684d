import { readFile } from "node:fs/promises";
import jsQR from "jsqr";
import sharp from "sharp";
import type { Visit } from "./visit";

/** On Share, in a browser with no share sheet. */
export async function downloadCard(visit: Visit): Promise<Buffer> {
  const [download] = await Promise.all([visit.page.waitForEvent("download"), visit.tap("Download")]);
  return readFile(await download.path());
}

/** What the QR code in a picture says. */
export async function scan(picture: Buffer): Promise<string | undefined> {
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** A card as a chat app passes it on. */
export const halved = (card: Buffer): Promise<Buffer> => sharp(card).resize(540).jpeg({ quality: 60 }).toBuffer();
