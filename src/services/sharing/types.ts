import type { View } from "react-native";
import type { Size } from "../photos/framing";

/** Hands a drawn card to the user. It resolves when they are done, also if they cancel. */
export type Handover = () => Promise<"offered" | "downloaded">;

/** Turns a card on the screen into a PNG. */
export type CardSender = {
  /** The size, in layout points, of one pixel of the file. A card laid out by it is captured without resampling. */
  pointsPerPixel: number;
  /** Whether a card is saved as a file, for want of a share sheet. */
  downloads: boolean;
  draw(card: View, pixels: Size, fileName: string): Promise<Handover>;
  /** Removes the files that were drawn. */
  tidyUp(): void;
};
