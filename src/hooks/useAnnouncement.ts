import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Reads a new message aloud on a phone. In a browser, the element's `alert` or `status` role does that. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
