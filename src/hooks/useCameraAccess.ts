import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";

type CameraAccess = { status: "checking" | "granted" | "denied" | "undetermined"; ask(): void };

/** Asks for the camera the first time, and looks again when the user comes back from Settings. */
export function useCameraAccess(): CameraAccess {
  const [permission, ask, recheck] = useCameraPermissions();
  const status = permission?.status ?? "checking";

  useEffect(() => {
    if (status === "undetermined") void ask();
  }, [status, ask]);

  useEffect(() => {
    if (status !== "denied") return;
    const subscription = AppState.addEventListener("change", (state) => state === "active" && void recheck());
    return () => subscription.remove();
  }, [status, recheck]);

  return { status, ask };
}
