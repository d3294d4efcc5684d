import { useCameraPermissions, type PermissionResponse } from "expo-camera";
import { useEffect, useRef } from "react";
import { AppState, Platform } from "react-native";

type Status = "checking" | "granted" | "askable" | "denied" | "insecure";

function statusOf(permission: PermissionResponse | null): Status {
  const inBrowser = Platform.OS === "web";
  if (inBrowser && !isSecureContext) return "insecure";
  if (!permission) return "checking";
  if (permission.granted) return "granted";
  // Android reports a lapsed "Only this time" as denied, with `canAskAgain`. In a browser that flag is always true.
  return (inBrowser ? permission.status === "undetermined" : permission.canAskAgain) ? "askable" : "denied";
}

/** Asks for the camera once where the system allows it, and looks again when the user comes back from Settings. */
export function useCameraAccess(): { status: Status; ask(): void } {
  const [permission, ask, recheck] = useCameraPermissions();
  const status = statusOf(permission);
  const asked = useRef(false);

  useEffect(() => {
    if (status !== "askable" || asked.current) return;
    asked.current = true;
    void ask();
  }, [status, ask]);

  useEffect(() => {
    if (status !== "denied" && status !== "askable") return;
    const subscription = AppState.addEventListener("change", (state) => state === "active" && void recheck());
    return () => subscription.remove();
  }, [status, recheck]);

  return { status, ask };
}
