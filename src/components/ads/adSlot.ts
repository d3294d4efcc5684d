import type { ComponentType } from "react";
import { PlaceholderBanner } from "./PlaceholderBanner";
import { PlaceholderInterstitial } from "./PlaceholderInterstitial";

/** What an ad network must provide. The app decides who sees an ad and when. */
type AdSlot = {
  Banner: ComponentType;
  Interstitial: ComponentType<{ onClose(): void }>;
};

export const adSlot: AdSlot = { Banner: PlaceholderBanner, Interstitial: PlaceholderInterstitial };
