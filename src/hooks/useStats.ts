import type { Stats } from "@outfit-rating/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { entries } from "../services/store/entries";
import { withLapsedStreak } from "../services/streak";

export function useStats(): UseQueryResult<Stats> {
  const { api, cache } = useServices();
  return useQuery({
    ...cache.query(entries.stats, api.getStats),
    select: (stats) => withLapsedStreak(stats, new Date()),
  });
}
