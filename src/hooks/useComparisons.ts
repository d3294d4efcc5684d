import type { Comparison } from "@outfit-rating/contract";
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { ignoreNotFound } from "../services/errors";
import { COMPARISON_LIST_KEY, comparisonKey } from "../services/store/dataCache";

/** Past comparisons, newest first, a page at a time. */
export function useComparisons(): UseInfiniteQueryResult<Comparison[]> {
  const { api, cache } = useServices();
  return useInfiniteQuery({
    queryKey: [COMPARISON_LIST_KEY],
    async queryFn({ pageParam, signal }) {
      const page = await api.listComparisons({ cursor: pageParam }, signal);
      cache.putComparisons(page.items);
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

/** Fails with status 404 once the comparison has been deleted. */
export function useComparison(id: string): UseQueryResult<Comparison> {
  const { api } = useServices();
  return useQuery({ queryKey: comparisonKey(id), queryFn: ({ signal }) => api.getComparison(id, signal) });
}

export function useDeleteComparison(id: string): UseMutationResult<unknown, Error, void> {
  const { api, cache } = useServices();
  return useMutation({
    mutationFn: () => api.deleteComparison(id).catch(ignoreNotFound),
    onSuccess: () => cache.forgetComparison(id),
  });
}
