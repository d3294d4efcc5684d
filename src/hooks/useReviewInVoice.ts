import type { Check, Review, Voice } from "@outfit-rating/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { queryFor, useReviewSource } from "./useOuting";

/** A check's review in a voice other than its own. It is free, and the check keeps its voice. */
export function useReviewInVoice(check: Check, voice: Voice): UseQueryResult<Review> {
  const { api } = useServices();
  const query = { ...queryFor(check), voice };
  return useQuery({
    queryKey: ["review", ...useReviewSource(check), query],
    queryFn: ({ signal }) => api.getReview(check.id, query, signal),
    enabled: voice !== check.voice,
    staleTime: Infinity,
  });
}
