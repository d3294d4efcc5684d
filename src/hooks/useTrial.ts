import type { Check, Correction, FeedbackItem } from "@outfit-rating/contract";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { useLastKnown } from "./useLastKnown";
import { queryFor, useReviewSource } from "./useOuting";

export type Trial = {
  /** The total with the ticked changes made. Undefined while none is ticked. */
  estimate: number | undefined;
  /** Why the ticked changes could not be added up. */
  error: Error | null;
  isTicked(change: Correction): boolean;
  toggle(change: Correction): void;
  clear(): void;
};

const isSame = (a: Correction, b: Correction): boolean => JSON.stringify(a) === JSON.stringify(b);

type Suggestion = FeedbackItem & { change: Correction; gain: number };

/** The suggestions being tried on a review. Nothing is saved. */
export function useTrial(check: Check): Trial {
  const { api } = useServices();
  const [ticks, setTicks] = useState<Correction[]>([]);
  // A tick lapses when its suggestion leaves the review.
  const tried = check.feedback.filter(
    (item): item is Suggestion => !!item.change && ticks.some((tick) => isSame(tick, item.change!)),
  );
  const changes = tried.map(({ change }) => change);
  const request = { ...queryFor(check), changes };
  // One change has its gain with it. Gains do not add up, so several are worked out together.
  const together = useQuery({
    queryKey: ["estimate", ...useReviewSource(check), request],
    queryFn: ({ signal }) => api.estimate(check.id, request, signal),
    enabled: tried.length > 1,
    staleTime: Infinity,
  });
  const total = tried.length > 1 ? together.data?.totalScore : check.totalScore + (tried[0]?.gain ?? 0);
  const estimate = useLastKnown(total, check.totalScore);
  const isTicked = (change: Correction): boolean => changes.some((each) => isSame(each, change));

  return {
    estimate: tried.length > 0 ? estimate : undefined,
    error: together.error,
    isTicked,
    toggle: (change) =>
      setTicks(isTicked(change) ? changes.filter((each) => !isSame(each, change)) : [...changes, change]),
    clear: () => setTicks([]),
  };
}
