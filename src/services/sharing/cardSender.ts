import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";
import type { CardSender } from "./types";

const pointsPerPixel = 1 / PixelRatio.get();

// Kept until `tidyUp`, since an Android app may read the file after the share sheet has closed.
let sentFile: string | undefined;

function tidyUp(): void {
  if (sentFile) releaseCapture(sentFile);
  sentFile = undefined;
}

export const cardSender: CardSender = {
  pointsPerPixel,
  downloads: false,
  async send(card, { width, height }) {
    tidyUp();
    // view-shot takes the size in points on iOS and in pixels on Android.
    const unit = Platform.OS === "ios" ? pointsPerPixel : 1;
    sentFile = await captureRef(card, { format: "png", width: width * unit, height: height * unit });
    await shareAsync(sentFile, { mimeType: "image/png", UTI: "public.png", dialogTitle: "Share your result" });
  },
  tidyUp,
};
