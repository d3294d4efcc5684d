import type { Check, Outing, ReviewQuery } from "@outfit-rating/contract";
import { skipToken, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { useServices } from "../contexts/ServicesContext";
import { useUser } from "../contexts/UserContext";

export const isSameOuting = (a: Outing, b: Outing): boolean =>
  a.occasion === b.occasion && (a.plan ?? null) === (b.plan ?? null);

export const queryFor = ({ occasion, plan }: Outing): ReviewQuery => ({ occasion, plan: plan ?? undefined });

/** Everything saved that a check's reviews are made from. A query with this in its key never goes stale. */
export const useReviewSource = (check: Check | undefined): unknown[] => [
  check?.id,
  check?.voice,
  check?.corrections,
  check?.declined,
  useUser().isPremium,
];

type Reading = { shown: Check | undefined; error: Error | null; refetch(): void };

/** The check with its review for `outing`, which is its own if none is given. Nothing is saved. */
export function useOuting(check: Check | undefined, outing?: Outing): Reading {
  const { api } = useServices();
  const query = check && outing && !isSameOuting(check, outing) ? queryFor(outing) : undefined;
  const { data, error, refetch } = useQuery({
    queryKey: ["review", ...useReviewSource(check), query],
    queryFn: check && query ? ({ signal }) => api.getReview(check.id, query, signal) : skipToken,
    staleTime: Infinity,
  });
  // The earlier photo and the challenge were scored for the check's own outing.
  const other = useMemo(
    () => check && data && { ...check, plan: null, ...data, before: null, challengeId: null },
    [check, data],
  );
  return { shown: query ? other : check, error, refetch };
}
