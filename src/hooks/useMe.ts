import type { User, UserChanges } from "@outfit-rating/contract";
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { entries } from "../services/store/entries";

/** The query behind `useUser`, for screens that need to refetch it or to know that it failed. */
export function useMe(): UseQueryResult<User> {
  const { api, cache } = useServices();
  return useQuery(cache.query(entries.me, api.getMe));
}

export function useUpdateMe(): UseMutationResult<User, Error, UserChanges> {
  const { api, cache } = useServices();
  return useMutation({ mutationFn: api.updateMe, onSuccess: (user) => cache.put(entries.me, user) });
}
