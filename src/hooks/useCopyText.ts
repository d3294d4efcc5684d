import { setStringAsync } from "expo-clipboard";
import { useToast } from "../contexts/ToastContext";

/** Gives a function that puts text on the clipboard and says whether that worked. */
export function useCopyText(): (text: string) => Promise<void> {
  const toast = useToast();
  return async (text) => {
    const copied = await setStringAsync(text).catch(() => false);
    toast(copied ? "Copied. Paste it anywhere." : "We couldn't copy that. Allow clipboard access and try again.");
  };
}
