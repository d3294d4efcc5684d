import { FREE_CHECKS_PER_DAY, type User, type UserChanges } from "@outfit-rating/contract";
import { useMutation, type UseMutationResult, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { entries } from "../services/store/entries";
import { useDailyQuery } from "./useDailyQuery";

/** The query behind `useUser`, for screens that need to refetch it or to know that it failed. */
export function useMe(): UseQueryResult<User> {
  return useDailyQuery({
    entry: entries.me,
    load: useServices().api.getMe,
    endsAt: ({ checksResetAt }) => checksResetAt,
    lapsed: (user) => ({ ...user, checksLeft: user.isPremium ? null : FREE_CHECKS_PER_DAY }),
  });
}

export function useUpdateMe(): UseMutationResult<User, Error, UserChanges> {
  const { api, cache } = useServices();
  return useMutation({ mutationFn: api.updateMe, onSuccess: (user) => cache.put(entries.me, user) });
}
