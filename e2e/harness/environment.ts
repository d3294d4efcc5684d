import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import { delimiter, join, resolve } from "node:path";
import sharp from "sharp";
import { PACKAGE_ROOT } from "../../server/src/paths";

const { CHROMIUM_PATH, PATH = "", TEST_PHOTOS_DIR, WEB_DIR } = process.env;
// The shell draws no browser window around each page, which halves its work.
const BROWSER_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

export const chromiumPath: string | undefined =
  CHROMIUM_PATH ||
  PATH.split(delimiter)
    .flatMap((folder) => BROWSER_NAMES.map((name) => join(folder, name)))
    .find(existsSync);

export const webDir: string = resolve(PACKAGE_ROOT, WEB_DIR || "dist/web");
export const photosDir: string | undefined = TEST_PHOTOS_DIR ? resolve(TEST_PHOTOS_DIR) : undefined;

/** A file under TEST_PHOTOS_DIR, such as "files/gps.jpg". */
export const realPhoto = (name: string): Promise<Buffer> => readFile(join(photosDir ?? "", name));

/** The outfit that this project draws, as a JPEG. */
export const drawnPhoto = (): Promise<Buffer> =>
  sharp(join(PACKAGE_ROOT, "assets/sample-outfit.svg")).jpeg({ quality: 92 }).toBuffer();
