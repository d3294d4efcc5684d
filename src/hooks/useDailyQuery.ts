import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../contexts/ServicesContext";
import type { Entry } from "../services/store/localStore";
import { useNow } from "./useNow";

type DailyQuery<Value, Lapsed> = {
  entry: Entry<Value>;
  load(signal: AbortSignal): Promise<Value>;
  endsAt(value: Value): string | null;
  /** What to show from then until the server has answered, which offline may be a long time. */
  lapsed(value: Value): Lapsed;
};

/** A stored query whose answer holds for one day. After that it asks again, once a minute until it has a new one. */
export function useDailyQuery<Value, Lapsed>(daily: DailyQuery<Value, Lapsed>): UseQueryResult<Value | Lapsed> {
  const { entry, load, endsAt, lapsed } = daily;
  const { cache, queryClient } = useServices();
  const now = useNow();
  const options = cache.query(entry, load);
  const { queryKey } = options;

  function hasEnded(value: Value, by: Date | number): boolean {
    const end = endsAt(value);
    return end !== null && new Date(end) <= by;
  }

  const renew = useEffectEvent((at: Date) => {
    const held = queryClient.getQueryData<Value>(queryKey);
    if (held && hasEnded(held, at)) void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
  });
  useEffect(() => renew(now), [now]);

  return useQuery({
    ...options,
    select(value) {
      // An answer that had ended when it arrived only shows that the device's clock is fast.
      const arrivedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return hasEnded(value, now) && !hasEnded(value, arrivedAt) ? lapsed(value) : value;
    },
  });
}
