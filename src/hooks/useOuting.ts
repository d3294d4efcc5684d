import type { Check, Outing, Review, ReviewQuery } from "@outfit-rating/contract";
import { useQuery } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { useUser } from "../contexts/UserContext";

export const isSameOuting = (a: Outing, b: Outing): boolean =>
  a.occasion === b.occasion && (a.plan ?? null) === (b.plan ?? null);

export const queryFor = ({ occasion, plan }: Outing): ReviewQuery => ({ occasion, plan: plan ?? undefined });

/** Everything saved that a check's reviews are made from. A query with this in its key never goes stale. */
export const useReviewSource = ({ id, voice, corrections, declined }: Check): unknown[] => [
  id,
  voice,
  corrections,
  declined,
  useUser().isPremium,
];

type Reading = { shown: Check | undefined; error: Error | null; refetch(): void };

/** The check with its review for `outing`, which is its own if none is given. Nothing is saved. */
export function useOuting(check: Check, outing: Outing = check): Reading {
  const { api } = useServices();
  const isOwn = isSameOuting(check, outing);
  const query = queryFor(outing);
  const { data, error, refetch } = useQuery<Review>({
    queryKey: ["review", ...useReviewSource(check), query],
    queryFn: ({ signal }) => api.getReview(check.id, query, signal),
    enabled: !isOwn,
    staleTime: Infinity,
  });
  if (isOwn) return { shown: check, error: null, refetch };
  // The earlier photo and the challenge were scored for the check's own outing.
  return { shown: data && { ...check, plan: null, ...data, before: null, challengeId: null }, error, refetch };
}
