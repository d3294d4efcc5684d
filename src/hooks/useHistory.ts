import type { Check, CheckPage } from "@outfit-rating/contract";
import { useInfiniteQuery } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { applyFilter, isNarrowed, missingFromPage, type HistoryFilter } from "../services/history";
import { CHECK_LISTS_KEY } from "../services/store/dataCache";

type History = {
  /** Undefined while neither the server nor the device has given anything to show. */
  checks: Check[] | undefined;
  error: Error | null;
  loadingMore: boolean;
  loadMore(): void;
  retry(): void;
};

type Place = { cursor?: string; before?: string };

/** Checks a page at a time, each page saved to the device. Until the server answers, the saved ones stand in. */
export function useHistory(filter: HistoryFilter): History {
  const { api, cache, photos } = useServices();

  async function loadPage({ cursor, before }: Place, signal: AbortSignal): Promise<CheckPage> {
    // Read first, so that a check finished during the request is not taken for a deleted one.
    const saved = filter.sort === "date" && !isNarrowed(filter) ? cache.savedChecks() : [];
    const page = await api.listChecks({ ...filter, cursor }, signal);
    cache.putChecks(page.items);
    missingFromPage(saved, page, before).forEach(({ id }) => cache.forgetCheck(id));
    return page;
  }

  const query = useInfiniteQuery({
    queryKey: [CHECK_LISTS_KEY, filter],
    queryFn: ({ pageParam, signal }) => loadPage(pageParam, signal),
    initialPageParam: {} as Place,
    getNextPageParam: ({ items, nextCursor }) =>
      nextCursor ? { cursor: nextCursor, before: items.at(-1)?.createdAt } : null,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });

  const { data: loaded, error } = query;
  const saved = !loaded || error ? cache.savedChecks() : [];
  const matching = applyFilter(saved, filter);
  // The device holds only so many checks, so a long scroll may have loaded more than it kept.
  const showSaved = saved.length > 0 && (loaded ? matching.length >= loaded.length : matching.length > 0 || !!error);

  return {
    checks: showSaved ? matching : loaded,
    error,
    loadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage && !error) void query.fetchNextPage({ cancelRefetch: false });
    },
    retry() {
      photos.retryFailed();
      void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
    },
  };
}
