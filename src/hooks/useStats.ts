import type { Stats } from "@outfit-rating/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { entries } from "../services/store/entries";
import { withLapsedStreak } from "../services/streak";
import { useNow } from "./useNow";

export function useStats(): UseQueryResult<Stats> {
  const { api, cache } = useServices();
  const now = useNow();
  return useQuery({
    ...cache.query(entries.stats, api.getStats),
    select: (stats) => withLapsedStreak(stats, now),
  });
}
