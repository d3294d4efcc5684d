import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useCapabilities } from "../../hooks/useCapabilities";
import { AppText } from "../common/AppText";

/** Someone who chose Hide My Email would otherwise type their own address, and get a second, empty account. */
export function AppleHint(): ReactNode {
  const hasAppleAccounts = useCapabilities().data?.apple;
  if (!hasAppleAccounts || Platform.OS === "ios") return null;
  return (
    <AppText variant="secondary" centered>
      Signed up with Apple? Use the address shown in this app&apos;s Settings on your iPhone. With Hide My Email, your
      own address would start a new account.
    </AppText>
  );
}
