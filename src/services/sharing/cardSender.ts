import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";
import type { CardSender } from "./types";

const pointsPerPixel = 1 / PixelRatio.get();

// Kept until `tidyUp`, since an Android app may read a file after the share sheet has closed.
const drawnFiles: string[] = [];

export const cardSender: CardSender = {
  pointsPerPixel,
  downloads: false,
  async draw(card, { width, height }) {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const unit = Platform.OS === "ios" ? pointsPerPixel : 1;
    const file = await captureRef(card, { format: "png", width: width * unit, height: height * unit });
    drawnFiles.push(file);
    return async () => {
      await shareAsync(file, { mimeType: "image/png", UTI: "public.png", dialogTitle: "Share your result" });
      return "offered";
    };
  },
  tidyUp: () => drawnFiles.splice(0).forEach((file) => releaseCapture(file)),
};
