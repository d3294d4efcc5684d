import type { Check } from "@outfit-rating/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { hasStatus } from "../services/errors";
import { checkEntry } from "../services/store/entries";
import { trimSavedChecks } from "../services/store/savedChecks";

/** Fails with status 404 once the check has been deleted, here or on another device. */
export function useCheck(id: string): UseQueryResult<Check> {
  const { api, cache, store } = useServices();
  return useQuery(
    cache.query(checkEntry(id), async (signal) => {
      try {
        return await api.getCheck(id, signal);
      } catch (error) {
        if (hasStatus(error, 404)) cache.forgetCheck(id);
        throw error;
      } finally {
        void trimSavedChecks(store);
      }
    }),
  );
}
