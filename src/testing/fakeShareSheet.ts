import { Platform } from "react-native";

type Behavior = "works" | "fails" | "hangs";

let captures = 0;
let unanswered = false;

/** Plays react-native-view-shot and expo-sharing, as their native sources behave. */
export const sheet = {
  capture: "works" as Behavior,
  sheet: "works" as Behavior,
  /** The captured files that still exist, with the options of each. */
  files: new Map<string, object>(),
  /** The options of each file that a sheet showed. */
  offered: [] as object[],
  /** Ends a capture that hangs. */
  finishCapture: (): void => {},
  reset(): void {
    Object.assign(sheet, { capture: "works", sheet: "works", files: new Map(), offered: [] });
    unanswered = false;
  },
};

export const viewShotModule = {
  async captureRef(_view: unknown, options: object): Promise<string> {
    if (sheet.capture === "fails") throw new Error("Failed to snapshot view tag");
    if (sheet.capture === "hangs") await new Promise<void>((resolve) => (sheet.finishCapture = resolve));
    const file = `file:///cache/card-${captures++}.png`;
    sheet.files.set(file, options);
    return file;
  },
  releaseCapture: (file: string): void => void sheet.files.delete(file),
};

export const sharingModule = {
  /** It resolves on a cancel too. It hangs when the system does not present the sheet. */
  async shareAsync(file: string): Promise<void> {
    if (unanswered && Platform.OS === "android") throw new Error("Another share request is being processed now.");
    const options = sheet.files.get(file);
    if (!options || sheet.sheet === "fails") throw new Error("You don't have access to the provided file");
    unanswered = sheet.sheet === "hangs";
    if (unanswered) return new Promise(() => {});
    sheet.offered.push(options);
  },
};
