import type { ReactNode } from "react";
import { useInterstitial } from "../../hooks/useInterstitial";
import { adSlot } from "./adSlot";

/** Belongs with the tabs, where it can cover neither a score, nor the camera, nor an analysis. */
export function AdInterstitial(): ReactNode {
  const { shown, close } = useInterstitial();
  return shown && <adSlot.Interstitial onClose={close} />;
}
