import type { Challenge } from "@outfit-rating/contract";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../contexts/ServicesContext";
import { entries } from "../services/store/entries";

/** `data` is undefined while the only challenge on the device is one that has ended. */
export function useChallenge(): UseQueryResult<Challenge | undefined> {
  const { api, cache } = useServices();
  return useQuery({
    ...cache.query(entries.challenge, api.getChallenge),
    select: (challenge) => (new Date(challenge.endsAt) > new Date() ? challenge : undefined),
  });
}
