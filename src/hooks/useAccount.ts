import { redeemRequestSchema, type User } from "@outfit-rating/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { validated } from "../services/errors";
import { entries } from "../services/store/entries";

export function useRedeemCode(): UseMutationResult<User, Error, string> {
  const { api, cache } = useServices();
  return useMutation({
    mutationFn: async (code: string) => api.redeemCode(validated(redeemRequestSchema, { code }).code),
    onSuccess: (user) => cache.put(entries.me, user),
  });
}

/** The device is wiped only once the server has accepted, so that nobody believes in a deletion that never began. */
export function useDeleteAccount(): UseMutationResult<unknown, Error, void> {
  const { api, session, store } = useServices();
  return useMutation({
    mutationFn: () => api.deleteMe(),
    onSuccess: () => Promise.all([session.end(), store.remove([entries.localPurchase.key])]),
  });
}
