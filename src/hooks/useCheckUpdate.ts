import type { Check, CheckChanges } from "@outfit-rating/contract";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { CHECK_LISTS_KEY } from "../services/store/dataCache";
import { entries } from "../services/store/entries";

/** Saves changes to a check on the server, and then on the device. */
export function useCheckUpdate(
  id: string,
  onError?: (error: Error) => void,
): UseMutationResult<Check, Error, CheckChanges> {
  const { api, cache, queryClient } = useServices();
  return useMutation({
    // One change at a time, so that quick taps reach the server in order.
    scope: { id },
    mutationFn: (changes: CheckChanges) => api.updateCheck(id, changes),
    onSuccess(changed, { corrections }) {
      cache.putChecks([changed]);
      void queryClient.invalidateQueries({ queryKey: [CHECK_LISTS_KEY] });
      if (corrections) void queryClient.invalidateQueries({ queryKey: [entries.stats.key] });
    },
    onError,
  });
}
