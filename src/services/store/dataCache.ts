import type { Check, Comparison } from "@outfit-rating/contract";
import type { InfiniteData, QueryClient, UseQueryOptions } from "@tanstack/react-query";
import { photoFiles } from "../photos/photoFiles";
import { checkEntry, entries } from "./entries";
import type { Entry, LocalStore } from "./localStore";
import { readSavedChecks, trimSavedChecks } from "./savedChecks";

/** Starts the key of every query that lists checks, so that one invalidation reaches them all. */
export const CHECK_LISTS_KEY = "checks";
export const COMPARISON_LIST_KEY = "comparisons";
export const PHOTO_KEY = "photo";
const COMPARISON_KEY = "comparison";
export const comparisonKey = (id: string): string[] => [COMPARISON_KEY, id];

type StoredQuery<Value> = Pick<UseQueryOptions<Value>, "queryKey" | "queryFn" | "initialData" | "initialDataUpdatedAt">;

/** Keeps React Query and the device's store in step, so that screens open at once and offline. */
export type DataCache = {
  /** Options for a query that starts from the stored value and stores each answer. */
  query<Value>(entry: Entry<Value>, load: (signal: AbortSignal) => Promise<Value>): StoredQuery<Value>;
  put<Value>(entry: Entry<Value>, value: Value): void;
  putChecks(checks: Check[]): void;
  /** The checks on this device, newest first. */
  savedChecks(): Check[];
  /** Removes a check and its comparisons from the device, and their photos unless a saved check shows them. */
  forgetCheck(id: string): void;
  /** Comparisons are held in memory only. */
  putComparisons(comparisons: Comparison[]): void;
  forgetComparison(id: string): void;
  /** Deletes the photos that no saved check shows. Any that is still wanted is fetched again. */
  dropUnusedPhotos(): void;
  /** Asks again for all that a check changes: the quota, stats, the challenge and the lists. */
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

  /** Offline, a list cannot be fetched again, and would go on showing what was deleted. */
  function dropFromLists<Item>(key: string, isGone: (item: Item) => boolean): void {
    queryClient.setQueriesData<InfiniteData<{ items: Item[] }>>(
      { queryKey: [key] },
      (list) =>
        list?.pages.some(({ items }) => items.some(isGone))
          ? {
              ...list,
              pages: list.pages.map((page) => ({ ...page, items: page.items.filter((item) => !isGone(item)) })),
            }
          : undefined,
      { updatedAt: 0 },
    );
  }

  function dropUnusedPhotos(): void {
    const used = new Set(readSavedChecks(store).flatMap(({ imageUrl, thumbnailUrl }) => [imageUrl, thumbnailUrl]));
    photoFiles
      .keepOnly([...used])
      .then(() =>
        queryClient.resetQueries({ queryKey: [PHOTO_KEY], predicate: ({ queryKey }) => !used.has(`${queryKey[1]}`) }),
      )
      .catch((error: unknown) => console.warn("Unused photos were not deleted", error));
  }

  function forgetComparisons(isGone: (comparison: Comparison) => boolean): void {
    dropFromLists(COMPARISON_LIST_KEY, isGone);
    void queryClient.invalidateQueries({ queryKey: [COMPARISON_KEY], refetchType: "none" });
    dropUnusedPhotos();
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
      void store.remove([entry.key]);
      void queryClient.invalidateQueries({ queryKey: [entry.key], refetchType: "none" });
      dropFromLists<Check>(CHECK_LISTS_KEY, (check) => check.id === id);
      for (const later of readSavedChecks(store).filter(({ before }) => before?.id === id)) {
        put(checkEntry(later.id), { ...later, before: null });
      }
      forgetComparisons(({ a, b }) => a.checkId === id || b.checkId === id);
    },
    putComparisons: (comparisons) =>
      comparisons.forEach((comparison) => queryClient.setQueryData(comparisonKey(comparison.id), comparison)),
    forgetComparison: (id) => forgetComparisons((comparison) => comparison.id === id),
    dropUnusedPhotos,
    refreshProgress() {
      for (const key of [
        entries.me.key,
        entries.stats.key,
        entries.challenge.key,
        CHECK_LISTS_KEY,
        COMPARISON_LIST_KEY,
      ]) {
        void queryClient.invalidateQueries({ queryKey: [key] });
      }
    },
    async erase() {
      queryClient.removeQueries();
      await Promise.allSettled([store.clear(), photoFiles.clear()]);
    },
  };
}
