import type { ReactNode } from "react";
import { useUser } from "../../contexts/UserContext";
import { adSlot } from "./adSlot";

export function AdBanner(): ReactNode {
  return useUser().isPremium ? null : <adSlot.Banner />;
}
