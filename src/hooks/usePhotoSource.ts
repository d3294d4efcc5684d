import { useMutation } from "@tanstack/react-query";
import type { CameraView } from "expo-camera";
import { Platform } from "react-native";
import { withDeadline } from "../services/api/deadline";
import { AppError, hasCode } from "../services/errors";
import { pickFromGallery, preparePhoto } from "../services/photos/preparePhoto";
import type { LocalPhoto } from "../services/photos/types";

export type PhotoSource = { shoot(camera: CameraView): void; openGallery(): void; busy: boolean; error: Error | null };

const CAMERA_NOT_READY = "ERR_CAMERA_NOT_READY";
/** On Android, a shot asked of a camera that is starting, as after a flip, never settles. */
const SHOT_TIMEOUT_MS = 10_000;
const WARM_UP_SECONDS = 0.2;
const NOT_TAKEN = "The camera didn't take the photo. Try again, or use the gallery.";

/** A browser's camera opens on a black frame, which expo-camera would hand over as the photo. */
const isWarmingUp = (): boolean =>
  Platform.OS === "web" && (document.querySelector("video")?.currentTime ?? 0) < WARM_UP_SECONDS;

async function takePhoto(camera: CameraView): Promise<LocalPhoto> {
  if (isWarmingUp()) throw new AppError(CAMERA_NOT_READY, NOT_TAKEN);
  const shot = withDeadline(SHOT_TIMEOUT_MS, [], () => camera.takePictureAsync({ imageType: "jpg" }));
  const picture = await shot.catch((error: { code?: string }) => {
    throw new AppError(error.code ?? "camera", NOT_TAKEN);
  });
  return preparePhoto(picture);
}

/** Gets one photo, from the camera or the gallery, and hands it over ready to upload. */
export function usePhotoSource(onPhoto: (photo: LocalPhoto) => void): PhotoSource {
  const { mutate, isPending, error } = useMutation({
    mutationFn: (camera: CameraView | undefined) => (camera ? takePhoto(camera) : pickFromGallery()),
    // A camera can report that it is ready a moment before its first frame.
    retry: (failures, failure) => failures < 50 && hasCode(failure, CAMERA_NOT_READY),
    retryDelay: 200,
  });
  const run = (camera?: CameraView): void => mutate(camera, { onSuccess: (photo) => photo && onPhoto(photo) });
  return { shoot: run, openGallery: () => run(), busy: isPending, error };
}
