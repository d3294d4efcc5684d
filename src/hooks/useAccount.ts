import type { User } from "@outfit-rating/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { entries } from "../services/store/entries";

export function useRedeemCode(): UseMutationResult<User, Error, string> {
  const { api, cache } = useServices();
  return useMutation({ mutationFn: api.redeemCode, onSuccess: (user) => cache.put(entries.me, user) });
}

/** The device is wiped only once the server has accepted, so that nobody believes in a deletion that never began. */
export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  const { api, session } = useServices();
  return useMutation({ mutationFn: () => api.deleteMe(), onSuccess: () => session.end() });
}
