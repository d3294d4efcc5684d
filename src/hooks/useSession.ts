import { useSyncExternalStore } from "react";
import { useServices } from "../contexts/ServicesContext";

export function useIsSignedIn(): boolean {
  const { session } = useServices();
  return useSyncExternalStore(session.subscribe, () => session.tokens() !== undefined);
}

export const useHasExpired = (): boolean => useServices().session.hasExpired();

/** Signs out at once, online or not. The server is told when it can be reached. */
export function useSignOut(): () => void {
  const { api, session } = useServices();
  return () => {
    const tokens = session.tokens();
    if (tokens) api.revokeSession(tokens.refreshToken).catch(() => undefined);
    void session.end();
  };
}
