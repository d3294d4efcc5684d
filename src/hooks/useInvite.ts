import type { Invite } from "@outfit-rating/contract";
import { useSyncExternalStore } from "react";
import { useServices } from "../contexts/ServicesContext";

/** The invite that opened the app, until it is used or dismissed. */
export function useInvite(): Invite | undefined {
  const { invites } = useServices();
  return useSyncExternalStore(invites.subscribe, invites.current);
}
