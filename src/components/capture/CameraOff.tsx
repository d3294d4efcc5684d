import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import type { PhotoSource } from "../../hooks/usePhotoSource";
import { Button } from "../common/Button";
import { MessageView } from "../common/MessageView";

type Props = { reason: keyof typeof EXPLANATIONS; source: PhotoSource; onAsk(): void; onRetry(): void };

// A page cannot open the browser's settings.
const HAS_SETTINGS = Platform.OS !== "web";

const EXPLANATIONS = {
  askable: { title: "Allow the camera", body: "It's only used for the photo that you take here." },
  denied: {
    title: "Camera access is off",
    body: `Allow the camera in ${HAS_SETTINGS ? "Settings" : "your browser's site settings"} to take a photo, or choose one from your gallery.`,
  },
  insecure: {
    title: "The camera needs HTTPS",
    body: "Browsers allow the camera only on a secure address, and this one is plain HTTP. You can choose a photo instead.",
  },
  failed: {
    title: "The camera didn't start",
    body: "Another app may be using it. You can still choose a photo from your gallery.",
  },
};

export function CameraOff({ reason, source, onAsk, onRetry }: Props): ReactNode {
  return (
    <MessageView icon="no-photography" {...EXPLANATIONS[reason]}>
      <Button label="Choose from gallery" icon="photo-library" busy={source.busy} onPress={source.openGallery} />
      {reason === "askable" && <Button label="Allow camera" kind="secondary" onPress={onAsk} />}
      {reason === "failed" && <Button label="Try the camera again" kind="secondary" onPress={onRetry} />}
      {reason === "denied" && HAS_SETTINGS && <Button label="Open Settings" kind="secondary" onPress={openSettings} />}
    </MessageView>
  );
}
