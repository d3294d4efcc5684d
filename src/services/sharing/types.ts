import type { View } from "react-native";
import type { Size } from "../photos/framing";

/** Turns a drawn card into a PNG and hands it to the user. */
export type CardSender = {
  /** The size, in layout points, of one pixel of the file. A card laid out by it is captured without resampling. */
  pointsPerPixel: number;
  /** Whether `send` saves a file, for want of a share sheet. */
  downloads: boolean;
  /** Resolves when the user is done, also if they cancel. */
  send(card: View, pixels: Size, fileName: string): Promise<void>;
  /** Removes what the last `send` left behind. */
  tidyUp(): void;
};
