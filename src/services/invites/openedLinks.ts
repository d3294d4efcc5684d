import { addEventListener, getLinkingURL } from "expo-linking";

/** Calls `take` with the address that started the app, and with each that reaches it while it runs. */
export function watchOpenedLinks(take: (url: string) => void): void {
  take(getLinkingURL() ?? "");
  addEventListener("url", ({ url }) => take(url));
}
