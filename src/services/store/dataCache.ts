import type { Check } from "@outfit-rating/contract";
import type { QueryClient, UseQueryOptions } from "@tanstack/react-query";
import { photoFiles } from "../photos/photoFiles";
import { checkEntry, entries } from "./entries";
import type { Entry, LocalStore } from "./localStore";
import { readSavedChecks, trimSavedChecks } from "./savedChecks";

/** Starts the key of every query that lists checks, so that one invalidation reaches them all. */
export const CHECK_LISTS_KEY = "checks";

type StoredQuery<Value> = Pick<UseQueryOptions<Value>, "queryKey" | "queryFn" | "initialData" | "initialDataUpdatedAt">;

/** Keeps React Query and the device's store in step, so that screens open at once and offline. */
export type DataCache = {
  /** Options for a query that starts from the stored value and stores each answer. */
  query<Value>(entry: Entry<Value>, load: (signal: AbortSignal) => Promise<Value>): StoredQuery<Value>;
  put<Value>(entry: Entry<Value>, value: Value): void;
  putChecks(checks: Check[]): void;
  /** The checks on this device, newest first. */
  savedChecks(): Check[];
  /** Removes a check from the device, and its photo unless another saved check shows it. */
  forgetCheck(id: string): void;
  /** Asks again for all that a check changes: the quota, stats, the challenge and lists of checks. */
  refreshProgress(): void;
  erase(): Promise<void>;
};

export function createDataCache(queryClient: QueryClient, store: LocalStore): DataCache {
  function put<Value>(entry: Entry<Value>, value: Value): void {
    const queryKey = [entry.key];
    // An answer that is still on its way is older than this value. Canceling scans every query, so look first.
    if (queryClient.getQueryState(queryKey)?.fetchStatus === "fetching") void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, value);
    void store.write(entry, value);
  }

  return {
    query: (entry, load) => ({
      queryKey: [entry.key],
      queryFn: async ({ signal }) => {
        const value = await load(signal);
        void store.write(entry, value);
        return value;
      },
      initialData: () => store.read(entry),
      initialDataUpdatedAt: 0,
    }),
    put,
    putChecks(checks) {
      checks.forEach((check) => put(checkEntry(check.id), check));
      void trimSavedChecks(store);
    },
    savedChecks: () => readSavedChecks(store),
    forgetCheck(id) {
      const entry = checkEntry(id);
      const check = store.read(entry);
      void store.remove([entry.key]);
      void queryClient.invalidateQueries({ queryKey: [entry.key], refetchType: "none" });
      if (check && !readSavedChecks(store).some(({ imageUrl }) => imageUrl === check.imageUrl)) {
        void Promise.allSettled([check.imageUrl, check.thumbnailUrl].map((url) => photoFiles.remove(url)));
      }
    },
    refreshProgress() {
      for (const key of [entries.me.key, entries.stats.key, entries.challenge.key, CHECK_LISTS_KEY]) {
        void queryClient.invalidateQueries({ queryKey: [key] });
      }
    },
    async erase() {
      queryClient.removeQueries();
      await Promise.allSettled([store.clear(), photoFiles.clear()]);
    },
  };
}
